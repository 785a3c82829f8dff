import type { Language } from '@memory-companion/domain/account'
import { MAX_LENGTH } from '@memory-companion/domain/limits'
import { getDefaultKind, type MemoryKind } from '@memory-companion/domain/memory'
import { detectLanguage } from '@memory-companion/recall/languages/detectLanguage'
import { foldText } from '@memory-companion/recall/text/foldText'
import { tokenizeText } from '@memory-companion/recall/text/tokenizeText'
import type { OrganizeContext } from '@memory-companion/server/interfaces/aiProvider'

const MAX_SUMMARY_LENGTH = 100
const MAX_KEYWORD_COUNT = 4
const MIN_KEYWORD_LENGTH = 3

/** The first rule that matches decides the kind. */
const KIND_RULES: [MemoryKind, RegExp][] = [
  ['detail', /\b(code|password|pin|serial|number|size|dose|account)\b/i],
  ['product', /\b(bought|buy|brand|model|price|receipt|warranty|total)\b/i],
  ['place', /\b(parked|parking|restaurant|cafe|hotel|trail|beach|address)\b/i],
  ['storedItem', /\b(drawer|shelf|box|cupboard|closet|attic|loft|stored|moved|under|behind)\b/i],
]

/** Used for a memory that has no text, or no keyword. */
const DEFAULT_LABELS: Record<Language, { photo: string; note: string }> = {
  en: { photo: 'Photo', note: 'Note' },
  es: { photo: 'Foto', note: 'Nota' },
  de: { photo: 'Foto', note: 'Notiz' },
  fr: { photo: 'Photo', note: 'Note' },
}

export function organizeByKeywords(
  context: OrganizeContext,
  { hasPhoto }: { hasPhoto: boolean },
): { summary: string; tags: string[]; kind: MemoryKind } {
  const { text, note, detail, personName, placeName, photoText, language } = context
  const content = [text, note, detail, personName, placeName, photoText].filter(Boolean).join('\n')
  const defaultLabel = DEFAULT_LABELS[language][hasPhoto ? 'photo' : 'note']
  const keywords = extractKeywords(content)
  return {
    summary: summarizeText(content) || defaultLabel,
    tags: keywords.length > 0 ? keywords : [defaultLabel.toLowerCase()],
    kind: KIND_RULES.find(([, pattern]) => pattern.test(content))?.[0] ?? getDefaultKind(hasPhoto),
  }
}

function summarizeText(content: string): string {
  const [firstLine = ''] = content.split('\n')
  const characters = [...firstLine]
  if (characters.length <= MAX_SUMMARY_LENGTH) return firstLine
  return `${characters
    .slice(0, MAX_SUMMARY_LENGTH)
    .join('')
    .replace(/\s+\S*$/, '')}…`
}

function extractKeywords(content: string): string[] {
  const { stopWords } = detectLanguage(foldText(content))
  const keywords = tokenizeText(content)
    .filter(({ type, term }) => type === 'word' && !stopWords.has(term))
    .map(({ start, end }) => content.slice(start, end).toLowerCase())
    .filter(({ length }) => length >= MIN_KEYWORD_LENGTH && length <= MAX_LENGTH.tag)
  return [...new Set(keywords)].slice(0, MAX_KEYWORD_COUNT)
}
