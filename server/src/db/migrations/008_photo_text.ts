import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table memories
      add column photo_text_due_at timestamptz,
      add column photo_text_attempt_count integer not null default 0;
    create index memories_to_read on memories (photo_text_due_at)
      where photo_text_due_at is not null;
  `.execute(db)
}
