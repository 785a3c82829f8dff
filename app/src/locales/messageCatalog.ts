import { accountDeletionMessages } from './accountDeletionMessages'
import { aiConsentMessages } from './aiConsentMessages'
import { answerReportMessages } from './answerReportMessages'
import { askMessages } from './askMessages'
import { browseMessages } from './browseMessages'
import { captureMessages } from './captureMessages'
import { collectionMessages } from './collectionMessages'
import { commonMessages } from './commonMessages'
import { errorMessages } from './errorMessages'
import { exportMessages } from './exportMessages'
import { homeMessages } from './homeMessages'
import { identityMessages } from './identityMessages'
import { importMessages } from './importMessages'
import { importReportMessages } from './importReportMessages'
import { memoryLabelMessages } from './memoryLabelMessages'
import { memoryMessages } from './memoryMessages'
import { onThisDayMessages } from './onThisDayMessages'
import { photoBatchMessages } from './photoBatchMessages'
import { planMessages } from './planMessages'
import { recentlyDeletedMessages } from './recentlyDeletedMessages'
import { reminderMessages } from './reminderMessages'
import { searchMessages } from './searchMessages'
import { settingsMessages } from './settingsMessages'
import { shellMessages } from './shellMessages'
import { signInMessages } from './signInMessages'
import { webMessages } from './webMessages'

/** Every string of the app, by key prefix and then by language. */
export const messageCatalog = {
  accountDeletion: accountDeletionMessages,
  aiConsent: aiConsentMessages,
  answerReport: answerReportMessages,
  ask: askMessages,
  browse: browseMessages,
  capture: captureMessages,
  collections: collectionMessages,
  common: commonMessages,
  error: errorMessages,
  export: exportMessages,
  home: homeMessages,
  identity: identityMessages,
  import: importMessages,
  importReport: importReportMessages,
  memory: memoryMessages,
  memoryLabel: memoryLabelMessages,
  onThisDay: onThisDayMessages,
  photoBatch: photoBatchMessages,
  plan: planMessages,
  recentlyDeleted: recentlyDeletedMessages,
  reminder: reminderMessages,
  search: searchMessages,
  settings: settingsMessages,
  shell: shellMessages,
  signIn: signInMessages,
  web: webMessages,
}
