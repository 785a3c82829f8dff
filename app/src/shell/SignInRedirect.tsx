import { Redirect, useRootNavigationState, useUnstableGlobalHref } from 'expo-router'
import { findFocusedRoute } from 'expo-router/react-navigation'
import { useState, type ReactElement } from 'react'
import { getSignInHref } from '../screens/signIn/nextPath'

/** Redirects to sign-in, which then continues to the requested screen. */
export function SignInRedirect(): ReactElement {
  const globalHref = useUnstableGlobalHref()
  // Android reads its launch URL asynchronously, and `globalHref` is empty until a screen renders.
  const launchPath = findFocusedRoute(useRootNavigationState())?.path ?? ''
  // Both change during the redirect, so only the first value is the destination.
  const [nextPath] = useState(globalHref || `/${launchPath}`)
  return <Redirect href={getSignInHref(nextPath)} />
}
