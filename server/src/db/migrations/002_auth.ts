import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table sign_in_challenges (
      id uuid primary key,
      request_id uuid not null,
      email text not null,
      language text not null,
      code_hash text not null,
      secret_hash text not null,
      is_used boolean not null default false,
      created_at timestamptz not null
    );
    create index sign_in_challenges_request_id on sign_in_challenges (request_id);
    create index sign_in_challenges_email on sign_in_challenges (email, created_at);

    create table sign_in_failures (
      id bigint generated always as identity primary key,
      email text not null,
      created_at timestamptz not null
    );
    create index sign_in_failures_email on sign_in_failures (email, created_at);

    create table sessions (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      generation integer not null,
      created_at timestamptz not null,
      expires_at timestamptz not null,
      primary key (user_id, id)
    );
    create index sessions_expires_at on sessions (expires_at);
  `.execute(db)
}
