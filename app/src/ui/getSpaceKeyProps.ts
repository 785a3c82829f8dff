import type { PressableProps } from 'react-native'

/** iOS and Android activate the focused control themselves. */
export function getSpaceKeyProps(_role: PressableProps['role']): object {
  return {}
}
