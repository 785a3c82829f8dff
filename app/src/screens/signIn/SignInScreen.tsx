import { useQuery } from '@tanstack/react-query'
import { Redirect, useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useClient, useClientState } from '../../data/contexts'
import { LoadingState } from '../../ui/LoadingState'
import { Screen } from '../../ui/Screen'
import { CodeStep } from './CodeStep'
import { EmailStep } from './EmailStep'
import { parseNextPath } from './nextPath'

export function SignInScreen(): ReactElement {
  const { auth } = useClient()
  const { library } = useClientState()
  const nextPath = parseNextPath(useLocalSearchParams().next)
  // The system may end the app while the user reads the mail. It then resumes at the code.
  const pendingSignIn = useQuery({
    queryKey: ['pendingSignIn'],
    queryFn: () => auth.getPendingSignIn(),
    gcTime: 0,
  })

  if (library) return <Redirect withAnchor href={nextPath} />
  return (
    <Screen>
      <View style={styles.panel}>
        {pendingSignIn.isPending ? (
          <LoadingState />
        ) : (
          <SignInSteps pendingEmail={pendingSignIn.data?.email} nextPath={nextPath} />
        )}
      </View>
    </Screen>
  )
}

interface SignInStepsProps {
  pendingEmail: string | undefined
  nextPath: string
}

function SignInSteps({ pendingEmail, nextPath }: SignInStepsProps): ReactElement {
  const [email, setEmail] = useState(pendingEmail ?? '')
  const [isMailSent, setIsMailSent] = useState(pendingEmail !== undefined)

  if (isMailSent) {
    return <CodeStep email={email} nextPath={nextPath} onBack={() => setIsMailSent(false)} />
  }
  return (
    <EmailStep
      email={email}
      nextPath={nextPath}
      onChangeEmail={setEmail}
      onSent={() => setIsMailSent(true)}
    />
  )
}

const styles = StyleSheet.create({
  panel: { flex: 1, width: '100%', maxWidth: 440, maxHeight: 860, margin: 'auto' },
})
