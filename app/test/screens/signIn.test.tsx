import { AppError } from '@memory-companion/domain/appError'
import * as Linking from 'expo-linking'
import { router } from 'expo-router'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { AccessibilityInfo } from 'react-native'
import { parseNextPath } from '../../src/screens/signIn/nextPath'
import { mockBackButton } from '../support/mockBackButton'
import { renderApp } from '../support/renderApp'

const LINK_PATH = '/sign-in/link#secret=mailed-secret'

async function submitEmail(email = 'noor@example.com') {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email)
  fireEvent.press(screen.getByRole('button', { name: 'Send the link' }))
}

async function requestCode() {
  await submitEmail()
  return screen.findByLabelText('8-digit code')
}

test('an autofilled code signs in without a tap', async () => {
  await renderApp({ signedIn: false, api: {} })
  const codeField = await requestCode()
  expect(codeField).toHaveProp('autoComplete', 'one-time-code')

  fireEvent.changeText(codeField, '1234 5678')

  expect(await screen.findByText('Nothing saved yet')).toBeVisible()
})

test('a malformed address shows an error beside the field', async () => {
  await renderApp({ signedIn: false, api: {} })

  await submitEmail('noor@')

  expect(await screen.findByRole('alert')).toHaveTextContent(/doesn’t look like an e-mail address/)
})

test('an inline error is announced to the screen reader', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear()
  await renderApp({ signedIn: false, api: {} })

  await submitEmail('noor@')
  await screen.findByRole('alert')

  expect(announce.mock.calls).toEqual([['That doesn’t look like an e-mail address.']])
})

test('a failed mail is sent again with the retry button', async () => {
  const startSignIn = jest.fn((body: unknown) => body)
  startSignIn.mockImplementationOnce(() => Promise.reject(new AppError('mail_unavailable')))
  await renderApp({ signedIn: false, api: { 'POST /v1/auth/email/start': startSignIn } })
  await submitEmail()
  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t send the e-mail/)

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }))

  expect(await screen.findByText('Check your e-mail')).toBeVisible()
})

test('"Change address" returns to the typed address', async () => {
  await renderApp({ signedIn: false, api: {} })
  await requestCode()

  fireEvent.press(screen.getByRole('button', { name: 'Change address' }))

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('noor@example.com')
})

test('the hardware back button returns from the code to the typed address', async () => {
  const pressBackButton = mockBackButton()
  await renderApp({ signedIn: false, api: {} })
  await requestCode()

  act(pressBackButton)

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('noor@example.com')
})

test('an app that was terminated while the user read the mail resumes at the code', async () => {
  const app = await renderApp({ signedIn: false, api: {} })
  await requestCode()

  await app.restartApp()

  expect(await screen.findByLabelText('8-digit code')).toBeVisible()
})

test('a link that starts the app signs in and continues to the requested screen', async () => {
  const app = await renderApp({ signedIn: false, initialUrl: '/ask', api: {} })
  await requestCode()

  await app.restartApp(LINK_PATH)

  expect(await screen.findByLabelText('Question')).toBeVisible()
})

test('going back from the requested screen leads to Home', async () => {
  await renderApp({ signedIn: false, initialUrl: '/ask', api: {} })
  fireEvent.changeText(await requestCode(), '12345678')
  await screen.findByLabelText('Question')

  act(() => router.back())

  expect(await screen.findByText('Nothing saved yet')).toBeVisible()
})

test('a link opened while signed in leads to Home', async () => {
  await renderApp({ initialUrl: LINK_PATH })

  expect(await screen.findByText('Nothing saved yet')).toBeVisible()
})

test.each([`https://memories.example.com${LINK_PATH}`, `memorycompanion:/${LINK_PATH}`])(
  'the deep link %s signs in the running app',
  async (url) => {
    const addListener = jest.spyOn(Linking, 'addEventListener').mockClear()
    await renderApp({ signedIn: false, api: {} })
    await requestCode()

    act(() => addListener.mock.calls.forEach(([, listener]) => listener({ url })))

    expect(await screen.findByText('Nothing saved yet')).toBeVisible()
    expect(router.canGoBack()).toBe(false)
  },
)

test('an expired session leads to sign-in, with a note that unsynced work is kept', async () => {
  const rejectToken = () => Promise.reject(new AppError('unauthorized'))
  await renderApp({
    initialUrl: '/search',
    api: { 'POST /v1/search': rejectToken, 'POST /v1/auth/refresh': rejectToken },
  })

  fireEvent.changeText(await screen.findByRole('searchbox'), 'tent')

  expect(await screen.findByText(/hasn’t synced is kept on this device/)).toBeVisible()
})

test.each([
  'https://example.com',
  '//example.com',
  '/\\example.com',
  '/\t/example.com',
  '/a/..//example.com',
  'javascript:alert(1)',
  '/sign-in?next=/sign-in',
])('next=%j continues to Home', (next) => {
  expect(parseNextPath(next)).toBe('/')
})
