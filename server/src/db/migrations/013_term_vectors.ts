import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists fuzzystrmatch;

    create function pg_temp.create_lexemes(user_id uuid, terms text[]) returns tsvector
      language sql immutable
      as 'select array_to_tsvector(array(select left(user_id::text, 4) || unnest(terms)))';

    -- A tsvector is sorted, so testing a row for a term is a binary search.
    drop index memory_terms_by_term;
    alter table memory_terms
      alter column terms type tsvector using pg_temp.create_lexemes(user_id, terms);
    drop function pg_temp.create_lexemes;
    -- Every search reads the whole pending list, so it is kept small.
    create index memory_terms_by_term on memory_terms using gin (terms)
      with (gin_pending_list_limit = 64);
  `.execute(db)
}
