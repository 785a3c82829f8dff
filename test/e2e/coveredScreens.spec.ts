import { DAYTIME_ZONE } from '../harness/daytimeZone'
import {
  getButton,
  getField,
  getMemoryButton,
  getVisibleText,
  openCapture,
  submitTag,
} from './support/memoryActions'
import { expect, test } from './support/test'

test.use({ timezoneId: DAYTIME_ZONE.id })

test('Home never paints the draft row of a saved capture', async ({ signedInPage: page }) => {
  await openCapture(page)
  await getField(page, 'Text').fill('Passport in the safe')
  await expect(getVisibleText(page, 'Draft saved')).toBeVisible()
  await getButton(page, 'Close').click()
  const draftRow = await getMemoryButton(page, 'Passport in the safe').elementHandle()
  await draftRow?.click()
  await expect(getField(page, 'Text')).toBeVisible()
  const frames = await draftRow?.evaluateHandle((row) => {
    const visibilities: boolean[] = []
    requestAnimationFrame(function recordFrame() {
      visibilities.push(row.checkVisibility())
      requestAnimationFrame(recordFrame)
    })
    return visibilities
  })

  await getButton(page, 'Save Memory').click()

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible()
  expect(new Set(await frames?.jsonValue())).toEqual(new Set([false]))
})

test.describe('with many search results', () => {
  test.use({ userOptions: { plan: 'paid', memoryCount: 120 } })

  test('a covered list stays virtualized when its data changes', async ({ signedInPage: page }) => {
    await expect(getButton(page, /^Seeded note 1 /)).toBeVisible()
    await page.goto('/search')
    await page.getByRole('searchbox').fill('Seeded')
    await getMemoryButton(page, 'Seeded note').first().click()

    await submitTag(page, 'attic')
    await expect(getMemoryButton(page, 'attic').first()).toBeVisible()

    const mountedRows = page.getByRole('button', { name: 'Seeded note', includeHidden: true })
    expect(await mountedRows.count()).toBeLessThan(25)
    await getButton(page, 'Back').click()
    await expect(getMemoryButton(page, 'Seeded note').first()).toBeVisible()
  })
})
