import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table memories
      add column photo_hash text,
      add column is_bulk boolean not null default false;

    drop index memories_to_organize, memories_to_read;
    create index memories_to_organize
      on memories (is_bulk, user_id, coalesce(organize_due_at, '-infinity'))
      where ai_state in ('pending', 'processing') and deleted_at is null
        and (not has_photo or photo_key is not null) and photo_text_due_at is null;
    create index memories_to_read on memories (is_bulk, user_id, photo_text_due_at)
      where photo_text_due_at is not null;
  `.execute(db)
}
