import { expect, test } from 'vitest'
import { findChromium } from './findChromium'

const MISSING_PATH = '/nonexistent/chromium'

test('the first candidate that exists is used', () => {
  expect(findChromium(undefined, [MISSING_PATH, process.execPath])).toBe(process.execPath)
})

test('a missing browser is reported with the setting and the remedy', () => {
  expect(() => findChromium(undefined, [MISSING_PATH])).toThrow(
    'Chromium was not found on PATH or in /Applications. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
  )
})

test('an incorrect CHROMIUM_PATH is reported even if another browser exists', () => {
  expect(() => findChromium(MISSING_PATH, [process.execPath])).toThrow(
    `not found at ${MISSING_PATH}`,
  )
})
