import Upload from 'lucide-react-native/icons/upload'
import type { PropsWithChildren, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { EmptyState } from '../../ui/EmptyState'
import { LoadingState } from '../../ui/LoadingState'
import { ProgressBar } from '../../ui/ProgressBar'
import { ScreenBody } from '../../ui/ScreenBody'
import { ScreenFooter } from '../../ui/ScreenFooter'
import { Text } from '../../ui/Text'

interface ImportProgressProps extends PropsWithChildren {
  title: string
  message: string
  /** From 0 to 1. Omitted if the total is unknown. */
  fraction?: number
}

/** `children` are shown in the footer. */
export function ImportProgress({
  title,
  message,
  fraction,
  children,
}: ImportProgressProps): ReactElement {
  const { t } = useTranslation()
  const percentage = fraction === undefined ? undefined : Math.floor(fraction * 100)
  return (
    <>
      <ScreenBody>
        <EmptyState icon={Upload} title={title} message={message}>
          {percentage === undefined ? (
            <LoadingState />
          ) : (
            <>
              <ProgressBar label={title} value={percentage} max={100} />
              <Text variant="label" color="muted" style={styles.percentage}>
                {t('import.percentage', { percentage })}
              </Text>
            </>
          )}
        </EmptyState>
      </ScreenBody>
      <ScreenFooter>{children}</ScreenFooter>
    </>
  )
}

const styles = StyleSheet.create({ percentage: { textAlign: 'center' } })
