import type { SourcePhoto } from '@memory-companion/client/photoBatches/photoBatch'
import type { PhotoSource, PickOptions } from './photos'

/** Resolves to none if the user cancels. A browser opens its picker only after a user gesture. */
export async function pickPhotos(
  source: PhotoSource,
  options: PickOptions,
): Promise<SourcePhoto[]> {
  const files = await chooseFiles(source, options)
  return files.map((file) => ({ uri: URL.createObjectURL(file), name: file.name }))
}

/** A browser keeps no picker result across page loads. */
export function recoverPendingPhotos(): Promise<SourcePhoto[]> {
  return Promise.resolve([])
}

// expo-image-picker rejects a file without an image MIME type, as HEIC files are on some desktops.
function chooseFiles(source: PhotoSource, { allowsMultiple }: PickOptions): Promise<File[]> {
  const input = document.createElement('input')
  input.type = 'file'
  input.accept = source === 'camera' ? 'image/*' : 'image/*,.heic,.heif'
  input.multiple = allowsMultiple && source === 'gallery'
  input.hidden = true
  if (source === 'camera') input.setAttribute('capture', 'environment')
  document.body.append(input)

  return new Promise((resolve) => {
    function handleClose(): void {
      resolve(Array.from(input.files ?? []))
      input.remove()
    }
    input.addEventListener('change', handleClose)
    input.addEventListener('cancel', handleClose)
    input.click()
  })
}
