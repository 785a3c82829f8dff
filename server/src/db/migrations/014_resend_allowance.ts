import { sql, type Kysely } from 'kysely'

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      add column backup_version bigint not null default 0,
      add column resend_allowance integer not null default 0;
  `.execute(db)
}
