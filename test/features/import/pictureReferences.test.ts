import sharp from 'sharp'
import { expect } from 'vitest'
import { buildKeepNote, createPicture, createZip, type Files } from './importFixtures'
import { test } from './importTest'

const PICTURE = await createPicture()
const KEEP_NOTE = buildKeepNote({ attachments: [{ filePath: 'door.jpeg' }] })
const VAULT_SETTINGS = { '.obsidian/app.json': '{}' }

const MISSING_REFERENCES: Record<string, Files> = {
  'a Markdown name': { 'rome/a.md': '![](door.jpg)' },
  'a Markdown path': { 'a.md': '![](rome/door.jpg)' },
  'an Obsidian path': { 'a.md': '![[rome/door.jpg]]' },
  'a relative path in a vault': { ...VAULT_SETTINGS, 'rome/a.md': '![](./door.jpg)' },
  'a Keep attachment': { 'Keep/a.json': KEEP_NOTE },
}

const OBSIDIAN_REFERENCES: Record<string, Files> = {
  'an Obsidian name': { 'notes/a.md': '![[door.jpg]]' },
  'an Obsidian path': { 'notes/a.md': '![[oslo/door.jpg]]' },
  'a Markdown name in a vault': { ...VAULT_SETTINGS, 'notes/a.md': '![](door.jpg)' },
}

test.for(Object.keys(MISSING_REFERENCES))(
  '%s does not match a picture of that name in another directory',
  async (name, { importer }) => {
    const archive = await createZip({ ...MISSING_REFERENCES[name], 'oslo/door.jpg': PICTURE })

    const { summary } = await importer.previewFiles({ 'notes.zip': archive })

    expect(summary.photoCount).toBe(0)
    expect(summary.skipped[0]).toMatchObject({ reason: 'missing_picture' })
  },
)

test.for(Object.keys(OBSIDIAN_REFERENCES))(
  '%s matches a picture in another directory',
  async (name, { importer }) => {
    const archive = await createZip({ ...OBSIDIAN_REFERENCES[name], 'oslo/door.jpg': PICTURE })

    const { summary } = await importer.previewFiles({ 'notes.zip': archive })

    expect(summary).toMatchObject({ photoCount: 1, skipped: [] })
  },
)

test('a Keep picture is found at its path in another archive', async ({ importer }) => {
  const { summary } = await importer.previewFiles({
    'takeout-001.zip': await createZip({ 'Keep/a.json': KEEP_NOTE }),
    'takeout-002.zip': await createZip({ 'Keep/door.jpg': PICTURE }),
  })

  expect(summary).toMatchObject({ photoCount: 1, skipped: [] })
})

test('the exact name takes priority over another spelling', async ({ harness, importer }) => {
  const { memories } = await importer.importFiles({
    'a.md': '![](door.jpg)',
    'door.jpg': await sharp(PICTURE).resize(10).toBuffer(),
    'Door.jpeg': PICTURE,
  })

  const photo = await harness.services.media.readFile(memories[0]!.photoKey!)
  expect((await sharp(photo!).metadata()).width).toBe(10)
})
