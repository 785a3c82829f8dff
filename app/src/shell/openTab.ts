import { router } from 'expo-router'
import { TABS, type TabName } from './tabs'

/** Shows a tab, and closes the screens that cover it. */
export function openTab(tabName: TabName): void {
  const { path } = TABS[tabName]
  if (router.canDismiss()) router.dismissTo(path)
  else router.navigate(path)
}
