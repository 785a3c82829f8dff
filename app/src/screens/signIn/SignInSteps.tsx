import { useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useClient } from '../../data/contexts'
import { LoadingState } from '../../ui/LoadingState'
import { CodeStep } from './CodeStep'
import { EmailStep } from './EmailStep'

export function SignInSteps({ nextPath }: { nextPath: string }): ReactElement {
  const { auth } = useClient()
  const [typedEmail, setTypedEmail] = useState<string>()
  const [selectedStep, setSelectedStep] = useState<'email' | 'code'>()
  // The system may terminate the app while the user reads the mail. It then resumes at the code.
  const { data: pendingSignIn, isPending } = useQuery({
    queryKey: ['pendingSignIn'],
    queryFn: () => auth.getPendingSignIn(),
    gcTime: 0,
  })
  const email = typedEmail ?? pendingSignIn?.email ?? ''
  const step = selectedStep ?? (pendingSignIn ? 'code' : 'email')

  if (isPending) return <LoadingState />
  if (step === 'code') {
    return <CodeStep email={email} nextPath={nextPath} onBack={() => setSelectedStep('email')} />
  }
  return (
    <EmailStep
      email={email}
      nextPath={nextPath}
      onChangeEmail={setTypedEmail}
      onSent={() => setSelectedStep('code')}
    />
  )
}
