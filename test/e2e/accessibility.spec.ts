import type { Page } from '@playwright/test'
import { findAxeViolations } from './support/findAxeViolations'
import { findTextOverflows } from './support/findTextOverflows'
import { expect, test } from './support/test'
import { SCREEN_GROUPS, VISIT_OPTIONS, visitEveryScreen } from './support/visitEveryScreen'

const WIDE_VIEWPORT = { width: 1280, height: 800 }

test.use({ ...VISIT_OPTIONS, contextOptions: { reducedMotion: 'reduce' } })

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme })
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme)
}

/** Polling outlasts a resize, and the animation of a sheet or a toast. */
function expectNoFindings(listFindings: () => Promise<string[]>, message: string) {
  return expect.configure({ soft: true }).poll(listFindings, { message }).toEqual([])
}

// Opening the screens is most of the cost, so one visit checks every variant.
for (const group of SCREEN_GROUPS) {
  test(`${group.name} are accessible in light and dark, narrow and wide`, async ({
    page,
    harness,
    user,
  }) => {
    await visitEveryScreen({ page, harness, user }, group, async () => {
      await expectNoFindings(() => page.evaluate(findTextOverflows), 'text at 320 px')
      await expectNoFindings(() => findAxeViolations(page), 'axe, light and narrow')

      await setColorScheme(page, 'dark')
      await page.setViewportSize(WIDE_VIEWPORT)
      await expectNoFindings(() => findAxeViolations(page), 'axe, dark and wide')

      await setColorScheme(page, 'light')
      await page.setViewportSize(VISIT_OPTIONS.viewport)
    })
  })
}

test('findAxeViolations detects low contrast', async ({ page }) => {
  await page.setContent('<html lang="en"><title>Test</title><p style="color: #ccc">Pale</p></html>')

  expect(await findAxeViolations(page)).toEqual([expect.stringMatching(/^color-contrast: .*Pale/)])
})

test('findTextOverflows detects each kind of defect', async ({ page }) => {
  await page.setContent(`
    <p style="width: 40px; overflow: hidden">Clipped</p>
    <p style="width: 40px; height: 20px">Two rows</p>
    <p style="width: 40px; overflow-wrap: anywhere">Unbreakable</p>
    <p style="width: 40px; overflow-x: auto">Scrollable</p>
    <input style="width: 40px" placeholder="Placeholder">`)

  expect(await page.evaluate(findTextOverflows)).toEqual([
    'too wide: Clipped',
    'too tall: Two rows',
    'broken word: Unbreakable',
    'too wide: Placeholder',
  ])
})
