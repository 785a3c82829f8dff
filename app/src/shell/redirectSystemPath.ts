import { isShareUrl } from '../incoming/isShareUrl'
import { preserveLinkFragment } from './preserveLinkFragment'

/** Maps a URL from the operating system to a route. Null keeps the current screen. */
export function redirectSystemPath(event: { path: string; initial: boolean }): string | null {
  // `useIncomingShares` navigates once the shared content is stored.
  if (isShareUrl(event.path)) return event.initial ? '/' : null
  return preserveLinkFragment(event)
}
