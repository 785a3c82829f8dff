import { createHash, randomUUID } from 'node:crypto'
import { AppError } from '@memory-companion/domain/appError'
import { NO_FEATURES } from '@memory-companion/domain/features'
import { File, Paths } from 'expo-file-system'
import { act, screen, waitFor } from 'expo-router/testing-library'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { listIdentitySheets } from '../../src/device/identitySheets'
import { createPickerResult } from '../support/createPickerResult'
import type { ApiScript } from '../support/createScriptedFetch'
import { signInAsync } from '../support/fakes/expoAppleAuthentication'
import { launchImageLibraryAsync } from '../support/fakes/expoImagePicker'
import { GoogleSignin } from '../support/fakes/googleSignIn'
import { pickPhoto } from '../support/pickPhoto'
import { pressButton } from '../support/pressButton'
import { renderApp } from '../support/renderApp'

const FEATURES = { ...NO_FEATURES, appleSignIn: true, googleSignIn: { webClientId: 'web-client' } }
const SESSION = {
  status: 'signedIn',
  accessToken: 'access-token',
  refreshToken: 'refresh-token',
  userId: '7b0d6f0e-3c55-4a52-9a3e-5d1f2c8e4b10',
  email: 'noor@example.com',
}
const EXPORT_LINK = { url: 'http://localhost/export', fileName: 'memory-companion-2027-01-07.zip' }

const APPLE_SHEET = {
  provider: 'apple',
  label: 'Continue with Apple',
  openSheet: signInAsync,
  cancelSheet: () => Promise.reject(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' })),
}
const GOOGLE_SHEET = {
  provider: 'google',
  label: 'Continue with Google',
  openSheet: GoogleSignin.signIn,
  cancelSheet: () => Promise.resolve({ type: 'cancelled', data: null }),
}
const PLATFORM_SHEETS = Platform.OS === 'ios' ? [APPLE_SHEET, GOOGLE_SHEET] : [GOOGLE_SHEET]

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client'
  for (const mock of [signInAsync, jest.mocked(shareAsync), ...Object.values(GoogleSignin)]) {
    mock.mockReset()
  }
  signInAsync.mockResolvedValue({ identityToken: 'identity-token', authorizationCode: 'code' })
  GoogleSignin.hasPlayServices.mockResolvedValue(true)
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'identity-token' } })
})

async function renderSignIn() {
  const handleSignIn = jest.fn().mockResolvedValue(SESSION)
  const api = { 'GET /v1/features': () => FEATURES, 'POST /v1/auth/identity': handleSignIn }
  return { handleSignIn, ...(await renderApp({ signedIn: false, api })) }
}

describe.each(PLATFORM_SHEETS)(
  'the $provider sheet',
  ({ provider, label, openSheet, cancelSheet }) => {
    test('signs in with its identity token', async () => {
      const { handleSignIn } = await renderSignIn()

      await pressButton(label)

      expect(await screen.findByText('Nothing saved yet')).toBeVisible()
      expect(handleSignIn.mock.calls).toMatchObject([
        [{ provider, identityToken: 'identity-token' }],
      ])
    })

    test('shows no error when it is cancelled', async () => {
      const { handleSignIn } = await renderSignIn()
      openSheet.mockImplementation(cancelSheet)

      await pressButton(label)
      await act(() => jest.runOnlyPendingTimersAsync())

      expect(openSheet).toHaveBeenCalled()
      expect(await screen.findByRole('button', { name: label })).toBeVisible()
      expect(screen.queryByRole('alert')).toBeNull()
      expect(handleSignIn).not.toHaveBeenCalled()
    })

    test('disables its button while it is pending', async () => {
      await renderSignIn()
      openSheet.mockReturnValue(new Promise(() => {}))

      await pressButton(label)

      expect(await screen.findByRole('button', { name: 'Signing in…' })).toBeDisabled()
    })

    test('can be retried after an error', async () => {
      const { handleSignIn } = await renderSignIn()
      handleSignIn.mockRejectedValueOnce(new AppError('invalid_identity_token'))
      await pressButton(label)
      expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t confirm that sign-in/)

      await pressButton('Try again')

      expect(await screen.findByText('Nothing saved yet')).toBeVisible()
    })

    test('does not treat a native error as a cancellation', async () => {
      const error = Object.assign(new Error('The request failed'), { code: 'ERR_REQUEST_FAILED' })
      openSheet.mockRejectedValue(error)
      const sheet = (await listIdentitySheets(FEATURES)).find(
        (sheet) => sheet.provider === provider,
      )

      await expect(sheet?.requestCredential()).rejects.toBe(error)
    })
  },
)

describe('identity sign-in', () => {
  if (Platform.OS === 'ios') {
    test('Apple receives the hash of the nonce that the server receives', async () => {
      const { handleSignIn } = await renderSignIn()

      await pressButton(APPLE_SHEET.label)
      await screen.findByText('Nothing saved yet')

      const nonceHash = createHash('sha256')
        .update(handleSignIn.mock.calls[0][0].nonce)
        .digest('hex')
      expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: nonceHash }))
    })
  }

  test('a server without providers has no sheet', async () => {
    expect(await listIdentitySheets(NO_FEATURES)).toEqual([])
  })

  test('Google has no sheet without an iOS client id or Play services', async () => {
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = ''
    GoogleSignin.hasPlayServices.mockRejectedValue(new Error('PLAY_SERVICES_NOT_AVAILABLE'))

    const providers = (await listIdentitySheets(FEATURES)).map(({ provider }) => provider)

    expect(providers).toEqual(Platform.OS === 'ios' ? ['apple'] : [])
  })

  test('the buttons are shown from the cache while the server is unreachable', async () => {
    const { restartApp } = await renderSignIn()
    await screen.findByRole('button', { name: GOOGLE_SHEET.label })
    jest.mocked(fetch).mockRejectedValue(new TypeError('Network request failed'))

    await restartApp()

    expect(await screen.findByRole('button', { name: GOOGLE_SHEET.label })).toBeVisible()
  })

  test('an address that needs proof continues at the code', async () => {
    const { handleSignIn } = await renderSignIn()
    handleSignIn.mockResolvedValue({
      status: 'mailSent',
      requestId: randomUUID(),
      email: SESSION.email,
    })

    await pressButton(GOOGLE_SHEET.label)

    expect(await screen.findByText(/a code to noor@example.com/)).toBeVisible()
  })
})

describe('export', () => {
  const api: ApiScript = { 'GET /v1/account/export-link': () => EXPORT_LINK }

  async function exportToShareSheet() {
    await pressButton(/Export everything/)
    await waitFor(() => expect(shareAsync).toHaveBeenCalled())
    return new File(String(jest.mocked(shareAsync).mock.lastCall?.[0]))
  }

  test('the share sheet receives the downloaded archive', async () => {
    await renderApp({ initialUrl: '/settings', api })

    const file = await exportToShareSheet()

    // jest-expo's download writes the URL as the file's content.
    expect([file.name, await file.text()]).toEqual([
      EXPORT_LINK.fileName,
      `mock:${EXPORT_LINK.url}`,
    ])
  })

  test('a failed download shows an error and shares nothing', async () => {
    await renderApp({ initialUrl: '/settings', api })
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('Connection reset'))

    await pressButton(/Export everything/)

    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen()
    expect(shareAsync).not.toHaveBeenCalled()
  })

  test('a download in progress can be cancelled', async () => {
    await renderApp({ initialUrl: '/settings', api })
    const download = jest
      .spyOn(File, 'downloadFileAsync')
      .mockImplementationOnce((_url, _file, options) => {
        options?.onProgress?.({ bytesWritten: 12_000_000, totalBytes: -1 })
        return new Promise(() => {})
      })
    await pressButton(/Export everything/)
    await screen.findByText('Exporting… 12 MB')

    await pressButton('Cancel export')

    await screen.findByRole('button', { name: /Export everything/ })
    expect(download.mock.lastCall?.[2]?.signal?.aborted).toBe(true)
  })

  test('sign-out deletes the archive and the photos in the cache directory', async () => {
    launchImageLibraryAsync.mockResolvedValue(createPickerResult())
    const preparedFile = new File(String((await pickPhoto('gallery'))?.fullUri))
    const pickedFile = new File(Paths.cache, 'ImagePicker', 'undecodable.jpg')
    pickedFile.create({ intermediates: true })
    await renderApp({ initialUrl: '/settings', api })
    const files = [preparedFile, pickedFile, await exportToShareSheet()]
    expect(files.map((file) => file.exists)).toEqual([true, true, true])

    await pressButton(/Sign out/)

    await screen.findByLabelText('E-mail')
    await waitFor(() => expect(files.map((file) => file.exists)).toEqual([false, false, false]))
  })
})
