import type { Memory } from '@memory-companion/domain/memory'
import { getPassages } from './text/getPassages'
import type { Token } from './text/tokenizeText'

const MAX_CODE_LENGTH = 24
const MAX_CODE_GAP = 3
const MAX_DETACHED_LETTER_COUNT = 4
const MIN_COMPOUND_LENGTH = 9

/** Returns the distinct terms to index `memory` under: none if it is deleted. */
export function getMemoryTerms(memory: Memory): string[] {
  if (memory.deletedAt) return []

  const terms = new Set([createFilterTerm('kind', memory.kind)])
  if (memory.collectionId) terms.add(createFilterTerm('collection', memory.collectionId))
  if (memory.replacesId) terms.add(createFilterTerm('replaces', memory.replacesId))
  for (const { tokens } of getPassages(memory)) {
    for (const term of getTokenTerms(tokens)) terms.add(term)
  }
  return [...terms]
}

/** Terms are not stemmed: the language of a short note is unknown, so queries expand instead. */
export function getTokenTerms(tokens: Token[]): string[] {
  const terms: string[] = []
  tokens.forEach((token, index) => {
    terms.push(token.term)
    const next = tokens[index + 1]
    if (token.type === 'character') {
      if (next?.type === 'character') terms.push(token.term + next.term)
      return
    }
    if (token.type === 'word' && token.term.length >= MIN_COMPOUND_LENGTH) {
      terms.push(createSuffixTerm(token.term))
    }
    const code = readCode(tokens, index)
    if (code) terms.push(createCodeTerm(code))
  })
  return terms
}

export function createFilterTerm(name: 'kind' | 'collection' | 'replaces', value: string): string {
  return `#${name}:${value}`
}

/** A code without its separators: "QX7-48213-B" is indexed as `=qx748213b`. */
export function createCodeTerm(code: string): string {
  return `=${[...code].slice(0, MAX_CODE_LENGTH).join('')}`
}

/** A reversed word, so that a prefix lookup finds "Autoschlüssel" by its head "Schlüssel". */
export function createSuffixTerm(word: string): string {
  return `<${[...word].reverse().join('')}`
}

export function parseSuffixTerm(term: string): string {
  return [...term.slice(1)].reverse().join('')
}

/** Joins the tokens from `startIndex` to the end of their code. Null if they form no code. */
function readCode(tokens: Token[], startIndex: number): string | null {
  let code = ''
  let hasNumber = false
  let index = startIndex
  for (let token = tokens[index]; token && code.length < MAX_CODE_LENGTH; token = tokens[++index]) {
    const previous = tokens[index - 1]
    if (!isCodePart(token, previous, tokens[index + 1])) break
    if (code && previous && token.start - previous.end > MAX_CODE_GAP) break
    code += token.term
    hasNumber ||= token.type === 'number'
    if (!hasNumber && index - startIndex >= 2) break
  }
  return hasNumber && index - startIndex > 1 ? code : null
}

function isCodePart(token: Token, previous: Token | undefined, next: Token | undefined): boolean {
  if (token.type !== 'word') return token.type === 'number'
  return (
    token.term.length <= MAX_DETACHED_LETTER_COUNT ||
    previous?.end === token.start ||
    next?.start === token.end
  )
}
