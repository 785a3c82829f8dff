import type { Language } from '@memory-companion/domain/account'
import type { Clock } from '@memory-companion/domain/clock'
import type { Notifier } from './alerts/notifier'

export type SqlValue = string | number | null

/** One SQLite connection. The client serializes all access and issues BEGIN and COMMIT itself. */
export interface SqliteConnection {
  executeScript(sql: string): Promise<void>
  executeQuery<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>
  close(): Promise<void>
}

export interface DatabaseStore {
  openDatabase(name: string): Promise<SqliteConnection>
  deleteDatabase(name: string): Promise<void>
}

/**
 * Durable files, addressed by a relative path such as `{libraryId}/{uuid}.jpg`.
 * A transfer that gets no response throws `network_unavailable`, and a write that finds no
 * free space throws `storage_full`. A failed write leaves no partial file at `path`.
 */
export interface FileStore {
  /** Copies a temporary file, such as the compressor's output, replacing any file at `path`. */
  importFile(sourceUri: string, path: string): Promise<void>
  /** Returns a URI that an image view can load, or null if no file exists at `path`. */
  getFileUri(path: string): Promise<string | null>
  /** Deletes the file or directory at `path`, if there is one. */
  deletePath(path: string): Promise<void>
  /** Deletes a temporary file or revokes an object URL. Any other `uri` is ignored. */
  deleteTemporaryFile(uri: string): Promise<void>
  /** Deletes user content outside the store, such as prepared photos and an exported archive. */
  deleteTemporaryFiles(): Promise<void>
  /** Sends the file with `PUT` as `image/jpeg`, and returns the HTTP status. */
  uploadFile(path: string, url: string, signal: AbortSignal): Promise<number>
  /** Stores the response body at `path`. Throws unless the response is a 200 with a JPEG. */
  downloadFile(url: string, path: string, signal: AbortSignal): Promise<void>
}

export interface SecretStore {
  getSecret(key: string): Promise<string | null>
  setSecret(key: string, value: string): Promise<void>
  deleteSecret(key: string): Promise<void>
}

export interface NetworkMonitor {
  isOnline(): Promise<boolean>
  /** Returns a function that removes the listener. */
  subscribe(listener: (isOnline: boolean) => void): () => void
}

/** Everything the client needs from its host: a phone, a browser or a test. */
export interface Platform {
  apiUrl: string
  fetch: typeof fetch
  clock: Clock
  databases: DatabaseStore
  files: FileStore
  secrets: SecretStore
  network: NetworkMonitor
  notifier: Notifier
  generateUuid(): string
  getTimeZone(): string
  getLanguage(): Language
  /** Receives unexpected errors of background work. */
  reportError(error: unknown): void
}
