import { expect, test } from 'vitest'
import { parseQuestion } from '../query/parseQuery'

// A Thursday.
const TODAY = '2027-01-07'

test.each([
  ['yesterday', '2027-01-06', '2027-01-06'],
  ['last week', '2026-12-28', '2027-01-03'],
  ['last weekend', '2027-01-02', '2027-01-03'],
  ['last month', '2026-12-01', '2026-12-31'],
  ['on Monday', '2027-01-04', '2027-01-04'],
  ['last Thursday', '2026-12-31', '2026-12-31'],
  ['three days ago', '2027-01-04', '2027-01-04'],
  ['in the past 2 weeks', '2026-12-24', '2027-01-07'],
  ['in March', '2026-03-01', '2026-03-31'],
  ['in January', '2027-01-01', '2027-01-31'],
  ['last January', '2026-01-01', '2026-01-31'],
  ['January last year', '2026-01-01', '2026-01-31'],
  ['Feb 2024', '2024-02-01', '2024-02-29'],
  ['on the 14th of July', '2026-07-14', '2026-07-14'],
  ['July 14, 2025', '2025-07-14', '2025-07-14'],
  ['2025-07-14', '2025-07-14', '2025-07-14'],
  ['last summer', '2026-06-01', '2026-08-31'],
  ['last winter', '2025-12-01', '2026-02-28'],
  ['in 2025', '2025-01-01', '2025-12-31'],
  ['¿Qué guardé el mes pasado?', '2026-12-01', '2026-12-31'],
  ['¿Qué compré en marzo de 2025?', '2025-03-01', '2025-03-31'],
  ['Was war am 14. März?', '2026-03-14', '2026-03-14'],
  ['Was habe ich vor zwei Tagen notiert?', '2027-01-05', '2027-01-05'],
  ["Qu'ai-je noté en juillet ?", '2026-07-01', '2026-07-31'],
  ["Où étions-nous l'été dernier ?", '2026-06-01', '2026-08-31'],
  ['我上个月保存了什么', '2026-12-01', '2026-12-31'],
  ['去年の3月に何を買った？', '2026-03-01', '2026-03-31'],
  ['2025년 7월 14일에 뭐 했어?', '2025-07-14', '2025-07-14'],
])('"%s" is %s to %s', (text, fromDate, toDate) => {
  expect(parseQuestion(text, TODAY).dateRange).toEqual({ fromDate, toDate })
})

test.each([
  'Where are the winter boots?',
  "What is April's number?",
  'claim HC-2026-114',
  'claim 2026 114',
])('"%s" has no date', (text) => {
  expect(parseQuestion(text, TODAY).dateRange).toBeNull()
})
