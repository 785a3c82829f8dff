import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table identities (
      user_id uuid not null references users on delete cascade,
      provider text not null check (provider in ('apple', 'google')),
      subject text not null,
      refresh_token text,
      primary key (provider, subject)
    );
    create index identities_by_user on identities (user_id);

    create table used_identity_tokens (
      token_hash text primary key,
      expires_at timestamptz not null
    );

    alter table sign_in_challenges add column pending_identity jsonb;

    -- A row can outlive its account, so it has no user_id.
    create table apple_revocations (
      refresh_token text primary key,
      attempt_count integer not null default 0,
      next_attempt_at timestamptz not null
    );

    create table deletion_markers (
      user_id_hash text primary key,
      expires_at timestamptz not null
    );

    create index users_to_purge on users (id) where deletion_requested_at is not null;
    create index memories_to_export on memories (user_id, created_at, id) where deleted_at is null;
    create index questions_to_export on questions (user_id, created_at, id);
  `.execute(db)
}
