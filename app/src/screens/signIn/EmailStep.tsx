import CircleCheck from 'lucide-react-native/icons/circle-check'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ZodError } from 'zod'
import { useClientState } from '../../data/contexts'
import { getErrorMessage } from '../../locales/getErrorMessage'
import { Button, BUTTON_HEIGHT } from '../../ui/Button'
import { Notice } from '../../ui/Notice'
import { ScreenBody } from '../../ui/ScreenBody'
import { ScreenFooter } from '../../ui/ScreenFooter'
import { Text } from '../../ui/Text'
import { TextField } from '../../ui/TextField'
import { spacing } from '../../ui/theme'
import { DELETE_ACCOUNT_PATH } from '../account/deleteAccountPath'
import { DeletionIntroduction } from '../account/DeletionIntroduction'
import { IdentityButtons } from './IdentityButtons'
import { useIdentitySheets } from './useIdentitySheets'
import { useSendSignInMail } from './useSendSignInMail'
import { Welcome } from './Welcome'

interface EmailStepProps {
  email: string
  nextPath: string
  onChangeEmail: (email: string) => void
  onSent: () => void
}

export function EmailStep({
  email,
  nextPath,
  onChangeEmail,
  onSent,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation()
  const { isSessionExpired, isAccountDeleted } = useClientState()
  const identitySheets = useIdentitySheets()
  const mailRequest = useSendSignInMail(nextPath)
  const canRetry = mailRequest.isError && !(mailRequest.error instanceof ZodError)

  function sendMail(): void {
    if (!mailRequest.isPending) mailRequest.mutate(email, { onSuccess: onSent })
  }

  function handleIdentityMailSent(identityEmail: string): void {
    onChangeEmail(identityEmail)
    onSent()
  }

  function handleChangeText(text: string): void {
    if (mailRequest.isError) mailRequest.reset()
    onChangeEmail(text)
  }

  return (
    <>
      <ScreenBody>
        {isSessionExpired && (
          <View role="status" style={styles.notice}>
            <Notice
              variant="warning"
              icon={ShieldCheck}
              title={t('error.unauthorized')}
              message={t('signIn.sessionExpired')}
            />
          </View>
        )}
        {isAccountDeleted && (
          <View role="status" style={styles.notice}>
            <Notice icon={CircleCheck} title={t('accountDeletion.deleted')} />
          </View>
        )}
        {nextPath === DELETE_ACCOUNT_PATH ? (
          <DeletionIntroduction />
        ) : (
          <Welcome reservedHeight={identitySheets.length * (BUTTON_HEIGHT + spacing.xl)} />
        )}
        {identitySheets.length > 0 && (
          <IdentityButtons sheets={identitySheets} onMailSent={handleIdentityMailSent} />
        )}
      </ScreenBody>
      <ScreenFooter>
        <TextField
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          value={email}
          error={mailRequest.error && getErrorMessage(mailRequest.error)}
          onChangeText={handleChangeText}
          onSubmitEditing={sendMail}
        />
        <Button
          label={canRetry ? t('common.retry') : t('signIn.sendLink')}
          isLoading={mailRequest.isPending}
          style={styles.button}
          onPress={sendMail}
        />
        <Text variant="caption" color="muted" style={styles.hint}>
          {t('signIn.noPassword')}
        </Text>
      </ScreenFooter>
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.md },
  button: { marginVertical: spacing.xs },
  hint: { textAlign: 'center' },
})
