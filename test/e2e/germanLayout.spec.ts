import { findTextOverflows } from './support/findTextOverflows'
import { expect, test } from './support/test'
import { VISIT_OPTIONS, visitEveryScreen } from './support/visitEveryScreen'

test.use(VISIT_OPTIONS)

test('no screen cuts off German text at 320 px', async ({ page, harness, user }) => {
  // Polling outlasts the animation of a sheet or a toast.
  await visitEveryScreen({ page, harness, user }, () =>
    expect
      .configure({ soft: true })
      .poll(() => page.evaluate(findTextOverflows))
      .toEqual([]),
  )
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
