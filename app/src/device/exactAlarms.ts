import Constants from 'expo-constants'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import { Platform } from 'react-native'

const ANDROID_14_API_LEVEL = 34

/** Android 14 denies exact alarms by default, and expo-notifications cannot read that permission. */
export function needsExactAlarmPermission(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL
}

/** Resolves when the user returns from the system's "Alarms & reminders" page. */
export async function openExactAlarmSettings(): Promise<void> {
  const packageName = Constants.expoConfig?.android?.package
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: packageName && `package:${packageName}`,
  })
}
