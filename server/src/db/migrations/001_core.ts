import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key,
      email text not null unique,
      created_at timestamptz not null,
      plan text not null default 'free' check (plan in ('free', 'paid')),
      plan_expires_at timestamptz,
      questions_today integer not null default 0,
      questions_day date,
      questions_reset_at timestamptz,
      deletion_requested_at timestamptz,
      language text not null default 'en',
      time_zone text not null default 'UTC',
      version bigint not null default 0,
      memory_count integer not null default 0
    );

    -- rate-limiter-flexible defines these columns and deletes the expired rows.
    -- Every request writes here, so the table has no WAL. A crash only resets the counts.
    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table sync_epoch (epoch uuid primary key);
    insert into sync_epoch values (gen_random_uuid());

    create table mutation_outcomes (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      version bigint not null,
      error text,
      primary key (user_id, id)
    );

    create table collections (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      version bigint not null,
      name text not null,
      created_at timestamptz not null,
      deleted_at timestamptz,
      primary key (user_id, id)
    );
    create index collections_by_version on collections (user_id, version, id);

    create table memories (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      version bigint not null,
      kind text not null,
      is_kind_auto boolean not null,
      text text,
      note text,
      place_name text,
      lat double precision,
      lng double precision,
      person_name text,
      detail text,
      has_photo boolean not null,
      photo_key text,
      thumb_key text,
      taken_at text collate "C",
      photo_text text,
      ai_state text not null,
      ai_summary text,
      keep_from_ai boolean not null,
      tags text[] not null,
      user_tags text[] not null,
      removed_tags text[] not null,
      collection_id uuid,
      replaces_id uuid,
      conflicts jsonb not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      deleted_at timestamptz,
      is_purged boolean not null,
      is_media_purged boolean not null default false,
      organize_attempt_count integer not null default 0,
      organize_lease_id uuid,
      organize_due_at timestamptz,
      primary key (user_id, id)
    );
    create index memories_by_version on memories (user_id, version, id);
    create index memories_by_collection on memories (user_id, collection_id, created_at)
      where collection_id is not null;
    create index memories_to_purge on memories (deleted_at)
      where deleted_at is not null and not is_media_purged;
    create index memories_to_organize on memories (organize_due_at)
      where ai_state in ('pending', 'processing') and deleted_at is null
        and (not has_photo or photo_key is not null);

    -- users.memory_count makes the plan limit a single-row read at any library size.
    create function count_inserted_memories() returns trigger language plpgsql as $$
    declare
      inserted record;
    begin
      for inserted in
        select user_id, count(*) as row_count from inserted_memories
        where deleted_at is null group by user_id
      loop
        update users set memory_count = memory_count + inserted.row_count
        where id = inserted.user_id;
      end loop;
      return null;
    end $$;
    create trigger count_inserted_memories after insert on memories
      referencing new table as inserted_memories
      for each statement execute function count_inserted_memories();

    create function count_deleted_or_restored_memory() returns trigger language plpgsql as $$
    begin
      update users
      set memory_count = memory_count + case when new.deleted_at is null then 1 else -1 end
      where id = new.user_id;
      return null;
    end $$;
    create trigger count_deleted_or_restored_memory after update of deleted_at on memories
      for each row when ((old.deleted_at is null) <> (new.deleted_at is null))
      execute function count_deleted_or_restored_memory();
  `.execute(db)
}
