/** The part of the library whose reads may return new results. */
export type ChangeTopic =
  | 'memories'
  | 'drafts'
  | 'collections'
  | 'reminders'
  | 'deviceReport'
  | 'questions'
  | 'account'
  | 'photos'
  | 'photoBatches'
  | 'sync'

export type ChangeListener = (topics: ChangeTopic[]) => void
