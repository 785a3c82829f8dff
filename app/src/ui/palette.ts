// The app config and the asset script load this module in Node, so it cannot import React Native.
import type { MemoryKind } from '@memory-companion/domain/memory'

const lightColors = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  ink: '#1F1D1A',
  muted: '#67625A',
  line: '#E7E1D7',
  accent: '#1F6B5C',
  onAccent: '#FFFFFF',
  softAccent: '#E1EFE9',
  danger: '#B3372A',
  softDanger: '#FAE6E2',
  notice: '#F8EACB',
  scrim: 'rgba(0, 0, 0, 0.45)',
  photoBackground: '#000000',
  photoOverlay: 'rgba(43, 41, 38, 0.85)',
  onPhoto: '#FFFFFF',
}

export interface Theme {
  isDark: boolean
  colors: typeof lightColors
  tints: Record<MemoryKind, string>
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tints: {
    storedItem: '#F8EACB',
    detail: '#E3E8F7',
    note: '#F1EADF',
    place: '#E1EFE9',
    product: '#F9E3DA',
    photo: '#E2EDF1',
    other: '#EEE5F3',
  },
}

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    background: '#151412',
    surface: '#211F1C',
    ink: '#F3EFE8',
    muted: '#ABA59A',
    line: '#35322D',
    accent: '#7CCBB6',
    onAccent: '#10241F',
    softAccent: '#1D332D',
    danger: '#F2948A',
    softDanger: '#3B211E',
    notice: '#3A3019',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  tints: {
    storedItem: '#3A3019',
    detail: '#232A40',
    note: '#2E2A24',
    place: '#1D332D',
    product: '#3C2820',
    photo: '#1E3038',
    other: '#31263A',
  },
}
