import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { useUpgradeAvailability } from './useUpgradeAvailability'

/** Opens the plan screen. Renders nothing if no upgrade is available. */
export function MoreQuestionsButton(): ReactElement | null {
  const { t } = useTranslation()
  const availability = useUpgradeAvailability()
  if (availability === 'none') return null
  return (
    <Button
      variant="secondary"
      label={t('plan.moreQuestions')}
      onPress={() => router.navigate('/plan')}
    />
  )
}
