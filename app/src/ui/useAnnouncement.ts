import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Makes VoiceOver or TalkBack read each new `message`. On a phone, `Text` ignores `aria-live`. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
