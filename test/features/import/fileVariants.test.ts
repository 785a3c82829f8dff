import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js'
import { expect } from 'vitest'
import {
  buildEnex,
  buildEnexNote,
  buildKeepNote,
  createPicture,
  createZip,
  type Files,
} from './importFixtures'
import { test } from './importTest'

const REFERENCE_FILES: Files = {
  'Küche.json': buildKeepNote({
    textContent: 'Zwei\nZeilen',
    attachments: [{ filePath: 'tür.jpeg' }],
  }),
  'tür.jpg': await createPicture(),
  'Café.enex': buildEnex(buildEnexNote('Café', '<pre>Deux\nlignes</pre>')),
  'Jardín.md': '---\ntags:\n  - jardín\ncreated: 2024-03-01\n---\nDos\nlíneas\n',
}

function mapTexts(transform: (text: string) => string): Files {
  return Object.fromEntries(
    Object.entries(REFERENCE_FILES).map(([name, content]) => [
      name,
      typeof content === 'string' ? transform(content) : content,
    ]),
  )
}

function mapNames(transform: (name: string) => string): Files {
  return Object.fromEntries(
    Object.entries(REFERENCE_FILES).map(([name, content]) => [transform(name), content]),
  )
}

const VARIANTS: Record<string, Files> = {
  'CRLF line ends': mapTexts((text) => text.replaceAll('\n', '\r\n')),
  'CR line ends': mapTexts((text) => text.replaceAll('\n', '\r')),
  'trailing spaces': mapTexts((text) => text.replaceAll('\n', '  \n')),
  'a byte-order mark': mapTexts((text) => `\ufeff${text}`),
  'upper-case names': { 'NOTES.ZIP': await createZip(mapNames((name) => name.toUpperCase())) },
  'backslashes in entry paths': {
    'notes.zip': await createZip(mapNames((name) => `notes\\${name}`)),
  },
  'macOS metadata and decomposed names': {
    'Archive.zip': await createZip({
      'Notes/': new Uint8Array(),
      'Notes/.DS_Store': 'Finder',
      ...mapNames((name) => `Notes/${name.normalize('NFD')}`),
      ...mapNames((name) => `__MACOSX/Notes/._${name}`),
    }),
  },
}

test.for(Object.keys(VARIANTS))(
  'files with %s give the same memories',
  async (name, { importer }) => {
    const { memories, summary } = await importer.importFiles({ ...VARIANTS[name] })

    expect(summary.skipped).toEqual([])
    expect(memories).toMatchObject([
      { text: 'Dos\nlíneas', userTags: ['jardín'], createdAt: '2024-03-01T12:00:00.000Z' },
      { text: 'Zwei\nZeilen', hasPhoto: true },
      { text: 'Café\nDeux\nlignes' },
    ])
    expect((await importer.previewFiles(REFERENCE_FILES)).summary.duplicateCount).toBe(3)
  },
)

test('an entry name in code page 437, as Windows writes it, is decoded', async ({ importer }) => {
  const writer = new ZipWriter(new Uint8ArrayWriter(), {
    useUnicodeFileNames: false,
    encodeText: (text) => Buffer.from(text.replace('ü', '\x81'), 'latin1'),
  })
  await writer.add('Küche.txt', new TextReader('Text'))

  const { memories } = await importer.importFiles({ 'notes.zip': await writer.close() })

  expect(memories).toMatchObject([{ detail: 'Küche' }])
})

test('an entry dated 1601, the zero of NTFS, gets the time of the import', async ({
  harness,
  importer,
}) => {
  const ntfsFieldId = 0x000a
  // Four reserved bytes, attribute 1 of 24 bytes, and three timestamps of zero.
  const ntfsField = Buffer.concat([Buffer.from('0000000001001800', 'hex'), Buffer.alloc(24)])
  const writer = new ZipWriter(new Uint8ArrayWriter(), { extendedTimestamp: false })
  await writer.add('a.txt', new TextReader('Text'), {
    extraField: new Map([[ntfsFieldId, ntfsField]]),
  })
  const createdAt = harness.clock.now().toISOString()

  const { memories } = await importer.importFiles({ 'notes.zip': await writer.close() })

  expect(memories).toMatchObject([{ createdAt }])
})

test('each unreadable file is named with its cause', async ({ importer }) => {
  const archive = await createZip({ 'a.txt': Buffer.from('Checksummed') })
  const encryptedWriter = new ZipWriter(new Uint8ArrayWriter(), { password: 'password' })
  await encryptedWriter.add('locked.txt', new TextReader('Text'))

  const { summary } = await importer.previewFiles({
    'truncated.zip': archive.subarray(0, -10),
    'altered.zip': Buffer.from(archive.toString('latin1').replace('Check', 'Chuck'), 'latin1'),
    'encrypted.zip': await encryptedWriter.close(),
    'outer.zip': await createZip({ 'inner.zip': archive }),
    'utf16.txt': Buffer.from('\ufeffText', 'utf16le'),
    'latin1.md': Buffer.from('Café', 'latin1'),
    'syntax.json': '{"textContent":',
    'other.json': '{"entries":[]}',
    'scan.pdf': '%PDF',
  })

  expect(summary.memoryCount).toBe(0)
  expect(Object.fromEntries(summary.skipped.map(({ reason, names }) => [reason, names]))).toEqual({
    corrupt: ['truncated.zip', 'syntax.json', 'a.txt'],
    encrypted: ['locked.txt'],
    nested_archive: ['inner.zip'],
    not_utf8: ['utf16.txt', 'latin1.md'],
    unsupported_file: ['other.json', 'scan.pdf'],
  })
})
