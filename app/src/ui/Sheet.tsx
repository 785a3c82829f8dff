import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import { useIsFocused } from 'expo-router'
import X from 'lucide-react-native/icons/x'
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './IconButton'
import { SheetContainer } from './SheetContainer'
import { Text } from './Text'
import { createStyleHook, radii, spacing } from './theme'

const MAX_SHEET_WIDTH = 520

interface SheetProps extends PropsWithChildren {
  title: string
  onClose: () => void
}

/** A bottom sheet that is open while it is mounted. Text input belongs in a `Dialog` or a screen. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  const isFocused = useIsFocused()
  const sheetRef = useRef<BottomSheetModal>(null)

  useEffect(() => {
    Keyboard.dismiss()
    sheetRef.current?.present()
  }, [])

  // Sheets render above the navigator, so this one would cover a screen that a link opens.
  useEffect(() => {
    if (!isFocused) onClose()
  }, [isFocused, onClose])

  function handleDismiss(): void {
    // The library also calls this after an unmount, when another sheet may already be open.
    const isMounted = sheetRef.current !== null
    if (isMounted) onClose()
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      // The library's defaults announce the sheet, its background and its handle as sliders.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      backdropComponent={SheetBackdrop}
      containerComponent={SheetContainer}
      topInset={insets.top + spacing.xxl}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon={X}
              label={t('common.close')}
              variant="plain"
              color="muted"
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    />
  )
}

const useStyles = createStyleHook(({ colors }) => ({
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  content: { paddingHorizontal: spacing.xl },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.line,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  title: { flex: 1, minWidth: 0 },
}))
