import { startOfMinute } from 'date-fns/startOfMinute'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useToday } from '../../data/useToday'
import { getQuickChoices } from '../../reminders/getQuickChoices'
import { useNow } from '../../reminders/useNow'
import { Chip } from '../../ui/Chip'
import { ChipGroup } from '../../ui/ChipGroup'
import { DateTimeField } from '../../ui/DateTimeField'

interface DueTimeFieldsProps {
  value: string | null
  isOptional: boolean
  error: string | undefined
  onChange: (dueAt: string | null) => void
}

/** The quick choices, and the date and time pickers. */
export function DueTimeFields({
  value,
  isOptional,
  error,
  onChange,
}: DueTimeFieldsProps): ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const date = value ? new Date(value) : null
  const choices = [
    ...(isOptional ? [{ label: t('reminder.section.undated'), dueAt: null }] : []),
    ...getQuickChoices(useNow()).map(({ name, dueAt }) => ({
      label: t(`reminder.quickChoice.${name}`),
      dueAt: dueAt.toISOString(),
    })),
  ]

  function handlePickerChange(pickedDate: Date | null): void {
    onChange(pickedDate && startOfMinute(pickedDate).toISOString())
  }

  return (
    <>
      <ChipGroup role="group" aria-label={t('reminder.field.when')}>
        {choices.map(({ label, dueAt }) => (
          <Chip
            key={label}
            label={label}
            variant={dueAt === value ? 'selected' : 'outline'}
            accessibilityState={{ selected: dueAt === value }}
            onPress={() => onChange(dueAt)}
          />
        ))}
      </ChipGroup>
      <DateTimeField
        mode="date"
        label={t('reminder.field.date')}
        value={date}
        minimumDate={today}
        onChange={handlePickerChange}
      />
      <DateTimeField
        mode="time"
        label={t('reminder.field.time')}
        value={date}
        error={error}
        onChange={handlePickerChange}
      />
    </>
  )
}
