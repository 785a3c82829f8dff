import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      add column ai_consent jsonb,
      add column is_backfill_pending boolean not null default false;
    create index users_to_backfill on users (id) where is_backfill_pending;

    create index memories_to_backfill on memories (user_id, created_at)
      where ai_state = 'done' and ai_summary is null and not keep_from_ai and not is_purged;

    alter table questions
      add column report_reason text,
      add column reported_at timestamptz;
    create index questions_by_report_time on questions (reported_at) where reported_at is not null;
  `.execute(db)
}
