import { createHash } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { build } from 'esbuild'
import type { PrecacheEntry } from 'workbox-precaching'
import { HASHED_PATH_PATTERN } from '../http/webPaths'
import { listFiles } from '../listFiles'

const ENTRY_POINT = fileURLToPath(new URL('../serviceWorker/main.ts', import.meta.url))

/** Writes a service worker that precaches the export in `webDirectory`. Call it before compression. */
export async function buildServiceWorker(webDirectory: string): Promise<void> {
  await build({
    entryPoints: [ENTRY_POINT],
    outfile: join(webDirectory, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { PRECACHE_ENTRIES: JSON.stringify(await listPrecacheEntries(webDirectory)) },
  })
}

async function listPrecacheEntries(webDirectory: string): Promise<PrecacheEntry[]> {
  const indexHtml = await readFile(join(webDirectory, 'index.html'))
  const urls = (await listFiles(webDirectory)).map((path) => `/${path}`)
  const hashedUrls = urls.filter((url) => HASHED_PATH_PATTERN.test(url)).sort()
  return [
    { url: '/', revision: createHash('sha256').update(indexHtml).digest('hex') },
    ...hashedUrls.map((url) => ({ url, revision: null })),
  ]
}
