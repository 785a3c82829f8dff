import type { Library } from '@memory-companion/client/library'
import { systemClock } from '@memory-companion/domain/clock'
import { mediaLinksRequestSchema } from '@memory-companion/domain/photo'
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { File, Paths } from 'expo-file-system'
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library'
import * as Sharing from 'expo-sharing'
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager'
import { AppState, Linking, Platform } from 'react-native'
import { registerBackgroundUpload } from '../../src/backgroundUpload/registerBackgroundUpload'
import { createBurstThrottle } from '../../src/data/createBurstThrottle'
import { receiveShare } from '../../src/incoming/receiveShare'
import { openSharedClient } from '../../src/shell/openSharedClient'
import { createPickerResult } from '../support/createPickerResult'
import * as imagePicker from '../support/fakes/expoImagePicker'
import { resetNetwork, setNetworkState } from '../support/fakes/expoNetwork'
import { getSharedPayloads, setSharedItems } from '../support/fakes/expoSharing'
import { encodeJpeg, writeCacheFile } from '../support/fakes/imageCodec'
import { pickPhoto } from '../support/pickPhoto'
import { pressButton } from '../support/pressButton'
import { renderApp } from '../support/renderApp'

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(() => Promise.resolve()),
}))

const SHARE_URL = 'memorycompanion://expo-sharing'
const NOTE = 'Gate code is 4417'
const LINK = 'https://example.com/kettle'

const listDrafts = ({ drafts }: Library) => drafts.listDrafts()
const listMemories = ({ memories }: Library) => memories.listMemories()

function createGrayJpeg(level: number) {
  return encodeJpeg({ width: 8, height: 8, data: new Uint8Array(8 * 8 * 4).fill(level) }, 1)
}

const createSharedPhoto = (level: number) => ({
  name: `IMG_${level}.jpg`,
  content: createGrayJpeg(level),
})
const createAssets = (levels: number[]) =>
  levels.map((level) => ({ uri: writeCacheFile(createGrayJpeg(level)) }))

describe('sharing in', () => {
  test.each([
    { name: 'text', items: [{ text: NOTE }], expected: NOTE },
    { name: 'a link', items: [{ url: LINK }], expected: LINK },
    {
      name: 'a titled link',
      items: [{ url: LINK }, { text: 'Kettle' }],
      expected: `Kettle\n${LINK}`,
    },
  ])('$name opens Capture from a cold start, offline', async ({ items, expected }) => {
    setSharedItems(items)

    await renderApp({ initialUrl: SHARE_URL })

    expect(await screen.findByLabelText('Text')).toHaveProp('value', expected)
  })

  test('one photo is one draft after a restart', async () => {
    setSharedItems([createSharedPhoto(0)])
    const app = await renderApp({ initialUrl: SHARE_URL })
    await screen.findByText('Change photo')

    await app.restartApp()

    expect(await app.readLibrary(listDrafts)).toMatchObject([{ hasPhoto: true }])
  })

  test('many photos become one memory each, and a broken file is named', async () => {
    const brokenFile = { name: 'broken.jpg', content: new Uint8Array([1, 2, 3]) }
    setSharedItems([createSharedPhoto(0), brokenFile, createSharedPhoto(200)])
    await renderApp({ initialUrl: SHARE_URL })

    await pressButton('Save 3 photos')
    await pressButton(/2 photos saved/)

    expect(await screen.findByText('broken.jpg')).toBeVisible()
  })

  test('a share into the running app keeps the draft being typed', async () => {
    const addListener = jest.spyOn(Linking, 'addEventListener').mockClear()
    const app = await renderApp({ initialUrl: '/capture' })
    fireEvent.changeText(await screen.findByLabelText('Text'), 'Spare key is with Ilse')

    setSharedItems([{ text: NOTE }])
    await act(async () =>
      addListener.mock.calls.forEach(([, listener]) => listener({ url: SHARE_URL })),
    )

    await screen.findByDisplayValue(NOTE)
    expect(await app.readLibrary(listDrafts)).toMatchObject([
      { text: NOTE },
      { text: 'Spare key is with Ilse' },
    ])
  })

  test('two foreground events receive a share once', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener').mockClear()
    const app = await renderApp()
    await screen.findByText('Nothing saved yet')
    const listeners = addListener.mock.calls.map(([, listener]) => listener)

    setSharedItems([{ text: NOTE }])
    await act(async () => [...listeners, ...listeners].forEach((listener) => listener('active')))

    await screen.findByDisplayValue(NOTE)
    expect(await app.readLibrary(listDrafts)).toHaveLength(1)
  })

  test('a share while signed out opens after sign-in', async () => {
    setSharedItems([{ text: NOTE }])
    await renderApp({ initialUrl: SHARE_URL, signedIn: false, api: {} })

    fireEvent.changeText(await screen.findByLabelText('E-mail'), 'noor@example.com')
    await pressButton('Send the link')
    fireEvent.changeText(await screen.findByLabelText('8-digit code'), '12345678')

    expect(await screen.findByDisplayValue(NOTE)).toBeVisible()
  })

  describe('a share that cannot be stored', () => {
    async function shareOnFullDisk(options: Parameters<typeof renderApp>[0]) {
      setSharedItems([createSharedPhoto(0)])
      jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(0)
      jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space left on device'))
      await renderApp(options)
      await screen.findByText(/out of space/)
    }

    test('stays pending', async () => {
      await shareOnFullDisk({ initialUrl: SHARE_URL })

      expect(getSharedPayloads()).toHaveLength(1)
    })

    test('is cleared by signing out', async () => {
      await shareOnFullDisk({ initialUrl: '/settings' })

      await pressButton('Sign out')

      await screen.findByLabelText('E-mail')
      expect(getSharedPayloads()).toEqual([])
    })

    test('is cleared when the session expires', async () => {
      await shareOnFullDisk({ initialUrl: SHARE_URL })
      const body = JSON.stringify({ code: 'unauthorized', message: 'Unauthorized' })
      jest.mocked(fetch).mockImplementation(async () => new Response(body, { status: 401 }))

      act(() => setNetworkState({ isConnected: true }))

      await screen.findByLabelText('E-mail')
      expect(getSharedPayloads()).toEqual([])
    })
  })

  test('an Android share whose read permission has expired is cleared', async () => {
    const app = await renderApp()
    const error = new Error('SecurityException: Permission Denial')
    jest.spyOn(Sharing, 'getResolvedSharedPayloadsAsync').mockRejectedValueOnce(error)

    await app.readLibrary(async (library) => {
      const replacedOs = jest.replaceProperty(Platform, 'OS', 'android')
      setSharedItems([createSharedPhoto(0)])
      await expect(receiveShare(library).finally(() => replacedOs.restore())).rejects.toBe(error)
    })

    expect(getSharedPayloads()).toEqual([])
  })

  test('a single broken file shows an error and is cleared', async () => {
    setSharedItems([{ name: 'broken.jpg', content: new Uint8Array([1, 2, 3]) }])

    await renderApp({ initialUrl: SHARE_URL })

    await screen.findByText(/isn’t a photo we can open/)
    expect(getSharedPayloads()).toEqual([])
  })
})

describe('picking many photos', () => {
  test('the typed text becomes the shared context', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: createAssets([0, 200]) })
    const app = await renderApp({ initialUrl: '/capture' })
    fireEvent.changeText(await screen.findByLabelText('Text'), 'Attic')

    await pressButton('Gallery')
    await pressButton('Save 2 photos')

    await screen.findByRole('button', { name: /2 photos saved/ })
    expect(await app.readLibrary(listMemories)).toMatchObject([
      { text: 'Attic' },
      { text: 'Attic' },
    ])
  })

  test('a batch that was not copied before a restart is saved', async () => {
    async function startBatch({ photoBatches }: Library) {
      const sources = createAssets([0, 200]).map(({ uri }) => ({ uri, name: 'photo.jpg' }))
      await photoBatches.startBatch(await photoBatches.createBatch(sources, {}), {})
    }

    await renderApp({ seed: startBatch })

    expect(await screen.findByRole('button', { name: /2 photos saved/ })).toBeVisible()
  })

  test('photos picked after Android destroyed the activity are recovered', async () => {
    imagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: createAssets([0, 200]) })
    const app = await renderApp({
      initialUrl: '/capture',
      seed: ({ drafts }) => drafts.saveDraft(drafts.generateDraftId(), { text: 'Attic' }),
    })

    await screen.findByRole('button', { name: 'Save 2 photos' })

    expect(await app.readLibrary(({ photoBatches }) => photoBatches.listBatches())).toMatchObject([
      { fields: { text: 'Attic' }, totalCount: 2, skippedCount: 0 },
    ])
  })
})

test('leaving the app aborts the long poll', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener').mockClear()
  const getPollSignal = () =>
    jest.mocked(fetch).mock.calls.findLast(([url]) => (url as string).includes('wait=25'))?.[1]
      ?.signal
  await renderApp({ api: {} })
  await waitFor(() => expect(getPollSignal()?.aborted).toBe(false))

  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('background')))

  expect(getPollSignal()?.aborted).toBe(true)
})

describe('the background task', () => {
  const confirmUpload = jest.fn(() => ({ photoKey: 'full', thumbKey: 'thumb' }))
  const api = {
    'POST /v1/media/confirm': confirmUpload,
    'POST /v1/media/upload-links': (body: unknown) => ({
      links: mediaLinksRequestSchema.parse(body).memoryIds.map((memoryId) => ({
        memoryId,
        full: 'http://localhost/full',
        thumb: 'http://localhost/thumb',
      })),
    }),
  }

  beforeEach(() => {
    confirmUpload.mockClear()
    jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 204, body: '', headers: {} })
  })

  async function savePhoto({ memories }: Library) {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult())
    await memories.saveMemory({ photo: (await pickPhoto('gallery')) ?? undefined })
  }

  /** Runs the task that the app registers with the system. */
  function runTask({ platform }: Awaited<ReturnType<typeof renderApp>>) {
    registerBackgroundUpload(platform)
    const [taskName] = jest.mocked(registerTaskAsync).mock.lastCall ?? []
    const definition = jest.mocked(defineTask).mock.calls.findLast(([name]) => name === taskName)
    return definition?.[1]({} as TaskManagerTaskBody)
  }

  test('it uploads a photo while the app is closed', async () => {
    const app = await renderApp({ api })
    await app.readLibrary(savePhoto)

    expect(await runTask(app)).toBe(BackgroundTaskResult.Success)
    expect(confirmUpload).toHaveBeenCalledTimes(1)
  })

  test('it finishes a batch while the app is closed', async () => {
    const app = await renderApp({ api })
    await app.readLibrary(async ({ photoBatches }) => {
      const sources = createAssets([0, 200]).map(({ uri }) => ({ uri, name: 'photo.jpg' }))
      const id = await photoBatches.createBatch(sources, {})
      await photoBatches.storeSources(id)
      await photoBatches.startBatch(id, {})
    })

    await runTask(app)

    expect(confirmUpload).toHaveBeenCalledTimes(2)
  })

  test('it uploads after a reconnection that the suspended app missed', async () => {
    const app = await renderApp({ api })
    await app.readLibrary(savePhoto)
    setNetworkState({ isConnected: false })
    const suspendedClient = await openSharedClient(app.platform)
    // Reconnects without an event.
    resetNetwork()

    await runTask(app)
    await suspendedClient.close()

    expect(confirmUpload).toHaveBeenCalledTimes(1)
  })

  test('it fails offline', async () => {
    const app = await renderApp()
    await app.readLibrary(savePhoto)

    expect(await runTask(app)).toBe(BackgroundTaskResult.Failed)
  })

  test('it succeeds while signed out', async () => {
    expect(await runTask(await renderApp({ signedIn: false }))).toBe(BackgroundTaskResult.Success)
  })

  test('it leaves the database of the running app open', async () => {
    const app = await renderApp({ initialUrl: '/capture', api })
    fireEvent.changeText(await screen.findByLabelText('Text'), NOTE)

    await act(async () => void (await runTask(app)))
    await pressButton('Save Memory')

    expect(await screen.findByText('Memory saved')).toBeOnTheScreen()
  })
})

describe('the reload throttle', () => {
  function startBurst() {
    jest.useFakeTimers()
    const callback = jest.fn()
    const throttle = createBurstThrottle(systemClock, callback)
    for (let index = 0; index < 500; index++) throttle.requestCall()
    return { throttle, callback }
  }

  test('a long burst ends with one delayed call', () => {
    const { callback } = startBurst()
    expect(callback).toHaveBeenCalledTimes(30)

    jest.advanceTimersByTime(5000)

    expect(callback).toHaveBeenCalledTimes(31)
  })

  test('a request after the burst is immediate', () => {
    const { throttle, callback } = startBurst()
    jest.advanceTimersByTime(5000)
    callback.mockClear()

    throttle.requestCall()

    expect(callback).toHaveBeenCalledTimes(1)
  })
})
