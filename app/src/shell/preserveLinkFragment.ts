import { SIGN_IN_LINK_PATH } from '@memory-companion/domain/auth'

const SCHEME_PATTERN = /^[\w+.-]+:\/+/

/** expo-router drops the fragment of a custom-scheme URL, where a sign-in link has its secret. */
export function preserveLinkFragment({ path: url }: { path: string }): string {
  const path = url.replace(SCHEME_PATTERN, '/')
  return path.startsWith(`${SIGN_IN_LINK_PATH}#`) ? path : url
}
