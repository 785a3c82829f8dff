import { buffer } from 'node:stream/consumers'
import { generateZip } from '@memory-companion/server/export/generateZip'
import sharp from 'sharp'

/** File contents by path. */
export type Files = Record<string, string | Uint8Array>

export const ZIP_DATE = '2020-05-06T07:08:10.000Z'
export const KEEP_DATE = '2021-03-04T05:06:07.000Z'
export const ENEX_DATE = '2019-02-03T04:05:06.000Z'

export function createZip(files: Files) {
  const entries = Object.entries(files).map(([path, content]) =>
    typeof content === 'string' ? { path, textChunks: [content] } : { path, bytes: content },
  )
  return buffer(generateZip(entries, new Date(ZIP_DATE)))
}

export function createPicture(format: 'jpeg' | 'png' = 'jpeg', background = 'teal') {
  return sharp({ create: { width: 60, height: 40, channels: 3, background } })
    .toFormat(format)
    .toBuffer()
}

export function buildKeepNote(fields: object) {
  const microseconds = Date.parse(KEEP_DATE) * 1000
  const dates = { createdTimestampUsec: microseconds, userEditedTimestampUsec: microseconds }
  return JSON.stringify({ title: '', isTrashed: false, ...dates, ...fields }, null, 2)
}

/** `elements` is the XML of the note's other children. */
export function buildEnexNote(title: string, enml: string, elements = '') {
  return `<note>
    <title>${title}</title>
    <created>20190203T040506Z</created>
    <content><![CDATA[<?xml version="1.0"?>\n<en-note>${enml}</en-note>]]></content>
    ${elements}
  </note>`
}

export function buildEnex(...notes: string[]) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<en-export>\n${notes.join('\n')}\n</en-export>\n`
}

export function buildEnexResource(fileName: string, mediaType: string, bytes: Buffer) {
  return `<resource>
    <data encoding="base64">${bytes.toString('base64').replace(/.{76}/g, '$&\n')}</data>
    <mime>${mediaType}</mime>
    <resource-attributes><file-name>${fileName}</file-name></resource-attributes>
  </resource>`
}
