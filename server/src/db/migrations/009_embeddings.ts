import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table memory_embeddings (
      user_id uuid not null references users on delete cascade,
      memory_id uuid not null,
      model text not null,
      sign_bits bit varying not null,
      vector bytea not null,
      primary key (user_id, memory_id)
    );

    create table embedding_progress (
      user_id uuid primary key references users on delete cascade,
      model text not null,
      cursor_version bigint not null default 0,
      cursor_memory_id uuid not null default '00000000-0000-0000-0000-000000000000',
      completed_version bigint not null default 0,
      batch_size integer not null,
      attempt_count integer not null default 0,
      lease_id uuid,
      due_at timestamptz not null
    );

    -- A trigger covers every write, including those made while no embedding model is configured.
    create function delete_stale_embedding() returns trigger language plpgsql as $$
    begin
      delete from memory_embeddings where user_id = new.user_id and memory_id = new.id;
      return null;
    end $$;
    create trigger delete_stale_embedding after update on memories for each row
      when (
        new.deleted_at is not null or new.keep_from_ai
        or (old.text, old.note, old.detail, old.person_name, old.place_name,
            old.ai_summary, old.tags, old.photo_text)
          is distinct from
           (new.text, new.note, new.detail, new.person_name, new.place_name,
            new.ai_summary, new.tags, new.photo_text)
      )
      execute function delete_stale_embedding();
  `.execute(db)
}
