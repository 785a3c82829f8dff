import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { addPwaFiles } from './build/addPwaFiles'
import { bundleServer } from './build/bundleServer'
import { compressFiles } from './build/compressFiles'
import { exportWebApp } from './build/exportWebApp'

const outputDirectory = fileURLToPath(new URL('../dist', import.meta.url))
const webDirectory = join(outputDirectory, 'web')

await rm(outputDirectory, { recursive: true, force: true })
await bundleServer(outputDirectory)
exportWebApp(webDirectory)
await addPwaFiles(webDirectory)
await compressFiles(webDirectory)
console.log(`Built ${outputDirectory}. Run it with \`npm start\`.`)
