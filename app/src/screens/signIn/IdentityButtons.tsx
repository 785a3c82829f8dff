import { useMutation } from '@tanstack/react-query'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useClient } from '../../data/contexts'
import type { IdentitySheet } from '../../device/identitySheets'
import { getErrorMessage } from '../../locales/getErrorMessage'
import { Button } from '../../ui/Button'
import { Chip } from '../../ui/Chip'
import { ErrorText } from '../../ui/ErrorText'
import { Text } from '../../ui/Text'
import { createStyleHook, spacing } from '../../ui/theme'
import { AppleButton } from './AppleButton'
import { GoogleLogo } from './GoogleLogo'

interface IdentityButtonsProps {
  sheets: IdentitySheet[]
  /** Called if the server has mailed a code to confirm the identity's address. */
  onMailSent: (email: string) => void
}

export function IdentityButtons({ sheets, onMailSent }: IdentityButtonsProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { auth } = useClient()
  const signIn = useMutation({
    async mutationFn(sheet: IdentitySheet) {
      const credential = await sheet.requestCredential()
      return credential && auth.signInWithIdentity(credential)
    },
    onSuccess(result) {
      if (result?.status === 'mailSent') onMailSent(result.email)
    },
    meta: { showsErrorInline: true },
  })

  function openSheet(sheet: IdentitySheet): void {
    if (!signIn.isPending) signIn.mutate(sheet)
  }

  function renderButton(sheet: IdentitySheet): ReactElement {
    const { provider } = sheet
    if (signIn.isPending && signIn.variables.provider === provider) {
      return <Button key={provider} isLoading variant="outline" label={t('identity.signingIn')} />
    }
    if (provider === 'apple') return <AppleButton key={provider} onPress={() => openSheet(sheet)} />
    return (
      <Button
        key={provider}
        variant="outline"
        leading={<GoogleLogo />}
        label={t('identity.continueWithGoogle')}
        onPress={() => openSheet(sheet)}
      />
    )
  }

  return (
    <View style={styles.buttons}>
      {signIn.isError && (
        <View style={styles.row}>
          <View style={styles.error}>
            <ErrorText message={getErrorMessage(signIn.error)} />
          </View>
          <Chip
            icon={RotateCw}
            label={t('common.retry')}
            onPress={() => openSheet(signIn.variables)}
          />
        </View>
      )}
      {sheets.map(renderButton)}
      <View style={[styles.row, styles.divider]}>
        <View style={styles.line} />
        <Text variant="caption" color="muted">
          {t('identity.or')}
        </Text>
        <View style={styles.line} />
      </View>
    </View>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  // The footer below has its own padding.
  buttons: { gap: spacing.sm, marginBottom: -spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  error: { flexGrow: 1, flexBasis: 200 },
  divider: { marginTop: spacing.sm },
  line: { flex: 1, height: 1, backgroundColor: colors.line },
}))
