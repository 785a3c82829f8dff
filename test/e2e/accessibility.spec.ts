import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import { expect, test } from './support/test'
import { VISIT_OPTIONS, visitEveryScreen } from './support/visitEveryScreen'

test.use({ ...VISIT_OPTIONS, colorScheme: 'dark', contextOptions: { reducedMotion: 'reduce' } })

async function findSeriousViolations(page: Page) {
  // The default mode opens a second page for each analysis, which only frames need.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
}

test('axe finds no serious violation on any screen', async ({ page, harness, user }) => {
  await visitEveryScreen({ page, harness, user }, async () => {
    // Polling outlasts the fade of a toast, during which its contrast is low.
    await expect
      .configure({ soft: true })
      .poll(() => findSeriousViolations(page))
      .toEqual([])
  })
})
