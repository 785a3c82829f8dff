import type { Locator, Page } from '@playwright/test'
import { createTransparentPng } from '../../fixtures/images'
import { expect } from './test'

/** A string matches the whole accessible name. Screens below the current one are excluded. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true })
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true })
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true })
}

/** Returns the tile, card, caption or draft row that contains `text`. */
export function getMemoryButton(page: Page, text: string): Locator {
  return page.getByRole('button', { name: text })
}

export async function openCapture(page: Page): Promise<void> {
  await getButton(page.getByRole('navigation'), 'Capture').click()
  await expect(getField(page, 'Text')).toBeVisible()
}

export async function saveNote(page: Page, text: string): Promise<void> {
  await openCapture(page)
  await getField(page, 'Text').fill(text)
  await getButton(page, 'Save Memory').click()
}

export async function pickFile(page: Page, control: Locator, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser')
  await control.click()
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })
}

export async function attachPhoto(page: Page, image?: Buffer): Promise<void> {
  await pickFile(page, getButton(page, 'Gallery'), image ?? (await createTransparentPng(800, 600)))
  await expect(getButton(page, 'Change photo')).toBeVisible()
}

/** Selects `name` in the options sheet of the open memory. */
export async function selectMemoryAction(page: Page, name: string): Promise<void> {
  await getButton(page, 'Options').click()
  await getButton(page.getByRole('dialog'), name).click()
}

export async function deleteOpenMemory(page: Page): Promise<void> {
  await selectMemoryAction(page, 'Delete')
  await getButton(page.getByRole('dialog', { name: 'Delete this memory?' }), 'Delete').click()
  await expect(getVisibleText(page, 'Memory deleted')).toBeVisible()
}

export async function submitTag(page: Page, tag: string): Promise<void> {
  await getButton(page, 'Add tag').click()
  await getField(page, 'Tag').fill(tag)
  await getButton(page, 'Add').click()
}
