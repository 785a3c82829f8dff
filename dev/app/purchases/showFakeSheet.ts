import { Alert } from 'react-native'

export interface FakeSheet<Value> {
  title: string
  message: string
  /** At most three, which is the limit of an Android alert. */
  choices: { label: string; value: Value }[]
}

/** Resolves to the chosen value, or to null if the sheet is dismissed. */
export function showFakeSheet<Value>({
  title,
  message,
  choices,
}: FakeSheet<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const onDismiss = (): void => resolve(null)
    const buttons = choices.map(({ label, value }) => ({
      text: label,
      onPress: () => resolve(value),
    }))
    Alert.alert(
      title,
      message,
      [...buttons, { text: 'Close', style: 'cancel', onPress: onDismiss }],
      { cancelable: true, onDismiss },
    )
  })
}
