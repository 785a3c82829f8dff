import { aiConsentMessages } from './aiConsentMessages'
import { answerReportMessages } from './answerReportMessages'
import { askMessages } from './askMessages'
import { browseMessages } from './browseMessages'
import { captureMessages } from './captureMessages'
import { collectionMessages } from './collectionMessages'
import { commonMessages } from './commonMessages'
import { errorMessages } from './errorMessages'
import { homeMessages } from './homeMessages'
import { memoryLabelMessages } from './memoryLabelMessages'
import { memoryMessages } from './memoryMessages'
import { planMessages } from './planMessages'
import { recentlyDeletedMessages } from './recentlyDeletedMessages'
import { reminderMessages } from './reminderMessages'
import { searchMessages } from './searchMessages'
import { settingsMessages } from './settingsMessages'
import { shellMessages } from './shellMessages'
import { signInMessages } from './signInMessages'

/** Every string of the app, by key prefix and then by language. */
export const messageCatalog = {
  aiConsent: aiConsentMessages,
  answerReport: answerReportMessages,
  ask: askMessages,
  browse: browseMessages,
  capture: captureMessages,
  collections: collectionMessages,
  common: commonMessages,
  error: errorMessages,
  home: homeMessages,
  memory: memoryMessages,
  memoryLabel: memoryLabelMessages,
  plan: planMessages,
  recentlyDeleted: recentlyDeletedMessages,
  reminder: reminderMessages,
  search: searchMessages,
  settings: settingsMessages,
  shell: shellMessages,
  signIn: signInMessages,
}
