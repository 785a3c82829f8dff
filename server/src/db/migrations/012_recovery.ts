import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table sync_epoch
      add column base_version bigint not null default 0,
      add column restored_at timestamptz;

    create table row_changes (
      user_id uuid not null references users on delete cascade,
      row_id uuid not null,
      mutation_type text not null,
      version bigint not null,
      primary key (user_id, row_id, mutation_type)
    );
  `.execute(db)
}
