import * as Linking from 'expo-linking'
import { router } from 'expo-router'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { AppRegistry, Platform } from 'react-native'
import { darkTheme, lightTheme } from '../../src/ui/palette'
import { homeScreenWidget } from '../../src/widgets/homeScreenWidget'
import { WIDGET_NAME } from '../../src/widgets/widgetContent'
import { androidWidgetModule } from '../support/fakes/androidWidgetModule'
import { pressButton } from '../support/pressButton'
import { renderApp } from '../support/renderApp'
import { readAndroidTiles } from './readAndroidTiles'
import { readIosTiles } from './readIosTiles'

const readTiles = Platform.OS === 'ios' ? readIosTiles : readAndroidTiles
const readLabels = async () => (await readTiles()).map((tile) => tile.label)
const findCaptureField = () => screen.findByPlaceholderText('What do you want to remember?')
const findEmptyHome = () => screen.findByText('Nothing saved yet')

async function getTileUrl(label: string) {
  const tile = (await readTiles()).find((candidate) => candidate.label === label)
  if (!tile) throw new Error(`The widget has no tile with label ${label}`)
  return tile.url
}

/** Runs the app once, terminates it, and starts it again from the widget. */
async function launchFromTile(label: string, { signedIn = true } = {}) {
  const app = await renderApp({ signedIn, api: {} })
  await app.restartApp(await getTileUrl(label))
}

async function renderRunningApp(initialUrl: string) {
  const addListener = jest.spyOn(Linking, 'addEventListener').mockClear()
  await renderApp({ initialUrl })
  return {
    async pressTile(label: string) {
      const url = await getTileUrl(label)
      await act(async () => addListener.mock.calls.forEach(([, listener]) => listener({ url })))
    },
  }
}

async function signIn() {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'noor@example.com')
  fireEvent.press(screen.getByRole('button', { name: 'Send the link' }))
  fireEvent.changeText(await screen.findByLabelText('8-digit code'), '12345678')
}

describe('acceptance check 10: Widget', () => {
  test('Capture opens the app straight to the Capture screen', async () => {
    await launchFromTile('Capture')

    expect(await findCaptureField()).toBeVisible()
  })

  test('Memories opens the app on Home', async () => {
    await launchFromTile('Memories')

    expect(await findEmptyHome()).toBeVisible()
  })

  test('signed out, Capture continues to the Capture screen after sign-in', async () => {
    await launchFromTile('Capture', { signedIn: false })

    await signIn()

    expect(await findCaptureField()).toBeVisible()
  })

  test('signed out, Memories continues to Home after sign-in', async () => {
    await launchFromTile('Memories', { signedIn: false })

    await signIn()

    expect(await findEmptyHome()).toBeVisible()
  })

  test('going back from Capture leads to Home', async () => {
    await launchFromTile('Capture')
    await findCaptureField()

    act(() => router.back())

    expect(await findEmptyHome()).toBeVisible()
  })
})

describe('while the app is running', () => {
  test('Capture opens the Capture screen', async () => {
    const app = await renderRunningApp('/search')

    await app.pressTile('Capture')

    expect(await findCaptureField()).toBeVisible()
  })

  test.each([
    { overlay: 'sheet', initialUrl: '/search', button: 'Date', content: 'Last 7 days' },
    {
      overlay: 'dialog',
      initialUrl: '/delete-account',
      button: 'Delete my account',
      content: 'Delete for good',
    },
  ])(
    'an open $overlay does not cover the Capture screen',
    async ({ initialUrl, button, content }) => {
      const app = await renderRunningApp(initialUrl)
      await pressButton(button)
      await screen.findByText(content)

      await app.pressTile('Capture')
      await findCaptureField()

      expect(screen.queryByText(content, { includeHiddenElements: true })).not.toBeOnTheScreen()
    },
  )

  test('Capture keeps the text of a capture in progress', async () => {
    const app = await renderRunningApp('/capture')
    fireEvent.changeText(await findCaptureField(), 'Spare key is with Ilse')
    await screen.findByText('Draft saved')

    await app.pressTile('Capture')

    expect(await findCaptureField()).toHaveDisplayValue('Spare key is with Ilse')
  })

  test.each(['/search', '/ask'])('Memories returns from %s to Home', async (initialUrl) => {
    const app = await renderRunningApp(initialUrl)

    await app.pressTile('Memories')

    expect(await findEmptyHome()).toBeVisible()
    expect(router.canGoBack()).toBe(false)
  })
})

describe('appearance', () => {
  test.each([
    ['light', lightTheme],
    ['dark', darkTheme],
  ] as const)('the %s widget has the colors of that theme', async (colorScheme, theme) => {
    await renderApp()

    expect(await readTiles(colorScheme)).toMatchObject([
      { backgroundColor: theme.colors.accent },
      { backgroundColor: theme.tints.storedItem },
    ])
  })

  test('the labels follow the account language', async () => {
    await renderApp({ account: { language: 'de' } })
    await screen.findByText('Einträge')

    expect(await readLabels()).toEqual(['Merken', 'Einträge'])
  })
})

if (Platform.OS === 'ios') {
  test('the placeholder renders without props', async () => {
    expect(await readIosTiles()).toEqual([])
  })

  test('tiles are translucent on a tinted home screen', async () => {
    await renderApp()

    const tiles = await readIosTiles('dark', 'accented')

    expect(tiles.map((tile) => tile.backgroundColor)).toEqual(['#FFFFFF26', '#FFFFFF26'])
  })
}

if (Platform.OS === 'android') {
  async function addWidget() {
    androidWidgetModule.drawWidgetById.mockClear()
    const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue()
    homeScreenWidget?.registerBackgroundTask?.()
    const [, createTask] = registerTask.mock.lastCall!
    await createTask()({ widgetAction: 'WIDGET_ADDED', widgetName: WIDGET_NAME, widgetId: 2 })
  }

  test('a widget added before the first launch uses the device language', async () => {
    await addWidget()

    expect(await readLabels()).toEqual(['Capture', 'Memories'])
  })

  test('a widget added while the app is closed uses the account language', async () => {
    await renderApp({ account: { language: 'fr' } })
    await screen.findByText('Souvenirs')
    screen.unmount()

    await addWidget()

    expect(await readLabels()).toEqual(['Capturer', 'Souvenirs'])
  })
}
