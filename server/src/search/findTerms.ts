import {
  MAX_CODE_POINT,
  MAX_SCANNED_TERMS_PER_PREFIX,
  MAX_TERMS_PER_PREFIX,
  type Vocabulary,
  type VocabularyLookup,
} from '@memory-companion/recall/termIndex'
import { sql } from 'kysely'
import type { Database } from '../db/connectDatabase'
import { createOpaqueId, defineStatement, type Expressions } from '../db/preparedStatements'

type LookupValues = Record<'userId' | 'termsJson' | 'prefixesJson' | 'misspellingsJson', string>

/**
 * The plan is fixed: `offset 0` keeps a subquery from being merged into its parent, and a
 * limit that is a subquery makes the planner read the index in order.
 *
 * Misspellings are compared by insertions and deletions alone. A substitution or a transposition
 * takes two of those, and an edit that changes the length takes one.
 */
const selectTerms = defineStatement(
  ({ userId, termsJson, prefixesJson, misspellingsJson }: Expressions<LookupValues>) => {
    const userTerms = sql`vocabulary where user_id = ${createOpaqueId(userId)}`
    return sql<{ term: string; memoryCount: number }>`
    select found.* from (
      select json_array_elements_text(${termsJson})
      union all
      select spelling.term
      from json_to_recordset(${misspellingsJson}) as (word text, "maxDistance" integer),
        length(word) as word_length,
        lateral (
          select term from ${userTerms}
            and term >= left(word, 1) and term < left(word, 1) || ${MAX_CODE_POINT}
            and case when abs(length(term) - word_length) <= "maxDistance" then
              levenshtein_less_equal(term, word, 1, 1, 2, 2 * "maxDistance")
                <= 2 * "maxDistance" - abs(length(term) - word_length)
            end
          offset 0
        ) as spelling
    ) as exact_terms (exact_term), lateral (
      select term, memory_count from ${userTerms} and term = exact_term offset 0
    ) as found
    union all
    select found.* from json_array_elements_text(${prefixesJson}) as prefix, lateral (
      select * from (
        select term, memory_count from ${userTerms}
          and term >= prefix and term < prefix || ${MAX_CODE_POINT}
        order by term limit (select ${sql.lit(MAX_SCANNED_TERMS_PER_PREFIX)})
      ) as scanned
      order by memory_count desc, term limit ${sql.lit(MAX_TERMS_PER_PREFIX)}
    ) as found`
  },
)

export async function findTerms(
  db: Database,
  userId: string,
  { terms, prefixes, misspellings }: VocabularyLookup,
): Promise<Vocabulary> {
  const rows = await selectTerms(db, {
    userId,
    termsJson: JSON.stringify(terms),
    prefixesJson: JSON.stringify(prefixes),
    misspellingsJson: JSON.stringify(misspellings),
  })
  return new Map(rows.map(({ term, memoryCount }) => [term, memoryCount]))
}
