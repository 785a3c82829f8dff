import { randomUUID } from 'node:crypto'
import type { Page } from '@playwright/test'
import type { Harness } from '../../harness/createHarness'
import type { TestUser } from '../../harness/createTestUser'
import { DAYTIME_ZONE } from '../../harness/daytimeZone'
import { getField } from './memoryActions'
import { storeSession } from './storeSession'
import { expect, test } from './test'

/** One state of a screen. Without `path` it continues from the state before it. */
interface ScreenState {
  path?: string
  /** A field's label and the text to type into it. */
  input?: [string, string]
  /** Presses the last button whose name contains this. */
  button?: string | RegExp
  /** The state is checked once this text is visible. */
  expectedText: string
}

interface ScreenGroup {
  name: string
  /** Null if the user is signed out. */
  library: 'empty' | 'filled' | null
  states: ScreenState[]
}

const EMAIL = 'noor@example.com'
const NOTE_ID = randomUUID()
const PHOTO_ID = randomUUID()
const COLLECTION_ID = randomUUID()
const REMINDER_ID = randomUUID()

// To cover a new screen, add a line to one of these lists.
const SIGNED_OUT_STATES: ScreenState[] = [
  { path: '/sign-in/link', expectedText: 'Link' },
  { path: '/delete-account', expectedText: 'Dein Konto bei Memory Companion löschen' },
  { path: '/sign-in', expectedText: 'Link senden' },
  { input: ['E-Mail', EMAIL], button: 'Link senden', expectedText: 'Schau in dein Postfach' },
]

const EMPTY_LIBRARY_STATES: ScreenState[] = [
  { path: '/', expectedText: 'Noch nichts gespeichert' },
  { button: 'Ansehen', expectedText: 'Nicht erlauben' },
  { button: 'Abbrechen', expectedText: 'Noch nichts gespeichert' },
  { button: 'Suche', expectedText: 'Finde alles Gemerkte' },
  { button: 'Termine', expectedText: 'Nichts zu tun' },
  { button: 'Alben', expectedText: 'Noch keine Alben' },
  { button: 'Neues Album', expectedText: 'Erstellen' },
  { path: '/browse', expectedText: 'Fotos' },
  { path: '/recently-deleted', expectedText: 'Nichts gelöscht' },
  { path: '/unknown', expectedText: 'Hier ist nichts' },
]

const MEMORY_STATES: ScreenState[] = [
  { path: '/', expectedText: 'Pass im Safe' },
  { button: 'Termine', expectedText: 'Pass holen' },
  { button: 'Optionen für Pass holen', expectedText: 'Löschen' },
  { path: `/reminder/${REMINDER_ID}`, expectedText: 'Aufgabe bearbeiten' },
  { path: '/reminder/new', expectedText: 'In einer Stunde' },
  { path: '/browse', expectedText: 'Katze' },
  { path: `/memory/${PHOTO_ID}`, expectedText: 'Keine Zusammenfassung' },
  { button: /^Optionen$/, expectedText: 'In ein Album verschieben' },
  { button: 'Löschen', expectedText: 'Eintrag löschen?' },
  { path: `/memory/${NOTE_ID}/edit`, expectedText: 'Änderungen speichern' },
  { button: 'Art:', expectedText: 'Sonstiges' },
  { path: '/search', input: ['Suche', 'Pass'], expectedText: '1 Eintrag' },
  { button: 'Datum', expectedText: 'Letzte 30 Tage' },
  { path: '/ask', expectedText: 'Wonach suchst du?' },
  { input: ['Frage', 'Wo ist der Pass?'], button: 'Senden', expectedText: 'Notiz ·' },
  { button: 'Antwort melden', expectedText: 'Sie ist falsch' },
]

const MANAGEMENT_STATES: ScreenState[] = [
  { path: '/collections', expectedText: '2 Einträge' },
  { button: 'Haus', expectedText: 'Pass im Safe' },
  { button: 'Einträge hinzufügen', expectedText: 'Heute · Haus' },
  { button: 'Fertig', expectedText: 'Einträge hinzufügen' },
  { button: /^Optionen$/, expectedText: 'Umbenennen' },
  { button: 'Löschen', expectedText: 'Album löschen?' },
  { path: '/recently-deleted', expectedText: 'Alter Zettel' },
  { button: 'wiederherstellen', expectedText: 'Dein Tarif ist voll' },
  { path: '/capture', expectedText: 'Eintrag speichern' },
  { input: ['Text', 'Zelt im Keller'], expectedText: 'Entwurf verwerfen' },
  { button: 'Eintrag speichern', expectedText: 'Platz schaffen' },
  { path: '/plan', expectedText: 'Zu Plus wechseln' },
  { path: '/import', expectedText: 'Bring deine Notizen mit' },
  { path: '/delete-account', expectedText: 'Alles wird gelöscht' },
  { button: 'Mein Konto löschen', expectedText: 'Endgültig löschen' },
  { path: '/settings', expectedText: 'Noch nicht erlaubt' },
  { button: 'Sprache', expectedText: 'Français' },
  { button: 'Schließen', expectedText: 'Berechtigungen' },
  { button: 'Tastenkürzel', expectedText: 'Kürzel ausschalten' },
  { button: 'Schließen', expectedText: 'Berechtigungen' },
  { button: 'Abmelden', expectedText: 'Trotzdem abmelden' },
]

/** Each group is independent of the others, so that they can run in parallel. */
export const SCREEN_GROUPS: ScreenGroup[] = [
  { name: 'signed-out screens', library: null, states: SIGNED_OUT_STATES },
  { name: 'empty screens', library: 'empty', states: EMPTY_LIBRARY_STATES },
  { name: 'memory and reminder screens', library: 'filled', states: MEMORY_STATES },
  { name: 'collection and account screens', library: 'filled', states: MANAGEMENT_STATES },
]

/** Pass to `test.use`. German at 320 px is the tightest layout. */
export const VISIT_OPTIONS = {
  viewport: { width: 320, height: 568 },
  locale: 'de-DE',
  timezoneId: DAYTIME_ZONE.id,
  userOptions: { email: EMAIL, language: 'de' },
  harnessOptions: { planLimits: { free: { maxMemories: 2, maxQuestionsPerDay: 20 } } },
} as const

/** Opens each state of each screen in a group, and calls `checkState` on it. */
export async function visitEveryScreen(
  { page, harness, user }: { page: Page; harness: Harness; user: TestUser },
  { library, states }: ScreenGroup,
  checkState: () => Promise<void>,
) {
  test.slow()
  harness.ai.externalName = 'Example AI'
  if (library === 'filled') await fillLibrary(user)
  if (library) await storeSession(page, harness.url, await harness.signIn(EMAIL))
  for (const state of states) {
    await test.step(state.expectedText, async () => {
      await openState(page, state)
      await checkState()
    })
  }
}

async function openState(page: Page, { path, input, button, expectedText }: ScreenState) {
  if (path) await page.goto(path)
  if (input) {
    const [name, text] = input
    await getField(page, name).or(page.getByRole('searchbox', { name })).fill(text)
  }
  if (button) await page.getByRole('button', { name: button }).last().click()
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible()
}

/** The user's own text is short, because a tile may truncate it by design. */
async function fillLibrary(user: TestUser) {
  const createdAt = new Date().toISOString()
  await user.pushMutation('memory.delete', { id: await user.saveMemory({ text: 'Alter Zettel' }) })
  await user.pushMutation('collection.create', { id: COLLECTION_ID, name: 'Haus', createdAt })
  await user.saveMemory({ id: NOTE_ID, text: 'Pass im Safe', collectionId: COLLECTION_ID })
  await user.saveMemory({
    id: PHOTO_ID,
    text: 'Katze',
    placeName: 'Garten',
    collectionId: COLLECTION_ID,
    photo: {},
  })
  await user.pushMutation('reminder.create', {
    id: REMINDER_ID,
    title: 'Pass holen',
    memoryId: PHOTO_ID,
    createdAt,
  })
}
