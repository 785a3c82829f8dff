import { useFocusEffect } from 'expo-router'
import { useCallback, type RefObject } from 'react'
import type { TextInput } from 'react-native'
import { openTab } from '../../shell/openTab'

/** Set only while Search is the focused screen. */
let visibleInput: TextInput | null = null
let isFocusPending = false

/** Opens the Search tab with the cursor in its field. */
export function focusSearch(): void {
  if (visibleInput) return visibleInput.focus()
  isFocusPending = true
  openTab('search')
}

/** Connects the Search screen's field to `focusSearch`. */
export function useSearchFocus(inputRef: RefObject<TextInput | null>): void {
  useFocusEffect(useCallback(() => registerVisibleInput(inputRef.current), [inputRef]))
}

function registerVisibleInput(input: TextInput | null): () => void {
  if (isFocusPending) input?.focus()
  isFocusPending = false
  visibleInput = input
  return () => {
    visibleInput = null
  }
}
