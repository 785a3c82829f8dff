import { writeFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { createTransparentPng } from '../fixtures/images'
import { getButton, getField, getVisibleText, openCapture } from './support/memoryActions'
import { expect, test } from './support/test'

test.use({
  viewport: { width: 1280, height: 800 },
  permissions: ['clipboard-read', 'clipboard-write'],
})

test.beforeEach(({ signedInPage: page }) =>
  expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible(),
)

async function pasteContent(page: Page, type: string, content: Buffer | string) {
  await page.evaluate(
    ({ type, bytes }) =>
      navigator.clipboard.write([
        new ClipboardItem({ [type]: new Blob([Uint8Array.from(bytes)], { type }) }),
      ]),
    { type, bytes: [...Buffer.from(content)] },
  )
  await page.keyboard.press('ControlOrMeta+V')
}

/** Drags content in from outside the browser, and returns a function that drops it. */
async function startDrag(
  page: Page,
  { text, files = {} }: { text?: string; files?: Record<string, Buffer | string> },
) {
  const paths = []
  for (const [name, content] of Object.entries(files)) {
    const path = test.info().outputPath(name)
    await writeFile(path, content)
    paths.push(path)
  }
  const items = text ? [{ mimeType: 'text/plain', data: text }] : []
  const event = { x: 640, y: 600, data: { items, files: paths, dragOperationsMask: 1 } }
  const session = await page.context().newCDPSession(page)
  await session.send('Input.dispatchDragEvent', { ...event, type: 'dragEnter' })
  await session.send('Input.dispatchDragEvent', { ...event, type: 'dragOver' })
  return () => session.send('Input.dispatchDragEvent', { ...event, type: 'drop' })
}

test('pasted text opens Capture', async ({ page }) => {
  await pasteContent(page, 'text/plain', 'Gate code 4711')

  await expect(getField(page, 'Text')).toHaveValue('Gate code 4711')
})

test('text pasted into a field stays in that field', async ({ page }) => {
  await getButton(page, 'Search').click()
  await page.getByRole('searchbox').click()

  await pasteContent(page, 'text/plain', 'gate')

  await expect(page.getByRole('searchbox')).toHaveValue('gate')
})

test('a pasted photo opens Capture', async ({ page }) => {
  await pasteContent(page, 'image/png', await createTransparentPng(80, 60))

  await expect(getButton(page, 'Change photo')).toBeVisible()
})

test('a photo pasted into Capture joins the typed text', async ({ page }) => {
  await openCapture(page)
  await getField(page, 'Text').fill('Router label')

  await pasteContent(page, 'image/png', await createTransparentPng(80, 60))

  await expect(getButton(page, 'Change photo')).toBeVisible()
  await expect(getField(page, 'Text')).toHaveValue('Router label')
})

test('a dragged photo shows the overlay until it is dropped into Capture', async ({ page }) => {
  const dropContent = await startDrag(page, {
    files: { 'a.png': await createTransparentPng(80, 60) },
  })
  await expect(getVisibleText(page, 'Drop to capture')).toBeVisible()

  await dropContent()

  await expect(getButton(page, 'Change photo')).toBeVisible()
  await expect(getVisibleText(page, 'Drop to capture')).toBeHidden()
})

test('several dropped photos open a batch', async ({ page }) => {
  const files = {
    'a.png': await createTransparentPng(80, 60),
    'b.png': await createTransparentPng(60, 80),
  }
  const dropContent = await startDrag(page, { files })

  await dropContent()

  await expect(getButton(page, 'Save 2 photos')).toBeVisible()
})

test('dropped text opens Capture', async ({ page }) => {
  const dropContent = await startDrag(page, { text: 'Gate code 4711' })

  await dropContent()

  await expect(getField(page, 'Text')).toHaveValue('Gate code 4711')
})

test('a dropped text file opens Capture', async ({ page }) => {
  const dropContent = await startDrag(page, { files: { 'NOTE.TXT': 'Gate code\r\n4711' } })

  await dropContent()

  await expect(getField(page, 'Text')).toHaveValue('Gate code\n4711')
})

test('an unsupported file is rejected with a message', async ({ page }) => {
  const dropContent = await startDrag(page, { files: { 'manual.pdf': '%PDF' } })

  await dropContent()

  await expect(page.getByText('Only photos and short texts')).toBeVisible()
  await expect(page).toHaveURL('/')
})

test('a file dropped on the Import screen is previewed as an import', async ({ page }) => {
  await getButton(page, 'Settings').click()
  await getButton(page, /^Import/).click()
  await expect(getButton(page, 'Choose files')).toBeVisible()
  const dropContent = await startDrag(page, { files: { 'Roses.md': 'Prune the roses in March' } })
  await expect(getVisibleText(page, 'Drop to import')).toBeVisible()

  await dropContent()

  await expect(getButton(page, 'Import 1 memory')).toBeVisible()
})
