import { lightFormat } from 'date-fns/lightFormat'
import { useState, type CSSProperties, type ReactElement } from 'react'
import type { DateTimeFieldProps } from './DateTimeField'
import { FieldFrame } from './FieldFrame'
import { spacing, typography, useTheme } from './theme'

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' }
// Without a maximum, browsers accept six-digit years.
const MAX_DATE = '9999-12-31'

/** The browser's own date or time input. */
export function DateTimeField({
  label,
  mode,
  value,
  minimumDate,
  error,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const { colors, isDark } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const dateBounds = {
    min: minimumDate && lightFormat(minimumDate, INPUT_FORMATS.date),
    max: MAX_DATE,
  }

  function parseInput(text: string): Date | null {
    const baseValue = value ?? new Date()
    const date = mode === 'date' ? text : lightFormat(baseValue, INPUT_FORMATS.date)
    const time = mode === 'time' ? text : lightFormat(baseValue, INPUT_FORMATS.time)
    const timeMs = Date.parse(`${date}T${time}`)
    return Number.isNaN(timeMs) ? null : new Date(timeMs)
  }

  return (
    <FieldFrame label={label} error={error} isActive={isFocused}>
      <input
        {...(mode === 'date' && dateBounds)}
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ? lightFormat(value, INPUT_FORMATS[mode]) : ''}
        style={{
          ...inputStyle,
          color: value ? colors.ink : colors.muted,
          colorScheme: isDark ? 'dark' : 'light',
        }}
        onChange={(event) => onChange(parseInput(event.target.value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </FieldFrame>
  )
}

const inputStyle: CSSProperties = {
  flexGrow: 1,
  paddingInline: spacing.lg,
  border: 'none',
  // The frame shows the focus.
  outline: 'none',
  background: 'transparent',
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
}
