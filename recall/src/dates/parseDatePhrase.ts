import type { Lexicon } from '../languages/lexicon'
import type { DateRange } from './dateFilter'
import { createDateRules, type DateRule } from './dateRules'

const rulesByLexicon = new Map<Lexicon, DateRule[]>()

/** Finds one date phrase in `foldedText`. `today` is the user's local date, as YYYY-MM-DD. */
export function parseDatePhrase(
  foldedText: string,
  lexicon: Lexicon,
  today: string,
): { text: string; range: DateRange; remainingText: string } | null {
  for (const { pattern, getRange } of getDateRules(lexicon)) {
    const match = pattern.exec(foldedText)
    if (!match) continue
    return {
      text: match[0],
      range: getRange(match.slice(1), new Date(today)),
      remainingText: foldedText.replace(pattern, ' , '),
    }
  }
  return null
}

function getDateRules(lexicon: Lexicon): DateRule[] {
  let rules = rulesByLexicon.get(lexicon)
  if (!rules) {
    rules = lexicon.dates ? createDateRules(lexicon.language, lexicon.dates) : []
    rulesByLexicon.set(lexicon, rules)
  }
  return rules
}
