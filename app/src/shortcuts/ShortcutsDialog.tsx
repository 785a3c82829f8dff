import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '../ui/Button'
import { Dialog } from '../ui/Dialog'
import { Text } from '../ui/Text'
import { createStyleHook, spacing } from '../ui/theme'
import { SHORTCUTS } from './shortcuts'

interface ShortcutsDialogProps {
  isEnabled: boolean
  onEnabledChange: (isEnabled: boolean) => void
  onClose: () => void
}

export function ShortcutsDialog({
  isEnabled,
  onEnabledChange,
  onClose,
}: ShortcutsDialogProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Dialog
      title={t('web.shortcutsTitle')}
      message={t(isEnabled ? 'web.shortcutsOn' : 'web.shortcutsOff')}
      onClose={onClose}
    >
      <View role="list">
        {SHORTCUTS.map(({ key, labelKey }) => (
          <View key={key} role="listitem" style={styles.row}>
            <Text style={styles.label}>{t(labelKey)}</Text>
            <Text variant="label" style={styles.key}>
              {key.toUpperCase()}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted" style={styles.hint}>
        {t('web.pasteHint')}
      </Text>
      <Button label={t('common.close')} onPress={onClose} />
      <Button
        variant="outline"
        label={t(isEnabled ? 'web.disableShortcuts' : 'web.enableShortcuts')}
        onPress={() => onEnabledChange(!isEnabled)}
      />
    </Dialog>
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  label: { flex: 1 },
  key: {
    minWidth: spacing.xxl,
    paddingVertical: spacing.xs,
    textAlign: 'center',
    backgroundColor: colors.background,
    borderColor: colors.line,
    borderRadius: spacing.sm,
    borderWidth: 1,
  },
  hint: { marginVertical: spacing.sm },
}))
