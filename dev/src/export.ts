import { join } from 'node:path'
import { ROOT_DIRECTORY } from './startup/settings'
import { exportWebApp } from './web/expoCli'

const outputDirectory = join(ROOT_DIRECTORY, 'dev/app/dist')

await exportWebApp(outputDirectory)
console.log(`Exported the web app to ${outputDirectory}.`)
