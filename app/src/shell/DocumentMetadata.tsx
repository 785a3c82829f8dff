/** A native app has no document. See `DocumentMetadata.web.tsx`. */
export function DocumentMetadata(): null {
  return null
}
