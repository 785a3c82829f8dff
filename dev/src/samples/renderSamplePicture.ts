import { readFile } from 'node:fs/promises'
import sharp from 'sharp'
import { encodePhoto, type PhotoFiles } from '../api/encodePhoto'

// Rendering the blur filters takes up to a second for each picture.
const renderedPictures = new Map<string, PhotoFiles>()

/** Renders `pictures/{name}.svg`. */
export async function renderSamplePicture(name: string): Promise<PhotoFiles> {
  const cachedFiles = renderedPictures.get(name)
  if (cachedFiles) return cachedFiles

  const svg = await readFile(new URL(`pictures/${name}.svg`, import.meta.url))
  const files = await encodePhoto(sharp(svg))
  renderedPictures.set(name, files)
  return files
}
