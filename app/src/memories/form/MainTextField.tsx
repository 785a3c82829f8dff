import { memo, type ReactElement, type Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'
import { getValidationMessage } from '../../locales/getErrorMessage'
import { autoGrowStyle } from '../../ui/autoGrowStyle'
import { ErrorText } from '../../ui/ErrorText'
import { createStyleHook, spacing, typography, useTheme } from '../../ui/theme'
import type { MemoryForm } from './useMemoryForm'

interface MainTextFieldProps {
  form: MemoryForm
  hasPhoto: boolean
  autoFocus?: boolean
  ref?: Ref<TextInput>
}

/** The memory's text or caption. It has no `maxLength`, which would silently cut pasted text. */
export const MainTextField = memo(function MainTextField({
  form,
  hasPhoto,
  ...inputProps
}: MainTextFieldProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <form.Field name="text">
      {(field) => (
        <View>
          <TextInput
            {...inputProps}
            multiline
            aria-label={t('memoryLabel.field.text')}
            placeholder={t(hasPhoto ? 'capture.captionPlaceholder' : 'capture.textPlaceholder')}
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            value={field.state.value ?? ''}
            style={[styles.input, hasPhoto && styles.caption, autoGrowStyle]}
            onChangeText={field.handleChange}
          />
          <ErrorText message={getValidationMessage(field.state.meta.errors)} />
        </View>
      )}
    </form.Field>
  )
})

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    ...typography.quote,
    minHeight: 136,
    maxHeight: 256,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.ink,
    textAlignVertical: 'top',
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  caption: { minHeight: 60, paddingVertical: 0 },
}))
