import { DEVICE_REPORT_SCHEMA_SQL } from '../alerts/deviceReportQueries'
import { PHOTO_BATCH_SCHEMA_SQL } from '../photoBatches/photoBatchQueries'
import type { SqliteConnection } from '../platform'
import { REMINDERS_SCHEMA_SQL } from '../reminders/reminderQueries'
import { TERM_INDEX_SCHEMA_SQL } from '../search/localTermIndex'
import { runAtomically } from './localDatabase'

// Each synced table stores the visible row as JSON in `data`, and generates the columns it queries.
const SYNCED_TABLES_SQL = `
  CREATE TABLE memories (
    id TEXT PRIMARY KEY,
    kind TEXT AS (data ->> 'kind') STORED,
    collection_id TEXT AS (data ->> 'collectionId') STORED,
    has_photo INTEGER AS (data ->> 'hasPhoto') STORED,
    photo_hash TEXT AS (data ->> 'photoHash') STORED,
    taken_at TEXT AS (data ->> 'takenAt') STORED,
    created_at TEXT AS (data ->> 'createdAt') STORED,
    deleted_at TEXT AS (data ->> 'deletedAt') STORED,
    data TEXT NOT NULL
  );
  CREATE INDEX memories_by_time ON memories (created_at, id) WHERE deleted_at IS NULL;
  CREATE INDEX memories_by_kind ON memories (kind, created_at, id) WHERE deleted_at IS NULL;
  CREATE INDEX memories_by_photo ON memories (has_photo, created_at, id) WHERE deleted_at IS NULL;
  CREATE INDEX memories_by_collection ON memories (collection_id, created_at, id)
    WHERE deleted_at IS NULL AND collection_id IS NOT NULL;
  CREATE INDEX memories_by_photo_hash ON memories (photo_hash)
    WHERE deleted_at IS NULL AND photo_hash IS NOT NULL;
  CREATE INDEX memories_by_deletion_time ON memories (deleted_at, id)
    WHERE deleted_at IS NOT NULL AND NOT data ->> 'isPurged';

  CREATE TABLE collections (
    id TEXT PRIMARY KEY,
    deleted_at TEXT AS (data ->> 'deletedAt') STORED,
    data TEXT NOT NULL
  );

  CREATE TABLE questions (
    id TEXT PRIMARY KEY,
    created_at TEXT AS (data ->> 'createdAt') STORED,
    data TEXT NOT NULL
  );
  CREATE INDEX questions_by_time ON questions (created_at);

  CREATE TABLE account (id TEXT PRIMARY KEY, data TEXT NOT NULL);
`

const SYNC_TABLES_SQL = `
  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    table_name TEXT NOT NULL,
    row_id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    acknowledged_version INTEGER,
    mutation TEXT NOT NULL
  );
  CREATE INDEX outbox_by_row ON outbox (table_name, row_id);
  CREATE INDEX outbox_by_version ON outbox (acknowledged_version);

  -- One row for each row that has outbox entries. NULL data: the server has not sent the row.
  CREATE TABLE server_copies (
    table_name TEXT NOT NULL,
    row_id TEXT NOT NULL,
    data TEXT,
    PRIMARY KEY (table_name, row_id)
  );

  CREATE TABLE sync_state (
    epoch TEXT,
    cursor TEXT,
    pulled_version INTEGER,
    reported_time_zone TEXT
  );
  INSERT INTO sync_state DEFAULT VALUES;
`

const DRAFT_AND_PHOTO_TABLES_SQL = `
  CREATE TABLE drafts (id TEXT PRIMARY KEY, data TEXT NOT NULL);

  CREATE TABLE draft_photos (
    draft_id TEXT PRIMARY KEY,
    full_path TEXT NOT NULL,
    thumb_path TEXT NOT NULL
  );

  CREATE TABLE uploads (
    memory_id TEXT PRIMARY KEY,
    full_path TEXT NOT NULL,
    thumb_path TEXT NOT NULL,
    is_bulk INTEGER NOT NULL DEFAULT 0,
    state TEXT NOT NULL
  );
  CREATE INDEX uploads_by_priority ON uploads (is_bulk DESC);

  CREATE TABLE photo_cache (
    storage_key TEXT PRIMARY KEY,
    memory_id TEXT NOT NULL,
    variant TEXT NOT NULL,
    path TEXT NOT NULL,
    access_sequence INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX photo_cache_by_memory ON photo_cache (memory_id, variant);
  CREATE INDEX photo_cache_by_path ON photo_cache (path);
  CREATE INDEX photo_cache_by_access ON photo_cache (access_sequence) WHERE variant = 'full';

  CREATE TABLE thumbnail_queue (
    sequence INTEGER PRIMARY KEY,
    memory_id TEXT NOT NULL UNIQUE,
    storage_key TEXT NOT NULL
  );

  -- Files to delete unless draft_photos, batch_photos, uploads or photo_cache references them.
  CREATE TABLE released_files (path TEXT NOT NULL PRIMARY KEY);
  CREATE TRIGGER release_draft_photo AFTER DELETE ON draft_photos BEGIN
    INSERT OR IGNORE INTO released_files VALUES (old.full_path), (old.thumb_path);
  END;
  CREATE TRIGGER release_upload AFTER DELETE ON uploads BEGIN
    INSERT OR IGNORE INTO released_files VALUES (old.full_path), (old.thumb_path);
  END;
  CREATE TRIGGER release_cached_photo AFTER DELETE ON photo_cache BEGIN
    INSERT OR IGNORE INTO released_files VALUES (old.path);
  END;
`

/** Append only: `PRAGMA user_version` is the number of migrations that a database has run. */
const MIGRATIONS = [
  SYNCED_TABLES_SQL +
    SYNC_TABLES_SQL +
    DRAFT_AND_PHOTO_TABLES_SQL +
    PHOTO_BATCH_SCHEMA_SQL +
    TERM_INDEX_SCHEMA_SQL +
    REMINDERS_SCHEMA_SQL +
    DEVICE_REPORT_SCHEMA_SQL,
]

export async function runMigrations(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.executeQuery<{ user_version: number }>('PRAGMA user_version', [])
  const schemaVersion = row?.user_version ?? 0
  if (schemaVersion > MIGRATIONS.length) {
    throw new Error(
      `Local schema version ${schemaVersion} exceeds the supported version ${MIGRATIONS.length}`,
    )
  }
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < schemaVersion) continue
    await runAtomically(connection, async () => {
      await connection.executeScript(sql)
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`)
    })
  }
}
