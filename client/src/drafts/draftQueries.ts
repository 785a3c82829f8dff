import { memoryFieldsSchema } from '@memory-companion/domain/createMemory'
import type { SqlReader, Transaction } from '../db/localDatabase'
import { setDraftPhoto } from '../photos/draftPhotoQueries'
import type { Draft } from './draft'

type DraftData = Omit<Draft, 'id' | 'hasPhoto'>

interface DraftRow {
  id: string
  data: string
  hasPhoto: number
}

const DRAFT_DATA_KEYS: (keyof DraftData)[] = [
  ...memoryFieldsSchema.keyof().options,
  'tags',
  'replacesId',
  'photoHash',
  'takenAt',
  'savedAt',
  'updatedAt',
  'rejectionCode',
]

const EMPTY_DRAFT_DATA: Partial<DraftData> = { takenAt: null, savedAt: null, rejectionCode: null }

const SELECT_DRAFTS_SQL = `
  SELECT id, data, EXISTS (SELECT 1 FROM draft_photos WHERE draft_id = id) AS hasPhoto FROM drafts`

export async function selectDrafts(reader: SqlReader): Promise<Draft[]> {
  const rows = await reader.queryRows<DraftRow>(
    `${SELECT_DRAFTS_SQL} ORDER BY data ->> 'updatedAt' DESC, rowid DESC`,
  )
  return rows.map(parseDraftRow)
}

export async function selectDraft(reader: SqlReader, id: string): Promise<Draft | null> {
  const [row] = await reader.queryRows<DraftRow>(`${SELECT_DRAFTS_SQL} WHERE id = ?`, [id])
  return row ? parseDraftRow(row) : null
}

/** Merges `changes` into the draft, or creates it. Properties that a draft lacks are ignored. */
export async function upsertDraft(
  tx: Transaction,
  id: string,
  changes: Partial<DraftData> & Pick<DraftData, 'updatedAt'>,
): Promise<void> {
  const draft = (await selectDraft(tx, id)) ?? EMPTY_DRAFT_DATA
  await tx.executeSql('INSERT OR REPLACE INTO drafts (id, data) VALUES (?, ?)', [
    id,
    JSON.stringify({ ...draft, ...changes }, DRAFT_DATA_KEYS),
  ])
  tx.markChanged('drafts')
}

export async function deleteDraft(tx: Transaction, id: string): Promise<void> {
  await tx.executeSql('DELETE FROM drafts WHERE id = ?', [id])
  await setDraftPhoto(tx, id, null)
  tx.markChanged('drafts')
}

function parseDraftRow({ id, data, hasPhoto }: DraftRow): Draft {
  return { ...(JSON.parse(data) as DraftData), id, hasPhoto: Boolean(hasPhoto) }
}
