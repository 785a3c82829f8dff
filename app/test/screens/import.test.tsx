import {
  createEmptySummary,
  IMPORT_CHUNK_BYTES,
  IMPORT_LIMITS,
  type ImportStatus,
} from '@memory-companion/domain/import'
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { renderApp } from '../support/renderApp'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

const MODIFIED_AT = '2024-03-01T10:00:00.000Z'
const STATUS: ImportStatus = {
  id: '3f6c1d52-7e0b-4c1a-8d44-2b9a5e7f0c13',
  state: 'ready',
  failure: null,
  summary: { ...createEmptySummary(), memoryCount: 4 },
  itemCount: 4,
  processedItemCount: 0,
  freeCapacity: null,
}
const IMPORT_PATH = `/v1/imports/${STATUS.id}`

function createAsset(name: string, bytes: Uint8Array): DocumentPickerAsset {
  const file = new File(Paths.cache, name)
  file.write(bytes)
  return { name, uri: file.uri, lastModified: Date.parse(MODIFIED_AT) }
}

/** Renders the screen and picks `assets`. Null cancels the picker. */
async function pickAssets(assets: DocumentPickerAsset[] | null) {
  const createImport = jest.fn(() => ({ ...STATUS, state: 'uploading' }))
  let status: ImportStatus | null = null
  await renderApp({
    initialUrl: '/import',
    api: {
      'GET /v1/imports/current': () => ({ status }),
      'POST /v1/imports': createImport,
      [`PUT ${IMPORT_PATH}/chunks/0`]: () => undefined,
      [`PUT ${IMPORT_PATH}/chunks/1`]: () => undefined,
      [`POST ${IMPORT_PATH}/preview`]: () => (status = STATUS),
    },
  })
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue(assets ? { canceled: false, assets } : { canceled: true, assets })
  fireEvent.press(await screen.findByText('Choose files'))
  await act(() => jest.advanceTimersByTimeAsync(1))
  return { createImport }
}

function listUploadedChunks() {
  const requests = jest.mocked(fetch).mock.calls.map(([, request]) => request)
  return requests.flatMap((request) =>
    request?.method === 'PUT' ? [request.body as Uint8Array] : [],
  )
}

test('picked files are uploaded in chunks with their names and dates, and previewed', async () => {
  const smallFile = Buffer.from('Text')
  const largeFile = Buffer.alloc(IMPORT_CHUNK_BYTES, 'abcdefg')

  const { createImport } = await pickAssets([
    createAsset('a.md', smallFile),
    createAsset('b.enex', largeFile),
  ])

  expect(await screen.findByText('Import 4 memories')).toBeVisible()
  expect(createImport).toHaveBeenCalledWith({
    files: [
      { name: 'a.md', size: smallFile.length, modifiedAt: MODIFIED_AT },
      { name: 'b.enex', size: largeFile.length, modifiedAt: MODIFIED_AT },
    ],
  })
  expect(Buffer.concat(listUploadedChunks()).equals(Buffer.concat([smallFile, largeFile]))).toBe(
    true,
  )
})

test("the picker's copy is deleted after the upload", async () => {
  const asset = createAsset('a.md', Buffer.from('Text'))

  await pickAssets([asset])

  expect(new File(asset.uri).exists).toBe(false)
})

test('cancelling the picker creates no import', async () => {
  const { createImport } = await pickAssets(null)

  expect(screen.getByRole('button', { name: 'Choose files' })).toBeEnabled()
  expect(createImport).not.toHaveBeenCalled()
})

test('too many files are rejected on the device, with the limits', async () => {
  const asset = createAsset('a.md', Buffer.from('Text'))

  const { createImport } = await pickAssets(
    Array.from({ length: IMPORT_LIMITS.fileCount + 1 }, () => asset),
  )

  expect(await screen.findByText(/more than 1,000 files or 4 GB/)).toBeVisible()
  expect(createImport).not.toHaveBeenCalled()
})

test('an import that started earlier shows its progress, and then its report', async () => {
  let status: ImportStatus = { ...STATUS, state: 'importing', processedItemCount: 1 }
  await renderApp({ initialUrl: '/import', api: { 'GET /v1/imports/current': () => ({ status }) } })
  expect(await screen.findByText('25%')).toBeVisible()

  status = { ...STATUS, state: 'done', processedItemCount: 4 }
  await act(() => jest.advanceTimersByTimeAsync(1000))

  expect(await screen.findByText('Import complete')).toBeVisible()
})
