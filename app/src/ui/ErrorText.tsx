import type { ReactElement } from 'react'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

/** An inline error that screen readers announce. Renders nothing without a message. */
export function ErrorText({
  message,
}: {
  message: string | null | undefined
}): ReactElement | null {
  useAnnouncement(message)
  if (!message) return null
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </Text>
  )
}
