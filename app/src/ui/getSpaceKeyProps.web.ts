import type { KeyboardEvent } from 'react'
import type { PressableProps } from 'react-native'

const CHECKABLE_ROLES = new Set<PressableProps['role']>(['checkbox', 'radio', 'switch'])

/** Lets Space press a checkable control. react-native-web handles that key only for buttons. */
export function getSpaceKeyProps(role: PressableProps['role']): object {
  return CHECKABLE_ROLES.has(role) ? { onKeyDown: handleKeyDown } : {}
}

function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return
  // By default Space scrolls the page.
  event.preventDefault()
  if (!event.repeat) event.currentTarget.click()
}
