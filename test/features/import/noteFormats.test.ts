import sharp from 'sharp'
import { describe, expect } from 'vitest'
import {
  buildEnex,
  buildEnexNote,
  buildEnexResource,
  buildKeepNote,
  createPicture,
  createZip,
  ENEX_DATE,
  KEEP_DATE,
  ZIP_DATE,
} from './importFixtures'
import { createImporter, test } from './importTest'

describe('Google Keep', () => {
  test('a translated Takeout, imported twice, gives its picture and checklist once', async ({
    importer,
  }) => {
    const listContent = [
      { text: 'Milch', isChecked: true },
      { text: 'Eier', isChecked: false },
    ]
    const files = {
      'takeout.zip': await createZip({
        'Takeout/Google Notizen/Bild.json': buildKeepNote({
          attachments: [{ filePath: 'p1.jpeg' }],
        }),
        'Takeout/Google Notizen/Bild.html': '<html></html>',
        'Takeout/Google Notizen/p1.jpg': await createPicture(),
        'Takeout/Google Notizen/Labels.txt': 'Einkauf',
        'Takeout/Google Notizen/Liste.json': buildKeepNote({
          listContent,
          labels: [{ name: 'Einkauf' }],
          createdTimestampUsec: 1e15,
        }),
      }),
    }
    await importer.importFiles(files)

    const { memories, summary } = await importer.importFiles(files)

    expect(memories).toMatchObject([
      { text: null, photoKey: expect.any(String), createdAt: KEEP_DATE, aiState: 'done' },
      {
        text: '[x] Milch\n[ ] Eier',
        userTags: ['einkauf'],
        createdAt: '2001-09-09T01:46:40.000Z',
        aiState: 'done',
      },
    ])
    expect(summary).toMatchObject({ memoryCount: 0, duplicateCount: 2, skipped: [] })
  })

  test('trashed and empty notes are named and left out', async ({ importer }) => {
    const { summary } = await importer.previewFiles({
      'Old.json': buildKeepNote({ textContent: 'Old', isTrashed: true }),
      'Blank.json': buildKeepNote({ textContent: ' ' }),
    })

    expect(summary.memoryCount).toBe(0)
    expect(summary.skipped).toEqual([
      { reason: 'trashed', count: 1, names: ['Old.json'] },
      { reason: 'empty', count: 1, names: ['Blank.json'] },
    ])
  })

  test('a note keeps its text when its attachments cannot be imported', async ({ importer }) => {
    const attachments = ['absent.png', 'voice.3gp', 'corrupt.png'].map((filePath) => ({ filePath }))

    const { memories, summary } = await importer.importFiles({
      'Note.json': buildKeepNote({ textContent: 'Boiler', attachments }),
      'corrupt.png': (await createPicture('png')).subarray(0, 40),
    })

    expect(memories).toMatchObject([{ text: 'Boiler', hasPhoto: false, aiState: 'done' }])
    expect(summary.skipped).toMatchObject([
      { reason: 'missing_picture', names: ['absent.png (Note.json)'] },
      { reason: 'unsupported_attachment', names: ['voice.3gp (Note.json)'] },
      { reason: 'invalid_picture', names: ['corrupt.png (Note.json)'] },
    ])
  })

  test('each further picture of a note becomes a memory', async ({ importer }) => {
    const attachments = [{ filePath: 'a.png' }, { filePath: 'b.jpg' }]

    const { memories } = await importer.importFiles({
      'Note.json': buildKeepNote({ title: 'Paint', attachments }),
      'a.png': await createPicture('png'),
      'b.jpg': await createPicture(),
    })

    expect(memories).toMatchObject([
      { text: 'Paint', detail: 'Paint (1/2)', hasPhoto: true },
      { text: null, detail: 'Paint (2/2)', hasPhoto: true },
    ])
  })

  test('a picture is stored upright and without EXIF', async ({ harness, importer }) => {
    const { memories } = await importer.importFiles({
      'Note.json': buildKeepNote({ attachments: [{ filePath: 'a.jpg' }] }),
      'a.jpg': await sharp(await createPicture())
        .withMetadata({ orientation: 6 })
        .toBuffer(),
    })

    const photo = await harness.services.media.readFile(memories[0]!.photoKey!)
    const { width, height, exif } = await sharp(photo!).metadata()
    expect({ width, height, exif }).toEqual({ width: 40, height: 60, exif: undefined })
  })

  test('labels that exceed the tag limits are kept in the note field', async ({ importer }) => {
    const names = ['x'.repeat(31), ...'abcdefghijk']

    const { memories } = await importer.importFiles({
      'Note.json': buildKeepNote({ textContent: 'Text', labels: names.map((name) => ({ name })) }),
    })

    expect(memories).toMatchObject([{ userTags: [...'abcdefghij'], note: `#${names[0]} #k` }])
  })
})

describe('Evernote', () => {
  test('a note keeps its date, tags, place, link and picture', async ({ importer }) => {
    const elements = `<tag>Trips</tag>
      <note-attributes>
        <latitude>38.7</latitude><longitude>-9.1</longitude><place-name>Lisbon</place-name>
      </note-attributes>
      ${buildEnexResource('door.png', 'image/png', await createPicture('png'))}
      ${buildEnexResource('menu.pdf', 'application/pdf', Buffer.from('%PDF'))}`
    const enml = '<div>Ask for <a href="https://example.com/t">table&nbsp;4</a></div>'

    const { memories, summary } = await importer.importFiles({
      'Trips.enex': buildEnex(buildEnexNote('Fish &amp; wine', enml, elements)),
    })

    expect(memories).toMatchObject([
      {
        text: 'Fish & wine\nAsk for table\u00a04 (https://example.com/t)',
        createdAt: ENEX_DATE,
        userTags: ['trips'],
        placeName: 'Lisbon',
        lat: 38.7,
        lng: -9.1,
        photoKey: expect.any(String),
      },
    ])
    expect(summary.skipped).toMatchObject([{ names: ['menu.pdf (Fish & wine)'] }])
  })

  test('all three kinds of checklist keep their items and states', async ({ importer }) => {
    const enml = `<div><en-todo checked="true"/>Tent<br/><en-todo/>Pegs</div>
      <ul style="--en-todo:true;">
        <li style="--en-checked:true;"><div>Stove</div></li>
        <li style="--en-checked:false;"><div>Gas</div></li>
      </ul>
      <div style="--en-task-group:true;">Content not supported</div>`
    const task = '<task><title>Map</title><taskStatus>completed</taskStatus></task>'

    const { memories } = await importer.importFiles({
      'a.enex': buildEnex(buildEnexNote('Camp', enml, task)),
    })

    expect(memories).toMatchObject([
      { text: 'Camp\n[x] Tent\n[ ] Pegs\n[x] Stove\n[ ] Gas\n[x] Map' },
    ])
  })

  test('a past reminder is imported without a push', async ({ importer }) => {
    const attributes =
      '<note-attributes><reminder-time>20200101T090000Z</reminder-time></note-attributes>'

    const { memories } = await importer.importFiles({
      'a.enex': buildEnex(buildEnexNote('Renew', '', attributes)),
    })

    expect((await importer.user.pullAll()).reminders).toMatchObject([
      {
        title: 'Renew',
        memoryId: memories[0]!.id,
        dueAt: '2020-01-01T09:00:00.000Z',
        pushScheduled: false,
      },
    ])
  })

  test('a picture that is not a resource of its note is reported', async ({ importer }) => {
    const enml = '<img src="https://example.com/map.png"/>'

    const { summary } = await importer.previewFiles({
      'a.enex': buildEnex(buildEnexNote('Route', enml)),
    })

    expect(summary.skipped).toMatchObject([{ reason: 'missing_picture', names: ['Route'] }])
  })

  test('a truncated file gives its complete notes and is named', async ({ importer }) => {
    const enex = buildEnex(buildEnexNote('First', ''), buildEnexNote('Second', ''))

    const { memories, summary } = await importer.importFiles({ 'a.enex': enex.slice(0, -40) })

    expect(memories).toMatchObject([{ text: 'First' }])
    expect(summary.skipped).toMatchObject([{ reason: 'corrupt', names: ['a.enex'] }])
  })
})

describe('Markdown and text', () => {
  test('front matter after a byte-order mark sets the tag and is not in the text', async ({
    importer,
  }) => {
    const { memories } = await importer.importFiles({
      'Roses.md': '\ufeff---\ntags: [garden]\n---\nPrune in March',
    })

    expect(memories).toMatchObject([
      { text: 'Prune in March', userTags: ['garden'], detail: 'Roses', note: null },
    ])
  })

  test('nine of ten files are imported, and the invalid one is named', async ({ importer }) => {
    const files = Object.fromEntries(
      [...'123456789'].map((digit) => [`${digit}.md`, `Note ${digit}`]),
    )

    const { memories, summary } = await importer.importFiles({
      'invalid.md': '---\ntags: [garden\n---\nText',
      ...files,
    })

    expect(memories).toHaveLength(9)
    expect(summary.skipped).toEqual([
      { reason: 'invalid_front_matter', count: 1, names: ['invalid.md'] },
    ])
  })

  test('the date comes from the front matter, then the file name, then the file', async ({
    harness,
  }) => {
    const importer = await createImporter(harness, { timeZone: 'America/New_York' })
    const archive = await createZip({
      '2001-01-01 a.md': '---\ncreated: 2024-01-14 08:30\n---\nFront matter',
      '2022-07-09 b.md': 'File name',
      'c.txt': 'File',
    })

    const { memories } = await importer.importFiles({ 'notes.zip': archive })

    expect(memories.map(({ createdAt }) => createdAt)).toEqual([
      '2024-01-14T13:30:00.000Z',
      '2022-07-09T16:00:00.000Z',
      ZIP_DATE,
    ])
  })

  test('an ambiguous date is reported, not guessed', async ({ importer }) => {
    const { memories, summary } = await importer.importFiles({
      'a.md': '---\ndate: 01/02/2024\n---\nText',
    })

    expect(memories).toMatchObject([{ text: 'Text', note: '01/02/2024' }])
    expect(summary.skipped).toMatchObject([
      { reason: 'invalid_date', names: ['01/02/2024 (a.md)'] },
    ])
  })

  test('an ambiguous modification date is kept in the note field', async ({ importer }) => {
    const { memories } = await importer.importFiles({
      'a.md': '---\nupdated: 01/02/2024\n---\nText',
    })

    expect(memories).toMatchObject([{ text: 'Text', note: '01/02/2024' }])
  })

  test('front matter that YAML reads as a comment is kept in the note field', async ({
    importer,
  }) => {
    const { memories } = await importer.importFiles({
      'a.md': '---\ntitle: Locker #12\n# Code 4821\n---\nText',
    })

    expect(memories).toMatchObject([{ text: 'Locker\nText', note: '#12\n# Code 4821' }])
  })

  test('a note that another note embeds is imported', async ({ importer }) => {
    const { summary } = await importer.previewFiles({
      'Index.md': '![](Boiler.md) ![[Codes.txt]]',
      'Boiler.md': 'Service in May',
      'Codes.txt': 'Gate 4821',
    })

    expect(summary).toMatchObject({ memoryCount: 3, skipped: [] })
  })

  test('a picture in a data URI becomes the photo of its note', async ({ importer }) => {
    const base64 = Buffer.from(await createPicture('png')).toString('base64')

    const { memories } = await importer.importFiles({
      'a.md': `# Fuse box\n![](data:image/png;base64,${base64})`,
    })

    expect(memories).toMatchObject([{ text: 'Fuse box\n![](image/png)', hasPhoto: true }])
  })

  test('embedded pictures are found by relative path and by name', async ({ importer }) => {
    const archive = await createZip({
      'vault/notes/a.md': '![](../images/fuse%20box.png) ![](https://example.com/remote.png)',
      'vault/notes/b.md': '![[meter.jpg|300]]',
      'vault/images/fuse box.png': await createPicture('png'),
      'vault/images/meter.jpg': await createPicture(),
    })

    const { summary } = await importer.importFiles({ 'vault.zip': archive })

    expect(summary).toMatchObject({ memoryCount: 2, photoCount: 2, skipped: [] })
  })

  test('a long note is split into parts that are listed in order', async ({ importer }) => {
    const body = Array.from({ length: 300 }, (_, index) => `Paragraph ${index}.`).join('\n\n')

    const { memories } = await importer.importFiles({ 'a.md': `# Manual\n\n${body}` })

    expect(memories.map(({ detail }) => detail)).toEqual([
      'Manual (1/3)',
      'Manual (2/3)',
      'Manual (3/3)',
    ])
    expect(memories.map(({ text }) => text).join('\n\n')).toBe(`Manual\n${body}`)
  })
})
