import { getSharedPrefix } from '@memory-companion/recall/query/spelling'

/**
 * A lexeme is a term behind the first characters of the user's id, so that the GIN index has
 * separate posting lists for nearly every user. Queries still filter on `user_id`.
 */
const USER_PREFIX_LENGTH = 4
const MAX_LISTED_TERM_COUNT = 4
/** A single letter is the prefix of too many other terms. */
const MIN_PREFIX_LENGTH = 2

export function createLexeme(userId: string, term: string): string {
  return userId.slice(0, USER_PREFIX_LENGTH) + term
}

export function parseLexeme(lexeme: string): string {
  return lexeme.slice(USER_PREFIX_LENGTH)
}

/** Returns a `tsquery` literal that requires a term of every group. No group may be empty. */
export function formatTsquery(userId: string, termGroups: string[][]): string {
  return termGroups.map((terms) => formatAlternatives(userId, terms)).join('&')
}

/**
 * Returns a `tsquery` that matches a superset of `formatTsquery`, and is faster to evaluate:
 * a large group is replaced by the prefix that its terms share.
 */
export function formatCoarseTsquery(userId: string, termGroups: string[][]): string {
  const conditions = termGroups.map((terms) => {
    const prefix = terms.length > MAX_LISTED_TERM_COUNT ? terms.reduce(getSharedPrefix) : ''
    return prefix.length >= MIN_PREFIX_LENGTH
      ? `${quoteLexeme(userId, prefix)}:*`
      : formatAlternatives(userId, terms)
  })
  return conditions.join('&')
}

function formatAlternatives(userId: string, terms: string[]): string {
  return `(${terms.map((term) => quoteLexeme(userId, term)).join('|')})`
}

function quoteLexeme(userId: string, term: string): string {
  return `'${createLexeme(userId, term).replace(/['\\]/g, '$&$&')}'`
}
