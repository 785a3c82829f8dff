import { getMemoryButton, saveNote } from './support/memoryActions'
import { expect, test } from './support/test'

test('a reload recovers while the previous SQLite worker is still busy', async ({
  signedInPage: page,
}) => {
  await saveNote(page, 'Passport in the safe')
  await expect(getMemoryButton(page, 'Passport in the safe')).toBeVisible()
  const sqliteWorker = page.workers().find((worker) => worker.url().includes('/worker-'))
  const busyMessage = page.waitForEvent('console', (message) => message.text() === 'busy')
  await sqliteWorker?.evaluate('setTimeout(() => { console.log("busy"); for (;;); })')
  await busyMessage

  await page.reload()

  await expect(getMemoryButton(page, 'Passport in the safe')).toBeVisible()
})
