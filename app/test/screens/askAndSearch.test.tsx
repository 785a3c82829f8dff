import type { Library } from '@memory-companion/client/library'
import { AppError } from '@memory-companion/domain/appError'
import { createMemory } from '@memory-companion/domain/createMemory'
import { newQuestionSchema } from '@memory-companion/domain/question'
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library'
import { AppState } from 'react-native'
import { mockBackButton } from '../support/mockBackButton'
import { renderApp } from '../support/renderApp'

const REMOTE_ID = '0c1f8a52-6f1e-4d0b-8a57-3b1c9d2e7f01'
const SERVER_ONLY_ID = '0c1f8a52-6f1e-4d0b-8a57-3b1c9d2e7f02'
const QUESTION = 'Where is the garage remote?'

async function seed({ memories }: Library) {
  await memories.saveMemory({
    id: REMOTE_ID,
    text: 'Garage remote in blue drawer',
    kind: 'storedItem',
  })
  await memories.saveMemory({ text: 'Blue paint is Hague 30', kind: 'product' })
}

async function submitQuestion(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Question'), text)
  fireEvent.press(screen.getByRole('button', { name: 'Send' }))
}

async function typeQuery(query: string) {
  fireEvent.changeText(await screen.findByRole('searchbox'), query)
}

function createAnswer(body: unknown) {
  return {
    ...newQuestionSchema.parse(body),
    answer: 'It is in the drawer.',
    answerType: 'generated',
    citedMemoryIds: [REMOTE_ID],
    earlierMemoryIds: [],
    createdAt: new Date().toISOString(),
  }
}

describe('Ask', () => {
  test('a cited card opens its memory', async () => {
    await renderApp({ initialUrl: '/ask', seed, api: { 'POST /v1/ask': createAnswer } })
    await submitQuestion(QUESTION)
    await screen.findByText('It is in the drawer.')

    fireEvent.press(await screen.findByRole('button', { name: /blue drawer/ }))

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeVisible()
  })

  test('a question shows in the chat while its answer is pending', async () => {
    await renderApp({ initialUrl: '/ask', api: { 'POST /v1/ask': () => new Promise(jest.fn()) } })

    await submitQuestion(QUESTION)

    expect(await screen.findByText('Looking through your memories…')).toBeOnTheScreen()
    expect(screen.getByText(QUESTION)).toBeOnTheScreen()
  })

  test('a question rejected at the daily limit returns to the field', async () => {
    const rejectQuestion = () => Promise.reject(new AppError('question_limit_reached'))
    await renderApp({ initialUrl: '/ask', api: { 'POST /v1/ask': rejectQuestion } })

    await submitQuestion(QUESTION)

    expect(await screen.findByText('Daily question limit reached')).toBeVisible()
    expect(screen.getByLabelText('Question')).toHaveDisplayValue(QUESTION)
  })

  test('a question over 500 characters stays in the field with an error', async () => {
    await renderApp({ initialUrl: '/ask' })

    await submitQuestion('a'.repeat(501))

    expect(await screen.findByRole('alert')).toHaveTextContent(/at most 500 characters/)
    expect(screen.getByLabelText('Question')).toHaveDisplayValue('a'.repeat(501))
  })

  test('a past answer is blanked once its memory is deleted', async () => {
    await renderApp({
      initialUrl: '/ask',
      async seed(library) {
        await seed(library)
        await library.ask.askQuestion(QUESTION)
        await library.memories.deleteMemory(REMOTE_ID)
      },
    })

    expect(await screen.findByText(/This answer was removed/)).toBeOnTheScreen()
    expect(screen.queryByText(/blue drawer/)).not.toBeOnTheScreen()
  })
})

describe('Search', () => {
  test('the kind filter narrows the results', async () => {
    await renderApp({ initialUrl: '/search', seed })
    await typeQuery('blue')
    await screen.findByText('2 memories')

    fireEvent.press(screen.getByRole('button', { name: 'Kind' }))
    fireEvent.press(await screen.findByRole('radio', { name: 'Product' }))

    await screen.findByText('1 memory')
    expect(screen.getByText('Blue paint is Hague 30')).toBeOnTheScreen()
  })

  test("the server's additional results are appended below the local ones", async () => {
    const createdAt = new Date().toISOString()
    const memories = [
      createMemory({ id: SERVER_ONLY_ID, text: 'TV remote under the sofa', createdAt }),
      createMemory({ id: REMOTE_ID, text: 'Garage remote in blue drawer', createdAt }),
    ]
    await renderApp({
      initialUrl: '/search',
      seed,
      api: { 'POST /v1/search': () => ({ memories }) },
    })

    await typeQuery('remote')

    await screen.findByText('2 memories')
    const [firstResult, secondResult] = screen.getAllByRole('button', { name: /remote/ })
    expect(firstResult).toHaveTextContent(/Garage remote/)
    expect(secondResult).toHaveTextContent(/TV remote/)
  })

  test("a further page omits the server's results for the previous query", async () => {
    const createdAt = new Date().toISOString()
    const memories = [createMemory({ id: SERVER_ONLY_ID, text: 'TV remote', createdAt })]
    const searchServer = jest.fn(() => new Promise(jest.fn())).mockResolvedValueOnce({ memories })
    await renderApp({
      initialUrl: '/search',
      api: { 'POST /v1/search': searchServer },
      async seed(library) {
        for (let index = 0; index < 50; index++) await library.memories.saveMemory({ text: 'Tent' })
      },
    })
    await typeQuery('remote')
    await screen.findByText('1 memory')
    await typeQuery('tent')
    const [firstResult] = await screen.findAllByText('Tent')

    fireEvent(firstResult!, 'endReached')

    expect(await screen.findByText(/^\d+ memories$/)).toHaveTextContent('50 memories')
  })
})

describe('offline', () => {
  test('Ask sends no question to the server', async () => {
    await renderApp({ initialUrl: '/ask' })

    await submitQuestion(QUESTION)
    await screen.findByText("I couldn't find a saved memory about that.")

    expect(fetch).not.toHaveBeenCalledWith('http://localhost/v1/ask', expect.anything())
  })

  test('Search sends no query to the server', async () => {
    await renderApp({ initialUrl: '/search', seed })

    await typeQuery('blue')
    await screen.findByText('2 memories')
    // The first step ends the debounce, and the second runs the request that it would enable.
    await act(() => jest.advanceTimersByTimeAsync(1000))
    await act(() => jest.advanceTimersByTimeAsync(1000))

    expect(fetch).not.toHaveBeenCalledWith('http://localhost/v1/search', expect.anything())
  })
})

describe('system events', () => {
  test('the hardware back button closes a filter sheet and stays on Search', async () => {
    const pressBackButton = mockBackButton()
    await renderApp({ initialUrl: '/search' })
    fireEvent.press(await screen.findByRole('button', { name: 'Date' }))
    await screen.findByText('Last 7 days')

    act(pressBackButton)

    await waitFor(() => expect(screen.queryByText('Last 7 days')).not.toBeOnTheScreen())
    expect(screen.getByRole('searchbox')).toBeVisible()
  })

  test('returning to the foreground syncs at once, without the backoff delay', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener').mockClear()
    const pushMutations = jest.fn(() => Promise.reject(new AppError('service_unavailable')))
    await renderApp({ seed, api: { 'POST /v1/sync/push': pushMutations } })
    await screen.findByText('Offline – showing saved results only')
    pushMutations.mockClear()

    await act(async () => {
      for (const [, listener] of addListener.mock.calls) listener('active')
      await jest.advanceTimersByTimeAsync(0)
    })

    expect(pushMutations).toHaveBeenCalledTimes(1)
  })
})
