import { readFile, writeFile } from 'node:fs/promises'
import { extname, join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'
import { listFiles } from '../listFiles'

const COMPRESSIBLE_EXTENSIONS = ['.js', '.css', '.wasm', '.ttf', '.svg', '.ico']

/** Writes a `.br` and a `.gz` copy beside each compressible file below `directory`. */
export async function compressFiles(directory: string): Promise<void> {
  const paths = await listFiles(directory)
  const compressiblePaths = paths.filter((path) => COMPRESSIBLE_EXTENSIONS.includes(extname(path)))
  await Promise.all(compressiblePaths.map((path) => compressFile(join(directory, path))))
}

async function compressFile(path: string): Promise<void> {
  const bytes = await readFile(path)
  const gzipOptions = { level: constants.Z_BEST_COMPRESSION }
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes))
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, gzipOptions))
}
