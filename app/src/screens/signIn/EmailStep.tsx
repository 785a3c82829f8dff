import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ZodError } from 'zod'
import { useClientState } from '../../data/contexts'
import { getErrorMessage } from '../../locales/getErrorMessage'
import { Button } from '../../ui/Button'
import { Icon } from '../../ui/Icon'
import { ScreenBody } from '../../ui/ScreenBody'
import { ScreenFooter } from '../../ui/ScreenFooter'
import { Text } from '../../ui/Text'
import { TextField } from '../../ui/TextField'
import { createStyleHook, radii, spacing } from '../../ui/theme'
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
  const styles = useStyles()
  const { isSessionExpired } = useClientState()
  const mailRequest = useSendSignInMail(nextPath)
  const canRetry = mailRequest.isError && !(mailRequest.error instanceof ZodError)

  function sendMail(): void {
    if (!mailRequest.isPending) mailRequest.mutate(email, { onSuccess: onSent })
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
            <Icon icon={ShieldCheck} />
            <Text variant="label" style={styles.noticeText}>
              {t('signIn.sessionExpired')}
            </Text>
          </View>
        )}
        <Welcome />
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

const useStyles = createStyleHook(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    marginTop: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.notice,
  },
  noticeText: { flex: 1 },
  button: { marginVertical: spacing.xs },
  hint: { textAlign: 'center' },
}))
