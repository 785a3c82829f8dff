// A web worker, because only a worker can create a sync access handle. It responds to each message
// with whether any file of the origin private file system (OPFS) is locked.

interface OpfsFile {
  kind: 'file'
  createSyncAccessHandle(): Promise<{ close(): void }>
}

interface OpfsDirectory {
  kind: 'directory'
  values(): AsyncIterable<OpfsFile | OpfsDirectory>
}

/** Safari throws the second one. */
const LOCK_ERROR_NAMES = ['NoModificationAllowedError', 'InvalidStateError']

self.onmessage = async () => self.postMessage(await hasLockedFile())

async function hasLockedFile(): Promise<boolean> {
  try {
    // TypeScript's DOM library omits the methods that exist only in a worker.
    await probeDirectory((await navigator.storage.getDirectory()) as unknown as OpfsDirectory)
    return false
  } catch (error) {
    // SQLite reports any other failure when it opens the database.
    return error instanceof DOMException && LOCK_ERROR_NAMES.includes(error.name)
  }
}

async function probeDirectory(directory: OpfsDirectory): Promise<void> {
  for await (const entry of directory.values()) {
    if (entry.kind === 'directory') await probeDirectory(entry)
    else (await entry.createSyncAccessHandle()).close()
  }
}
