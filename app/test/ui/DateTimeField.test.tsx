import DateTimePicker from '@react-native-community/datetimepicker'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { Platform } from 'react-native'
import { DateTimeField, type DateTimeFieldProps } from '../../src/ui/DateTimeField'
import { TextField } from '../../src/ui/TextField'

const { mockAndroidDialogDateChange, mockAndroidDialogDismissal } = jest.requireActual<{
  mockAndroidDialogDateChange: (date: Date) => void
  mockAndroidDialogDismissal: () => void
}>('@react-native-community/datetimepicker/jest')

const INITIAL_DATE = new Date('2026-03-09T10:30')

function ControlledField(props: Pick<DateTimeFieldProps, 'mode' | 'value' | 'minimumDate'>) {
  const [value, setValue] = useState(props.value)
  return <DateTimeField {...props} label="Due" value={value} onChange={setValue} />
}

function getField() {
  return screen.getByRole('button', { name: 'Due' })
}

async function pressField() {
  fireEvent.press(getField())
  await act(() => Promise.resolve())
}

async function pickDate(date: Date) {
  if (Platform.OS === 'android') mockAndroidDialogDateChange(date)
  await pressField()
  if (Platform.OS === 'ios') {
    const nativePicker = screen
      .UNSAFE_getByType(DateTimePicker)
      .find(({ type }) => typeof type === 'string')
    fireEvent(nativePicker, 'change', { nativeEvent: { timestamp: date.getTime() } })
  }
}

test('an empty field shows the date picked in the system picker', async () => {
  render(<ControlledField mode="date" value={null} />)

  await pickDate(new Date('2026-07-14T10:30'))

  expect(getField()).toHaveAccessibilityValue({ text: 'Jul 14, 2026' })
})

test('a time field shows the time picked in the system picker', async () => {
  render(<ControlledField mode="time" value={INITIAL_DATE} />)

  await pickDate(new Date('2026-03-09T11:45'))

  expect(getField()).toHaveAccessibilityValue({ text: /^11:45/ })
})

test('opening the picker without picking keeps the value', async () => {
  mockAndroidDialogDismissal()
  render(<ControlledField mode="date" value={INITIAL_DATE} />)

  await pressField()

  expect(getField()).toHaveAccessibilityValue({ text: 'Mar 9, 2026' })
})

test('opening an empty field selects the first allowed day only on iOS, whose picker has no OK button', async () => {
  mockAndroidDialogDismissal()
  render(<ControlledField mode="date" value={null} minimumDate={new Date('2999-01-05T00:00')} />)

  await pressField()

  const expected = Platform.select({ ios: 'Jan 5, 2999', android: 'Choose' })
  expect(getField()).toHaveAccessibilityValue({ text: expected })
})

describe.each([
  { name: 'a text field', field: <TextField label="Due" error="Too late" /> },
  {
    name: 'a date field',
    field: (
      <DateTimeField label="Due" error="Too late" mode="date" value={null} onChange={jest.fn()} />
    ),
  },
])('the frame of $name', ({ field }) => {
  test('shows the error', () => {
    render(field)

    expect(screen.getByRole('alert')).toHaveTextContent('Too late')
  })

  test('gives a screen reader the label only on the control', () => {
    render(field)

    expect(screen.getByLabelText('Due')).toBeOnTheScreen()
    expect(screen.queryByText('Due')).toBeNull()
  })
})
