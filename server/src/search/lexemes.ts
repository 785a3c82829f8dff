/**
 * A lexeme is a term behind the first characters of the user's id, so that the GIN index has
 * separate posting lists for nearly every user. Queries still filter on `user_id`.
 */
const USER_PREFIX_LENGTH = 4

export function createLexeme(userId: string, term: string): string {
  return userId.slice(0, USER_PREFIX_LENGTH) + term
}

export function parseLexeme(lexeme: string): string {
  return lexeme.slice(USER_PREFIX_LENGTH)
}

/** Returns a `tsquery` literal that requires a term of every group. No group may be empty. */
export function formatTsquery(userId: string, termGroups: string[][]): string {
  const quoteTerm = (term: string): string =>
    `'${createLexeme(userId, term).replace(/['\\]/g, '$&$&')}'`
  return termGroups.map((terms) => `(${terms.map(quoteTerm).join('|')})`).join('&')
}
