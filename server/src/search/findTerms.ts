import {
  MAX_CODE_POINT,
  MAX_SCANNED_TERMS_PER_PREFIX,
  MAX_TERMS_PER_PREFIX,
  type Vocabulary,
  type VocabularyLookup,
} from '@memory-companion/recall/termIndex'
import { sql } from 'kysely'
import type { Database } from '../db/connectDatabase'
import { createOpaqueId, executePrepared } from '../db/preparedStatements'

/**
 * The plan is fixed: `offset 0` keeps a subquery from being merged into its parent, and a
 * limit that is a subquery makes the planner read the index in order.
 *
 * Misspellings are compared by insertions and deletions alone. A substitution or a transposition
 * takes two of those, and an edit that changes the length takes one.
 */
export async function findTerms(
  db: Database,
  userId: string,
  { terms, prefixes, misspellings }: VocabularyLookup,
): Promise<Vocabulary> {
  const userTerms = sql`vocabulary where user_id = ${createOpaqueId(userId)}`
  const query = sql<{ term: string; memoryCount: number }>`
    select found.* from (
      select json_array_elements_text(${JSON.stringify(terms)})
      union all
      select spelling.term
      from json_to_recordset(${JSON.stringify(misspellings)}) as (word text, "maxDistance" integer),
        lateral (
          select term from ${userTerms}
            and term >= left(word, 1) and term < left(word, 1) || ${MAX_CODE_POINT}
            and case when abs(length(term) - length(word)) <= "maxDistance" then
              levenshtein_less_equal(term, word, 1, 1, 2, 2 * "maxDistance")
                <= 2 * "maxDistance" - abs(length(term) - length(word))
            end
          offset 0
        ) as spelling
    ) as exact_terms (exact_term), lateral (
      select term, memory_count from ${userTerms} and term = exact_term offset 0
    ) as found
    union all
    select found.* from json_array_elements_text(${JSON.stringify(prefixes)}) as prefix, lateral (
      select * from (
        select term, memory_count from ${userTerms}
          and term >= prefix and term < prefix || ${MAX_CODE_POINT}
        order by term limit (select ${sql.lit(MAX_SCANNED_TERMS_PER_PREFIX)})
      ) as scanned
      order by memory_count desc, term limit ${sql.lit(MAX_TERMS_PER_PREFIX)}
    ) as found`
  const rows = await executePrepared(db, query)
  return new Map(rows.map(({ term, memoryCount }) => [term, memoryCount]))
}
