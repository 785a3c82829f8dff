import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { listFiles } from '@memory-companion/production/listFiles'
import { transform } from 'esbuild'

/** Minifies each script below `directory` in place. */
export async function minifyScripts(directory: string): Promise<void> {
  const paths = (await listFiles(directory)).map((path) => join(directory, path))
  for (const scriptPath of paths.filter((path) => path.endsWith('.js'))) {
    const { code } = await transform(await readFile(scriptPath), { minify: true })
    await writeFile(scriptPath, code)
  }
}
