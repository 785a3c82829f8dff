/** `key` is the lower-case `KeyboardEvent.key`, so it follows the user's keyboard layout. */
export const SHORTCUTS = [
  { action: 'capture', key: 'c', labelKey: 'shell.capture' },
  { action: 'search', key: '/', labelKey: 'shell.search' },
  { action: 'browse', key: 'b', labelKey: 'browse.title' },
  { action: 'help', key: '?', labelKey: 'web.showShortcuts' },
] as const

export type ShortcutAction = (typeof SHORTCUTS)[number]['action']
