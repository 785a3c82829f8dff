import { router } from 'expo-router'

// Not a route parameter, because the user's text must stay out of URLs and browser history.
let requestedQuery: string | null = null

/** Opens the Search tab with `query` and no filters. */
export function openSearch(query: string): void {
  requestedQuery = query
  if (router.canDismiss()) router.dismissAll()
  router.navigate('/search')
}

/** Returns the query of the latest `openSearch` call once, and null afterwards. */
export function consumeRequestedQuery(): string | null {
  const query = requestedQuery
  requestedQuery = null
  return query
}
