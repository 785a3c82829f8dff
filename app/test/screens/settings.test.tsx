import { act, screen, waitFor, type renderRouter } from 'expo-router/testing-library'
import { AppState, Linking } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { showToast } from '../../src/ui/toast'
import * as imagePicker from '../support/fakes/expoImagePicker'
import * as location from '../support/fakes/expoLocation'
import * as notifications from '../support/fakes/expoNotifications'
import { pressButton } from '../support/pressButton'
import { renderApp } from '../support/renderApp'

const GRANTED = { granted: true, canAskAgain: true }
const UNDETERMINED = { granted: false, canAskAgain: true }
const DENIED = { granted: false, canAskAgain: false }

const PERMISSIONS = [
  {
    label: 'Camera',
    getPermission: imagePicker.getCameraPermissionsAsync,
    requestPermission: imagePicker.requestCameraPermissionsAsync,
  },
  {
    label: 'Location',
    getPermission: location.getForegroundPermissionsAsync,
    requestPermission: location.requestForegroundPermissionsAsync,
  },
  {
    label: 'Notifications',
    getPermission: notifications.getPermissionsAsync,
    requestPermission: notifications.requestPermissionsAsync,
  },
]

function waitUntilAllGranted() {
  // `toHaveLength` would print the elements at each failed attempt, which takes seconds.
  return waitFor(() => expect(screen.getAllByText('On').length).toBe(PERMISSIONS.length))
}

describe.each(PERMISSIONS)('$label', ({ label, getPermission, requestPermission }) => {
  function setPromptResponse(response: object) {
    getPermission.mockResolvedValue(UNDETERMINED)
    requestPermission.mockImplementation(async () => {
      getPermission.mockResolvedValue(response)
      return response
    })
  }

  test("granting it in the system's prompt shows it as on", async () => {
    setPromptResponse(GRANTED)
    await renderApp({ initialUrl: '/settings' })

    await pressButton(label)

    await waitUntilAllGranted()
    expect(requestPermission).toHaveBeenCalledTimes(1)
  })

  test("after a denial, its row opens the system's settings", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockReset().mockResolvedValue()
    setPromptResponse(DENIED)
    await renderApp({ initialUrl: '/settings' })
    await pressButton(label)

    await pressButton('Off. Turn on in system settings.')

    await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1))
  })

  test('it is read again when the app returns to the foreground', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener').mockClear()
    getPermission.mockResolvedValue(DENIED)
    await renderApp({ initialUrl: '/settings' })
    await screen.findByText('Off. Turn on in system settings.')

    getPermission.mockResolvedValue(GRANTED)
    await act(async () => {
      for (const [, listener] of addListener.mock.calls) listener('active')
    })

    await waitUntilAllGranted()
    expect(requestPermission).not.toHaveBeenCalled()
  })
})

describe('overlays', () => {
  // The library's queries imitate VoiceOver, so this reads the property that TalkBack uses.
  function isHiddenFromTalkBack(text: string) {
    let element = screen.getByText(text, { includeHiddenElements: true }).parent
    while (element && !element.props['aria-hidden']) element = element.parent
    return element !== null
  }

  async function openLanguageSheet() {
    await renderApp({ initialUrl: '/settings' })
    await pressButton('Language')
    await screen.findByText('Deutsch')
  }

  test('a sheet hides only the screen behind it from TalkBack', async () => {
    await openLanguageSheet()

    expect(isHiddenFromTalkBack('Sign out')).toBe(true)
    expect(isHiddenFromTalkBack('Deutsch')).toBe(false)
  })

  test('closing a sheet returns the screen to TalkBack', async () => {
    await openLanguageSheet()

    await pressButton('Close')

    await waitFor(() => expect(isHiddenFromTalkBack('Sign out')).toBe(false))
  })

  test('a toast is raised by the height of the keyboard', async () => {
    await renderApp({ initialUrl: '/settings' })
    const keyboard: any = { isVisible: true, height: 300 }

    jest.mocked(useKeyboardState).withImplementation(
      (selectValue) => selectValue?.(keyboard),
      () => act(() => showToast('Saved')),
    )

    expect(screen.UNSAFE_getAllByProps({ role: 'status' }).at(-1)).toHaveStyle({
      marginBottom: 300,
    })
  })
})

test('cancelling the sign-out confirmation keeps the unsynced memory', async () => {
  const app = await renderApp({
    initialUrl: '/settings',
    seed: ({ memories }) => memories.saveMemory({ text: 'Tent pegs in the loft' }),
  })

  await pressButton('Sign out')
  await pressButton('Cancel')

  expect(await app.readLibrary(({ memories }) => memories.countMemories())).toBe(1)
})

test('signing out opens Sign-in with no path to continue to', async () => {
  await renderApp({ initialUrl: '/settings' })

  await pressButton('Sign out')

  await waitFor(() =>
    expect((screen as ReturnType<typeof renderRouter>).getPathnameWithParams()).toBe('/sign-in'),
  )
})
