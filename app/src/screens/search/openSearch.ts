import { router } from 'expo-router'
import { createPrivateParam } from '../../shell/createPrivateParam'

export const searchQueryParam = createPrivateParam()

/** Opens the Search tab with `query` and no filters. */
export function openSearch(query: string): void {
  searchQueryParam.setValue(query)
  if (router.canDismiss()) router.dismissAll()
  router.navigate('/search')
}
