import type { PreparedPhoto } from '@memory-companion/client/photos/preparedPhoto'
import { preparePhoto } from './photo/preparePhoto'
import type { PhotoSource } from './photos'

/** Resolves to null if the user cancels. A browser opens its picker only after a user gesture. */
export async function pickPhoto(source: PhotoSource): Promise<PreparedPhoto | null> {
  const file = await chooseFile(source)
  if (!file) return null
  const sourceUri = URL.createObjectURL(file)
  try {
    return await preparePhoto(sourceUri)
  } finally {
    URL.revokeObjectURL(sourceUri)
  }
}

/** A browser keeps no picker result across page loads. */
export function recoverPendingPhoto(): Promise<PreparedPhoto | null> {
  return Promise.resolve(null)
}

// expo-image-picker rejects a file without an image MIME type, as HEIC files are on some desktops.
function chooseFile(source: PhotoSource): Promise<File | null> {
  const input = document.createElement('input')
  input.type = 'file'
  input.accept = source === 'camera' ? 'image/*' : 'image/*,.heic,.heif'
  input.hidden = true
  if (source === 'camera') input.setAttribute('capture', 'environment')
  document.body.append(input)

  return new Promise((resolve) => {
    function handleClose(): void {
      resolve(input.files?.[0] ?? null)
      input.remove()
    }
    input.addEventListener('change', handleClose)
    input.addEventListener('cancel', handleClose)
    input.click()
  })
}
