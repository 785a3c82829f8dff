import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users add column subscription jsonb;

    -- The primary key omits user_id, so that a purchase has one owner.
    create table subscriptions (
      store text not null,
      purchase_id text not null,
      user_id uuid not null references users on delete cascade,
      product_id text not null,
      status text not null,
      expires_at timestamptz,
      fetched_at timestamptz not null,
      refresh_due_at timestamptz,
      primary key (store, purchase_id)
    );
    create index subscriptions_by_user on subscriptions (user_id);
    create index subscriptions_to_refresh on subscriptions (refresh_due_at)
      where refresh_due_at is not null;
  `.execute(db)
}
