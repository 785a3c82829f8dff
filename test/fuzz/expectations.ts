import type { Draft } from '@memory-companion/client/drafts/draft'
import { prepareNumberedPhoto } from './numberedPhotos'

export interface ExpectedCapture {
  photoUri: string | null
  deletionEvents: { type: 'delete' | 'restore'; deviceIndex: number }[]
  /** The notes that the user typed, and has since neither replaced nor dismissed. */
  notes: Set<string>
}

export type Expectations = ReturnType<typeof createExpectations>

/** What the user did in one history. A capture's text is unique and never edited, so it is its key. */
export function createExpectations() {
  const captures = new Map<string, ExpectedCapture>()
  let textCount = 0

  return {
    captures,
    /** Collections and reminders, each with the text of the capture that it belongs to, if any. */
    createdRows: new Map<string, string | null>(),
    deletedRowIds: new Set<string>(),
    generateText: () => `text${++textCount}`,

    addCapture(hasPhoto: boolean) {
      const captureNumber = captures.size + 1
      const text = `capture${captureNumber}`
      const photo = hasPhoto ? prepareNumberedPhoto(captureNumber) : undefined
      captures.set(text, { photoUri: photo?.fullUri ?? null, deletionEvents: [], notes: new Set() })
      return { text, photo }
    },

    getCapture({ text }: { text?: string | null }) {
      const capture = captures.get(text ?? '')
      if (!capture) throw new Error(`No capture has the text ${text}`)
      return capture
    },
  }
}

/** Such a draft repeats the text of a deleted memory. It becomes a capture when the user saves it. */
export function isRejectedEdit({ savedAt, rejectionCode }: Draft) {
  return savedAt === null && rejectionCode !== null
}
