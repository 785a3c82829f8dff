import { useMutation } from '@tanstack/react-query'
import { setStringAsync } from 'expo-clipboard'
import Copy from 'lucide-react-native/icons/copy'
import ScanText from 'lucide-react-native/icons/scan-text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '../../ui/Chip'
import { Text } from '../../ui/Text'
import { showToast } from '../../ui/toast'
import { LabeledCard } from './LabeledCard'

export function PhotoTextCard({ photoText }: { photoText: string | null }): ReactElement | null {
  const { t } = useTranslation()
  const copy = useMutation({
    mutationFn: (text: string) => setStringAsync(text),
    onSuccess: (isCopied) => showToast(t(isCopied ? 'memory.copied' : 'error.unknown')),
  })
  if (!photoText) return null
  return (
    <LabeledCard
      icon={ScanText}
      label={t('memoryLabel.field.photoText')}
      action={
        <Chip icon={Copy} label={t('memory.copyText')} onPress={() => copy.mutate(photoText)} />
      }
    >
      <Text selectable>{photoText}</Text>
    </LabeledCard>
  )
}
