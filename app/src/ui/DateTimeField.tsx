import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { getCalendars } from 'expo-localization'
import Calendar from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform, StyleSheet, View } from 'react-native'
import { formatDate, formatTime } from '../locales/formatDate'
import { FieldFrame } from './FieldFrame'
import { Icon } from './Icon'
import { Text } from './Text'
import { spacing, useTheme } from './theme'
import { Touchable } from './Touchable'

export interface DateTimeFieldProps {
  label: string
  /** The part of `value` that the field edits. The other part is preserved. */
  mode: 'date' | 'time'
  value: Date | null
  /** The first selectable day. Applies to `date` mode only. */
  minimumDate?: Date
  error?: string | null
  /** Receives null when the user empties the field, which only a browser allows. */
  onChange: (value: Date | null) => void
}

const MODES = {
  date: { icon: Calendar, formatValue: formatDate, iosDisplay: 'inline' },
  time: { icon: Clock, formatValue: formatTime, iosDisplay: 'spinner' },
} as const

/** Opens the system's picker: a dialog on Android, and an expanding row on iOS. */
export function DateTimeField({
  label,
  mode,
  value,
  minimumDate,
  error,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [isExpanded, setIsExpanded] = useState(false)
  const { icon, formatValue, iosDisplay } = MODES[mode]
  const valueText = value ? formatValue(value) : t('common.choose')
  const isPickerVisible = isExpanded && value !== null
  const pickerProps = {
    mode,
    minimumDate: mode === 'date' ? minimumDate : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  }

  function handlePress(): void {
    Keyboard.dismiss()
    const initialValue = value ?? getDefaultValue(minimumDate)
    if (Platform.OS === 'android') {
      const is24Hour = getCalendars()[0].uses24hourClock ?? undefined
      DateTimePickerAndroid.open({ ...pickerProps, value: initialValue, is24Hour })
      return
    }
    // The iOS picker always shows a selection, and reports no event for a tap on it.
    if (!value) onChange(initialValue)
    setIsExpanded(!isPickerVisible)
  }

  return (
    <View>
      <FieldFrame label={label} error={error} isActive={isPickerVisible}>
        <Touchable
          aria-label={label}
          aria-valuetext={valueText}
          style={styles.control}
          onPress={handlePress}
        >
          <Text color={value ? 'ink' : 'muted'} style={styles.value}>
            {valueText}
          </Text>
          <Icon icon={icon} color="muted" />
        </Touchable>
      </FieldFrame>
      {isPickerVisible && (
        <DateTimePicker
          {...pickerProps}
          value={value}
          display={iosDisplay}
          accentColor={colors.accent}
          style={styles.picker}
        />
      )}
    </View>
  )
}

function getDefaultValue(minimumDate: Date | undefined): Date {
  const now = new Date()
  return minimumDate && minimumDate > now ? minimumDate : now
}

const styles = StyleSheet.create({
  control: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  value: { flex: 1 },
  picker: { alignSelf: 'center' },
})
