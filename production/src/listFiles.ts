import { readdir } from 'node:fs/promises'
import { join, relative, sep } from 'node:path'

/** Lists every file below `directory`, as a relative path with forward slashes. */
export async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true })
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)).replaceAll(sep, '/'))
}
