import path from 'node:path/posix'
import { unescape as decodePercentEscapes } from 'node:querystring'
import MarkdownIt from 'markdown-it'
import { createSkippedItem } from '../importItem'
import type { SourceFile } from '../sources/sourceFile'
import { normalizeText } from './convertNote'
import { decodeBase64Picture, resolveAttachment, type FileResolver, type Note } from './note'
import { parseDate } from './parseDate'
import { parseFrontMatter } from './parseFrontMatter'

const HEADING_PATTERN = /^# +(.+)/
const FILE_NAME_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}/
const URL_PATTERN = /^(https?:|data:|\/\/)/i
const NOTE_EXTENSION_PATTERN = /\.(md|markdown|txt|text)$/i
/** Obsidian's `![[name.png]]` and `![[name.png|300]]`. */
const EMBED_PATTERN = /!\[\[([^[\]|]{1,255}\.[a-z]\w{2,3})(?:\|[^[\]]*)?\]\]/gi
const INLINE_PICTURE_PATTERN = /data:(image\/(?:jpe?g|png|gif|webp));base64,([a-z\d+/=]+)/gi

/** A file that a note embeds with `![](reference)` or `![[reference]]`. */
interface Embed {
  syntax: 'image' | 'wikiEmbed'
  reference: string
}

const markdownParser = new MarkdownIt()

/** Parses a Markdown or plain text file. The body keeps its markup. */
export function parseTextNote(
  file: SourceFile,
  text: string,
  resolvers: Record<Embed['syntax'], FileResolver>,
  timeZone: string,
): Note {
  const { base: fileName, name: stem } = path.parse(file.path)
  const frontMatter = parseFrontMatter(normalizeText(text))
  const { created = '', updated = '', otherProperties = '', comments = [], tags = [] } = frontMatter
  const heading = HEADING_PATTERN.exec(frontMatter.body)?.[1]?.trim()
  const title = frontMatter.title || heading || ''
  const fileNameDate = FILE_NAME_DATE_PATTERN.exec(stem)?.[0] ?? ''
  const createdAt = parseDate(created, timeZone)
  const updatedAt = parseDate(updated, timeZone)
  const isDateInvalid = created !== '' && !createdAt

  // An inline picture becomes an attachment, and only its media type stays in the text.
  const body = frontMatter.body.replace(INLINE_PICTURE_PATTERN, '$1')
  const attachments = listEmbeds(body).map(({ syntax, reference }) =>
    resolveAttachment(fileName, reference, resolvers[syntax]),
  )
  for (const [, mediaType, base64 = ''] of frontMatter.body.matchAll(INLINE_PICTURE_PATTERN)) {
    attachments.push(decodeBase64Picture(`${mediaType} (${fileName})`, base64))
  }
  if (isDateInvalid) attachments.push(createSkippedItem(`${created} (${fileName})`, 'invalid_date'))

  return {
    name: fileName,
    identity: `text:${created || fileNameDate}:${title ? '' : stem.toLowerCase()}`,
    title,
    body: title === heading ? body.replace(HEADING_PATTERN, '') : body,
    label: title ? undefined : stem,
    remarks: [otherProperties, ...comments, isDateInvalid ? created : '', updatedAt ? '' : updated],
    createdAt: createdAt ?? parseDate(fileNameDate, timeZone) ?? updatedAt ?? file.modifiedAt,
    updatedAt,
    tags,
    attachments,
  }
}

/**
 * Omits URLs, which are never downloaded, and embedded notes, which are imported as notes of their
 * own. Their links stay in the text.
 */
function listEmbeds(markdown: string): Embed[] {
  if (!markdown.includes('![')) return []
  const inlineTokens = markdownParser.parse(markdown, {}).flatMap((token) => token.children ?? [])
  const embeds = inlineTokens.flatMap((token): Embed[] => {
    if (token.type === 'image') {
      const reference = decodePercentEscapes(String(token.attrGet('src') ?? ''))
      return [{ syntax: 'image', reference }]
    }
    const matches = token.type === 'text' ? [...token.content.matchAll(EMBED_PATTERN)] : []
    return matches.map(([, reference = '']) => ({ syntax: 'wikiEmbed', reference }))
  })
  const embedByReference = new Map(embeds.map((embed) => [embed.reference, embed]))
  return [...embedByReference.values()]
    .filter(({ reference }) => reference && !URL_PATTERN.test(reference))
    .filter(({ reference }) => !NOTE_EXTENSION_PATTERN.test(reference))
    .map(({ syntax, reference }) => ({ syntax, reference: reference.replaceAll('\\', '/') }))
}
