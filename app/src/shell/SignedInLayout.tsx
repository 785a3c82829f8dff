import { Redirect, Stack } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { StorefrontProvider } from '../billing/StorefrontProvider'
import { useHeldDraftSaving } from '../billing/useHeldDraftSaving'
import { LibraryContext, useClientState } from '../data/contexts'
import { QueryProvider } from '../data/QueryProvider'
import { useQueryInvalidation } from '../data/useQueryInvalidation'
import { PasteAndDropHost } from '../incoming/PasteAndDropHost'
import { useIncomingShares } from '../incoming/useIncomingShares'
import { usePhotoBatchSaving } from '../photoBatches/usePhotoBatchSaving'
import { usePersistentStorage } from '../pwa/usePersistentStorage'
import { AlertHost } from '../reminders/AlertHost'
import { useAiStateMonitoring } from '../monitoring/useAiStateMonitoring'
import { getSignInHref } from '../screens/signIn/nextPath'
import { ShortcutProvider } from '../shortcuts/ShortcutProvider'
import { useListTabOrder } from '../ui/listTabOrder'
import { SheetProvider } from '../ui/SheetProvider'
import { OfflineBannerLayout } from './OfflineBannerLayout'
import { RailLayout } from './RailLayout'
import { ScreenFocusScope } from './ScreenFocusScope'
import { SignInRedirect } from './SignInRedirect'
import { useAccountLanguage } from './useAccountLanguage'
import { useForegroundSync } from './useForegroundSync'
import { useRevertedChangeToasts } from './useRevertedChangeToasts'

/** Places Home below a screen that a deep link opened. */
export const signedInRouteSettings = { anchor: '(tabs)' }

export function SignedInLayout(): ReactElement {
  const { library, isSessionExpired, isAccountDeleted } = useClientState()
  const [wasSignedIn] = useState(library !== null)
  if (!library) {
    const hasSignedOut = wasSignedIn && !isSessionExpired
    // The next account starts at Home, not on a screen of the previous one.
    if (hasSignedOut || isAccountDeleted) return <Redirect href={getSignInHref()} />
    return <SignInRedirect />
  }
  // The key gives each account its own query cache and screen state.
  return (
    <LibraryContext key={library.userId} value={library}>
      <QueryProvider>
        <StorefrontProvider>
          <ShortcutProvider>
            <SignedInStack />
          </ShortcutProvider>
        </StorefrontProvider>
      </QueryProvider>
    </LibraryContext>
  )
}

function SignedInStack(): ReactElement {
  useQueryInvalidation()
  useRevertedChangeToasts()
  useForegroundSync()
  useAccountLanguage()
  useHeldDraftSaving()
  usePhotoBatchSaving()
  useIncomingShares()
  useAiStateMonitoring()
  usePersistentStorage()
  useListTabOrder()
  return (
    <SheetProvider>
      <OfflineBannerLayout>
        <RailLayout>
          <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <ScreenFocusScope>{children}</ScreenFocusScope>}
          >
            <Stack.Screen name="(tabs)" />
            {/* A native modal presentation would cover the sheets and toasts. */}
            <Stack.Screen name="capture" options={{ animation: 'slide_from_bottom' }} />
          </Stack>
        </RailLayout>
      </OfflineBannerLayout>
      <AlertHost />
      <PasteAndDropHost />
    </SheetProvider>
  )
}
