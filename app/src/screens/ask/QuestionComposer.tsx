import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getErrorMessage } from '../../locales/getErrorMessage'
import { IconButton } from '../../ui/IconButton'
import { TextField } from '../../ui/TextField'

export interface QuestionComposerProps {
  text: string
  canSubmit: boolean
  error: Error | null
  onChangeText: (text: string) => void
  onSubmit: () => void
}

export function QuestionComposer({
  text,
  canSubmit,
  error,
  onChangeText,
  onSubmit,
}: QuestionComposerProps): ReactElement {
  const { t } = useTranslation()
  return (
    <TextField
      autoFocus
      variant="pill"
      label={t('ask.question')}
      placeholder={t('ask.placeholder')}
      autoComplete="off"
      enterKeyHint="send"
      // Keeps the focus for the next question. react-native-web ignores `submitBehavior`.
      blurOnSubmit={false}
      value={text}
      error={error && getErrorMessage(error)}
      trailing={
        <IconButton
          icon={ArrowUp}
          label={t('ask.send')}
          variant="plain"
          color="accent"
          disabled={!canSubmit}
          onPress={onSubmit}
        />
      }
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
    />
  )
}
