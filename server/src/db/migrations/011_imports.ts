import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table imports (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      state text not null,
      failure text,
      files jsonb not null,
      summary jsonb not null,
      uploaded_chunk_count integer not null default 0,
      item_count integer not null default 0,
      processed_item_count integer not null default 0,
      attempt_count integer not null default 0,
      lease_id uuid,
      lease_expires_at timestamptz,
      is_discarded boolean not null default false,
      expires_at timestamptz not null,
      primary key (user_id, id)
    );
    create unique index current_import on imports (user_id) where not is_discarded;
  `.execute(db)
}
