/** Storage for photo files. A key is a relative path, such as `users/{userId}/{memoryId}/full.jpg`. */
export interface MediaStore {
  /** Atomic and durable: a reader gets the previous file or the complete new one. */
  writeFile(key: string, bytes: Uint8Array): Promise<void>
  /** Resolves to null if `key` does not exist. */
  readFile(key: string): Promise<Uint8Array | null>
  hasFile(key: string): Promise<boolean>
  /** Deletes every file below `directoryKey`. Succeeds if there is none. */
  deleteDirectory(directoryKey: string): Promise<void>
}
