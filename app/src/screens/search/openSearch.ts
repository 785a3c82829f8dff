import { createPrivateParam } from '../../shell/createPrivateParam'
import { openTab } from '../../shell/openTab'

export const searchQueryParam = createPrivateParam()

/** Opens the Search tab with `query` and no filters. */
export function openSearch(query: string): void {
  searchQueryParam.setValue(query)
  openTab('search')
}
