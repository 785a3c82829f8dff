import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AiConsentNotice } from '../../aiConsent/AiConsentNotice'
import { PhotoBatchList } from '../../photoBatches/PhotoBatchList'
import { spacing } from '../../ui/theme'
import { AskBar } from './AskBar'
import { DraftList } from './DraftList'
import { FirstPullProgress } from './FirstPullProgress'
import { KindChips, type KindFilter } from './KindChips'
import { OnThisDay } from './OnThisDay'

interface HomeListHeaderProps {
  kind: KindFilter
  onKindChange: (kind: KindFilter) => void
}

/** Memoized, because the grid renders again for each loaded page and each changed memory. */
export const HomeListHeader = memo(function HomeListHeader({
  kind,
  onKindChange,
}: HomeListHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AskBar />
      <FirstPullProgress />
      <AiConsentNotice />
      <KindChips value={kind} onChange={onKindChange} />
      <PhotoBatchList />
      <DraftList />
      {kind === 'all' && <OnThisDay />}
    </View>
  )
})

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } })
