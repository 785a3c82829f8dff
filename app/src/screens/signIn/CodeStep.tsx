import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@memory-companion/domain/auth'
import { useMutation } from '@tanstack/react-query'
import MailOpen from 'lucide-react-native/icons/mail-open'
import Pencil from 'lucide-react-native/icons/pencil'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useClient } from '../../data/contexts'
import { getErrorMessage } from '../../locales/getErrorMessage'
import { Button } from '../../ui/Button'
import { Chip } from '../../ui/Chip'
import { ChipGroup } from '../../ui/ChipGroup'
import { ErrorText } from '../../ui/ErrorText'
import { Icon } from '../../ui/Icon'
import { ScreenBody } from '../../ui/ScreenBody'
import { Text } from '../../ui/Text'
import { TextField } from '../../ui/TextField'
import { spacing, typography } from '../../ui/theme'
import { useAnnouncement } from '../../ui/useAnnouncement'
import { useBackButton } from '../../ui/useBackButton'
import { useSendSignInMail } from './useSendSignInMail'

interface CodeStepProps {
  email: string
  nextPath: string
  onBack: () => void
}

export function CodeStep({ email, nextPath, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation()
  const mailRequest = useSendSignInMail(nextPath)
  const resendStatus = mailRequest.isSuccess ? t('signIn.resent') : null
  useAnnouncement(resendStatus)
  useBackButton(onBack)
  return (
    <ScreenBody>
      <View style={styles.content}>
        <View style={styles.introduction}>
          <Icon icon={MailOpen} color="accent" size={32} />
          <Text role="heading" variant="display" style={styles.centered}>
            {t('signIn.codeTitle')}
          </Text>
          <Text color="muted" style={styles.centered}>
            {t('signIn.codeMessage', { email: email.trim() })}
          </Text>
        </View>
        {/* The key clears the previous code when another mail is requested. */}
        <CodeForm key={mailRequest.submittedAt} />
        <ChipGroup style={styles.actions}>
          <Chip
            icon={RotateCw}
            label={t('signIn.resend')}
            disabled={mailRequest.isPending}
            onPress={() => mailRequest.mutate(email)}
          />
          <Chip icon={Pencil} label={t('signIn.changeEmail')} onPress={onBack} />
        </ChipGroup>
        <Text
          role="status"
          aria-live="polite"
          variant="caption"
          color="accent"
          style={styles.centered}
        >
          {resendStatus}
        </Text>
        <ErrorText message={mailRequest.error && getErrorMessage(mailRequest.error)} />
      </View>
    </ScreenBody>
  )
}

function CodeForm(): ReactElement {
  const { t } = useTranslation()
  const { auth } = useClient()
  const [code, setCode] = useState('')
  const verification = useMutation({
    mutationFn: (digits: string) => auth.verifyCode(digits),
    meta: { showsErrorInline: true },
  })

  function verifyIfComplete(digits: string): void {
    if (digits.length === SIGN_IN_CODE_LENGTH && !verification.isPending)
      verification.mutate(digits)
  }

  // `maxLength` would truncate a pasted code that contains spaces.
  function handleChangeText(text: string): void {
    const digits = normalizeSignInCode(text).slice(0, SIGN_IN_CODE_LENGTH)
    if (digits === code) return
    setCode(digits)
    if (verification.isError) verification.reset()
    verifyIfComplete(digits)
  }

  return (
    <>
      <TextField
        autoFocus
        label={t('signIn.code', { length: SIGN_IN_CODE_LENGTH })}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
        value={code}
        error={verification.error && getErrorMessage(verification.error)}
        onChangeText={handleChangeText}
        onSubmitEditing={() => verifyIfComplete(code)}
      />
      <Button
        label={verification.isError ? t('common.retry') : t('signIn.submit')}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verifyIfComplete(code)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  // Centered in the upper part, so that the field and its button stay above the keyboard.
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: 160,
  },
  introduction: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  centered: { maxWidth: '100%', textAlign: 'center' },
  actions: { marginTop: spacing.md, justifyContent: 'center' },
  code: {
    fontFamily: typography.label.fontFamily,
    fontSize: typography.quote.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
})
