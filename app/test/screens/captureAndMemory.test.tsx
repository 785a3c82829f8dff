import { randomUUID } from 'node:crypto'
import type { Library } from '@memory-companion/client/library'
import { createMemory } from '@memory-companion/domain/createMemory'
import type { Memory } from '@memory-companion/domain/memory'
import { QueryClientProvider } from '@tanstack/react-query'
import { render } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'
import { router } from 'expo-router'
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library'
import { createQueryClient } from '../../src/data/createQueryClient'
import { buildGridRows } from '../../src/memories/buildGridRows'
import { createCoalescingWriter } from '../../src/memories/form/createCoalescingWriter'
import { PhotoTextCard } from '../../src/screens/memory/PhotoTextCard'
import { createPickerResult } from '../support/createPickerResult'
import * as imagePicker from '../support/fakes/expoImagePicker'
import * as location from '../support/fakes/expoLocation'
import { pickPhoto } from '../support/pickPhoto'
import { pressButton } from '../support/pressButton'
import { DEFAULT_ACCOUNT, renderApp } from '../support/renderApp'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }))

const MEMORY_ID = '0c1f8a52-6f1e-4d0b-8a57-3b1c9d2e7f01'
const MEMORY_URL = `/memory/${MEMORY_ID}`
const NOTE = 'Garage remote in blue drawer'
const OFFLINE_TOAST = 'Memory saved. It will sync when you’re back online.'

const seedNote = ({ memories }: Library) => memories.saveMemory({ id: MEMORY_ID, text: NOTE })
const listMemories = ({ memories }: Library) => memories.listMemories()
const listDrafts = ({ drafts }: Library) => drafts.listDrafts()

async function typeText(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Text'), text)
}

async function openCaptureFromTabBar() {
  await screen.findByText('Nothing saved yet')
  // The first button is the empty state's.
  fireEvent.press(screen.getAllByRole('button', { name: 'Capture' })[1]!)
}

async function saveCapture() {
  await pressButton('Save Memory')
  await screen.findByText(OFFLINE_TOAST)
}

function createPullScript(memories: Memory[]) {
  const rows = { memories, collections: [], reminders: [], questions: [] }
  const page = { ...rows, account: DEFAULT_ACCOUNT, cursor: 'cursor', more: false, version: 0 }
  return { 'GET /v1/sync/pull': () => page }
}

test('Home lists the newest memory first', async () => {
  const memories = [2, 3, 1].map((day) =>
    createMemory({
      id: randomUUID(),
      text: `Day ${day}`,
      createdAt: `2025-03-1${day}T12:00:00.000Z`,
    }),
  )

  await renderApp({ api: createPullScript(memories) })

  const captions = await screen.findAllByText(/^Day \d$/)
  expect(captions.map(({ props }) => props.children)).toEqual(['Day 3', 'Day 2', 'Day 1'])
})

describe('Capture', () => {
  test('from Home, a note takes two taps and the typing', async () => {
    const app = await renderApp()

    await openCaptureFromTabBar()
    expect(await screen.findByLabelText('Text')).toHaveProp('autoFocus', true)
    await typeText(NOTE)
    await saveCapture()

    expect(await app.readLibrary(listMemories)).toMatchObject([{ text: NOTE }])
  })

  test('a saved note shows on Home as pending', async () => {
    await renderApp({ initialUrl: '/capture' })
    await typeText(NOTE)

    await saveCapture()

    expect(await screen.findByRole('button', { name: 'Pending' })).toHaveTextContent(NOTE, {
      exact: false,
    })
  })

  test('online, the toast does not mention syncing', async () => {
    await renderApp({ initialUrl: '/capture', api: {} })
    await typeText(NOTE)

    await pressButton('Save Memory')

    expect(await screen.findByText('Memory saved')).toBeOnTheScreen()
  })

  test('pressing Save twice stores one memory', async () => {
    const app = await renderApp({ initialUrl: '/capture' })
    await typeText(NOTE)

    const saveButton = screen.getByRole('button', { name: 'Save Memory' })
    fireEvent.press(saveButton)
    fireEvent.press(saveButton)
    await screen.findByText(OFFLINE_TOAST)

    expect(await app.readLibrary(listMemories)).toHaveLength(1)
  })

  test('from Home, a photo takes three taps and the shutter', async () => {
    const app = await renderApp()
    imagePicker.launchCameraAsync.mockResolvedValue(createPickerResult())

    await openCaptureFromTabBar()
    await pressButton('Camera')
    await screen.findByText('Change photo')
    await saveCapture()

    expect(await app.readLibrary(listMemories)).toMatchObject([{ hasPhoto: true, text: null }])
  })

  test('Gallery works after camera access is denied', async () => {
    await renderApp({ initialUrl: '/capture' })
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })
    imagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult())
    await pressButton('Camera')
    await screen.findByText(/Camera access is off/)

    await pressButton('Gallery')

    expect(await screen.findByText('Change photo')).toBeVisible()
  })

  test('the source sheet removes the photo', async () => {
    const app = await renderApp({ initialUrl: '/capture' })
    imagePicker.launchCameraAsync.mockResolvedValue(createPickerResult())
    await typeText(NOTE)
    await pressButton('Camera')

    await pressButton('Change photo')
    await pressButton('Remove photo')
    await saveCapture()

    expect(await app.readLibrary(listMemories)).toMatchObject([{ hasPhoto: false, text: NOTE }])
  })

  test('text and photo survive a termination while the camera is open', async () => {
    const app = await renderApp({ initialUrl: '/capture' })
    imagePicker.launchCameraAsync.mockReturnValue(new Promise(jest.fn()))
    await typeText('Spare key is with Ilse at number')
    await pressButton('Camera')
    await waitFor(() => expect(imagePicker.launchCameraAsync).toHaveBeenCalled())
    imagePicker.getPendingResultAsync.mockResolvedValueOnce(createPickerResult())

    await app.restartApp('/capture')

    expect(await screen.findByDisplayValue('Spare key is with Ilse at number')).toBeVisible()
    expect(screen.getByText('Change photo')).toBeVisible()
  })

  test('closing after a cancelled camera leaves no draft', async () => {
    const app = await renderApp({ initialUrl: '/capture' })
    await pressButton('Camera')
    await screen.findByRole('button', { name: 'Discard draft', disabled: false })

    await pressButton('Close')
    await screen.findByText('Nothing saved yet')
    await waitFor(() => expect(screen.queryByText('Drafts')).not.toBeOnTheScreen())

    expect(await app.readLibrary(listDrafts)).toEqual([])
  })

  test('opening the screen does not ask for the location', async () => {
    await renderApp({ initialUrl: '/capture' })

    await screen.findByLabelText('Place')

    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled()
  })

  test('with location access denied, a typed place is saved without an error', async () => {
    const app = await renderApp({ initialUrl: '/capture' })
    location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false })
    await typeText(NOTE)

    await pressButton('Use current location')
    await screen.findByText(/You can type the place/)
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
    fireEvent.changeText(screen.getByLabelText('Place'), 'Back porch')
    await saveCapture()

    expect(await app.readLibrary(listMemories)).toMatchObject([{ placeName: 'Back porch' }])
  })

  test('the current location is saved with its name', async () => {
    const app = await renderApp({ initialUrl: '/capture' })
    await typeText('Custard tarts')

    await pressButton('Use current location')
    await screen.findByDisplayValue('Time Out Market, Lisbon')
    await saveCapture()

    expect(await app.readLibrary(listMemories)).toMatchObject([
      { placeName: 'Time Out Market, Lisbon', lat: 38.707, lng: -9.146 },
    ])
  })

  test('the current location keeps a typed place', async () => {
    await renderApp({ initialUrl: '/capture' })
    fireEvent.changeText(await screen.findByLabelText('Place'), 'Level 3, row F')

    await pressButton('Use current location')
    await screen.findByText('38.7070, -9.1460')

    expect(screen.getByLabelText('Place')).toHaveDisplayValue('Level 3, row F')
  })
})

describe('Memory', () => {
  test('the detail screen shows the summary, tags, context, place and date', async () => {
    const context = { note: 'Needs a battery', personName: 'Ilse', placeName: 'Hallway' }
    const createdAt = new Date('2025-03-09T16:20').toISOString()
    const memory = createMemory({ id: MEMORY_ID, createdAt, text: NOTE, tags: ['car'], ...context })
    const api = createPullScript([{ ...memory, aiState: 'done', aiSummary: 'A door opener' }])

    await renderApp({ initialUrl: MEMORY_URL, api })

    for (const text of ['A door opener', 'car', ...Object.values(context), /March 9, 2025/]) {
      expect(await screen.findByText(text)).toBeVisible()
    }
  })

  test('an edit is stored', async () => {
    const app = await renderApp({ initialUrl: MEMORY_URL, seed: seedNote })
    await pressButton('Edit')
    await typeText('Garage remote in the car')

    await pressButton('Save changes')
    await screen.findByRole('heading', { name: 'Garage remote in the car' })

    expect(await app.readLibrary(listMemories)).toMatchObject([
      { text: 'Garage remote in the car' },
    ])
  })

  test('going back with unsaved text asks first', async () => {
    await renderApp({ initialUrl: MEMORY_URL, seed: seedNote })
    await pressButton('Edit')
    await typeText('Garage remote in the car')

    act(() => router.back())

    expect(await screen.findByText('Discard your changes?')).toBeVisible()
  })

  test('saving a capture that covers an unsaved edit asks about that edit', async () => {
    await renderApp({ initialUrl: MEMORY_URL, seed: seedNote })
    await pressButton('Edit')
    await typeText('Garage remote in the car')
    act(() => router.navigate('/capture'))
    await typeText('Tent pegs in the loft')

    await saveCapture()

    expect(await screen.findByText('Discard your changes?')).toBeVisible()
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Garage remote in the car')
  })

  test('"Moved it" inherits "Keep from AI"', async () => {
    await renderApp({
      initialUrl: MEMORY_URL,
      seed: ({ memories }) => memories.saveMemory({ id: MEMORY_ID, text: NOTE, keepFromAi: true }),
    })

    await pressButton('Moved it')

    expect(await screen.findByRole('switch', { name: 'Keep from AI' })).toBeChecked()
  })

  test('the text in a photo can be copied', async () => {
    render(
      <QueryClientProvider client={createQueryClient(jest.fn())}>
        <PhotoTextCard photoText={'SSID Attic\nKey 7741-plum'} />
      </QueryClientProvider>,
    )

    await pressButton('Copy text')

    await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('SSID Attic\nKey 7741-plum'))
  })

  test('an unknown id shows the missing state', async () => {
    await renderApp({ initialUrl: '/memory/unknown' })

    expect(await screen.findByText('This memory isn’t here')).toBeVisible()
  })
})

describe('Browse', () => {
  async function seedPhoto({ memories }: Library) {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult())
    await memories.saveMemory({ text: 'Lake', photo: (await pickPhoto('gallery')) ?? undefined })
  }

  async function openPhotoViewer() {
    await renderApp({ initialUrl: '/browse', seed: seedPhoto })
    await pressButton('Lake')
    await pressButton('View full photo')
    return screen.findByLabelText('Lake')
  }

  test('the caption leads to the memory and its full photo', async () => {
    expect(await openPhotoViewer()).toBeOnTheScreen()
  })

  test('the zoomable photo is decoded at full resolution', async () => {
    expect(await openPhotoViewer()).toHaveProp('allowDownscaling', false)
  })
})

describe('buildGridRows', () => {
  const now = new Date('2027-01-20T09:00')

  function describeRows(localTimes: string[], columnCount: number) {
    const memories = localTimes.map((localTime) =>
      createMemory({ id: localTime, createdAt: new Date(localTime).toISOString() }),
    )
    return buildGridRows(memories, columnCount, now).map((row) =>
      row.type === 'heading' ? row.period.name : row.memories.length,
    )
  }

  test('starts a period at local midnight', () => {
    const rows = describeRows(['2027-01-20T00:00', '2027-01-19T23:59', '2027-01-18T23:59'], 2)

    expect(rows).toEqual(['today', 1, 'yesterday', 1, 'pastWeek', 1])
  })

  test('groups memories older than a week by month', () => {
    const rows = describeRows(['2027-01-13T12:00', '2027-01-01T00:00', '2026-12-31T23:59'], 2)

    expect(rows).toEqual(['month', 2, 'month', 1])
  })

  test('fills each row up to the column count', () => {
    const rows = describeRows(['2027-01-20T08:00', '2027-01-20T07:00', '2027-01-20T06:00'], 2)

    expect(rows).toEqual(['today', 2, 1])
  })
})

describe('createCoalescingWriter', () => {
  test('skips the values that are superseded during a write', async () => {
    const write = jest.fn().mockResolvedValue(undefined)
    const writer = createCoalescingWriter(write)

    await Promise.all(['k', 'ke', 'key'].map((text) => writer.writeValue({ text })))

    expect(write.mock.calls).toEqual([[{ text: 'k' }], [{ text: 'key' }]])
  })

  test('writes again after a failure', async () => {
    const write = jest.fn().mockRejectedValueOnce(new Error('SQLITE_FULL'))
    const writer = createCoalescingWriter(write)
    await expect(writer.writeValue({ text: 'k' })).rejects.toThrow('SQLITE_FULL')

    await writer.writeValue({ text: 'key' })

    expect(write).toHaveBeenLastCalledWith({ text: 'key' })
  })
})
