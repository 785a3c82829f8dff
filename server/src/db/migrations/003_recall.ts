import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists btree_gin;

    create table memory_terms (
      user_id uuid not null references users on delete cascade,
      memory_id uuid not null,
      created_at timestamptz not null,
      taken_at text collate "C",
      terms text[] collate "C" not null,
      primary key (user_id, memory_id)
    );
    -- Every search reads the whole pending list, so it is kept small.
    create index memory_terms_by_term on memory_terms using gin (user_id, terms)
      with (gin_pending_list_limit = 128);
    create index memory_terms_by_created_at on memory_terms (user_id, created_at, memory_id);
    create index memory_terms_by_taken_at on memory_terms (user_id, taken_at, memory_id)
      where taken_at is not null;

    -- The free space lets a count change without a new index entry.
    create table vocabulary (
      user_id uuid not null references users on delete cascade,
      term text collate "C" not null,
      memory_count integer not null,
      primary key (user_id, term)
    ) with (fillfactor = 80);

    create table questions (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      version bigint not null,
      text text not null,
      answer text not null,
      answer_type text not null,
      cited_memory_ids uuid[] not null,
      earlier_memory_ids uuid[] not null,
      created_at timestamptz not null,
      primary key (user_id, id)
    );
    create index questions_by_version on questions (user_id, version, id);
    create index questions_by_source on questions
      using gin (user_id, (cited_memory_ids || earlier_memory_ids));
  `.execute(db)
}
