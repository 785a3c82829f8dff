import type { Page } from '@playwright/test'
import axe from 'axe-core'

type AxeWindow = Window & { axe?: typeof axe }

/** Describes each serious or critical violation that axe finds in the page. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  // Injecting axe costs more than running it, so each document receives it once.
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source)
  return page.evaluate(async () => {
    const results = await (window as AxeWindow).axe?.run({
      resultTypes: ['violations'],
      selectors: false,
    })
    if (!results) throw new Error('axe is not loaded in the page')
    return results.violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
  })
}
