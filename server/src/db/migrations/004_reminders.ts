import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- memory_id has no foreign key, because it can name a draft that exists only on a device.
    create table reminders (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      version bigint not null,
      memory_id uuid,
      title text not null,
      kind text not null,
      due_at timestamptz,
      repeat text,
      first_due_at timestamptz,
      time_zone text not null,
      done boolean not null,
      done_at timestamptz,
      push_scheduled boolean not null,
      created_at timestamptz not null,
      deleted_at timestamptz,
      next_push_at timestamptz,
      pushed_until timestamptz,
      primary key (user_id, id)
    );
    create index reminders_by_version on reminders (user_id, version, id);
    create index reminders_by_memory on reminders (user_id, memory_id) where memory_id is not null;
    create index reminders_to_push on reminders (next_push_at) where next_push_at is not null;

    create table device_tokens (
      user_id uuid not null references users on delete cascade,
      id uuid not null default gen_random_uuid(),
      session_id uuid not null,
      token text not null unique,
      platform text not null check (platform in ('ios', 'android')),
      local_alert_ids text[] not null,
      primary key (user_id, id),
      foreign key (user_id, session_id) references sessions on delete cascade
    );

    create table push_deliveries (
      user_id uuid not null references users on delete cascade,
      id bigint generated always as identity primary key,
      device_token_id uuid not null,
      reminder_id uuid not null,
      due_at timestamptz not null,
      attempt_count integer not null default 0,
      next_attempt_at timestamptz not null,
      receipt_id text,
      foreign key (user_id, device_token_id) references device_tokens on delete cascade
    );
    create index push_deliveries_by_token on push_deliveries (user_id, device_token_id);
    create index push_deliveries_by_time on push_deliveries (next_attempt_at);
  `.execute(db)
}
