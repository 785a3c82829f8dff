import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useClientState } from '../../data/contexts'
import { LoadingState } from '../../ui/LoadingState'
import { Screen } from '../../ui/Screen'
import { ScreenBody } from '../../ui/ScreenBody'
import { LinkError } from './LinkError'
import { parseNextPath } from './nextPath'
import { SignInSteps } from './SignInSteps'
import { useLinkVerification } from './useLinkVerification'

export function SignInScreen(): ReactElement {
  const { library } = useClientState()
  const nextPath = parseNextPath(useLocalSearchParams().next)
  const linkVerification = useLinkVerification()

  function renderContent(): ReactElement {
    if (linkVerification.isError) {
      return (
        <ScreenBody>
          <LinkError
            error={linkVerification.error}
            onRetry={() => linkVerification.mutate(linkVerification.variables)}
            onDismiss={() => linkVerification.reset()}
          />
        </ScreenBody>
      )
    }
    if (linkVerification.isPending) return <LoadingState />
    return <SignInSteps nextPath={nextPath} />
  }

  // The anchor puts Home below the screen for the back gesture. On the web it would alter the URL.
  if (library) return <Redirect href={nextPath} withAnchor={Platform.OS !== 'web'} />
  return (
    <Screen>
      <View style={styles.panel}>{renderContent()}</View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  panel: { flex: 1, width: '100%', maxWidth: 440, maxHeight: 860, margin: 'auto' },
})
