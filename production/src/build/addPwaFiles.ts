import { cp, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { buildServiceWorker } from './buildServiceWorker'

const PWA_DIRECTORY_URL = new URL('../../../app/pwa', import.meta.url)

// The app registers the service worker only in a page that links the manifest.
const HEAD_TAGS = [
  '<link rel="manifest" href="/manifest.webmanifest">',
  '<link rel="apple-touch-icon" href="/apple-touch-icon.png">',
].join('')

/** Adds the manifest, the icons and the service worker to the Expo export in `webDirectory`. */
export async function addPwaFiles(webDirectory: string): Promise<void> {
  await cp(PWA_DIRECTORY_URL, webDirectory, { recursive: true })
  const indexPath = join(webDirectory, 'index.html')
  const indexHtml = await readFile(indexPath, 'utf8')
  await writeFile(indexPath, indexHtml.replace('</head>', `${HEAD_TAGS}</head>`))
  await buildServiceWorker(webDirectory)
}
