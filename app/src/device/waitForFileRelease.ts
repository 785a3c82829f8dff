const POLL_INTERVAL_MS = 100
const RELEASE_TIMEOUT_MS = 30_000

/**
 * Resolves once no worker holds a file of the browser's database. An unloaded page releases its Web
 * Lock at once, but its SQLite worker can keep its file handles for seconds. Retrying the open is
 * not an option: after one failure, expo-sqlite fails for the rest of the page's lifetime.
 */
export async function waitForFileRelease(): Promise<void> {
  const worker = new Worker(new URL('./fileLockProbe.worker', window.location.href))
  const deadline = performance.now() + RELEASE_TIMEOUT_MS
  try {
    while (await queryIsLocked(worker)) {
      if (performance.now() > deadline) {
        throw new Error(`The database files are still locked after ${RELEASE_TIMEOUT_MS} ms`)
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))
    }
  } finally {
    worker.terminate()
  }
}

function queryIsLocked(worker: Worker): Promise<boolean> {
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<boolean>) => resolve(data)
    worker.onerror = () => reject(new Error('The file lock probe worker failed to start'))
    worker.postMessage('probe')
  })
}
