import type { SourcePhoto } from '@memory-companion/client/photoBatches/photoBatch'
import { AppError } from '@memory-companion/domain/appError'
import { File } from 'expo-file-system'
import * as ImagePicker from 'expo-image-picker'

export type PhotoSource = 'camera' | 'gallery'

export interface PickOptions {
  /** Applies to the gallery only. */
  allowsMultiple: boolean
}

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  // Below 1 the iOS picker re-encodes the image, which drops its date and position.
  quality: 1,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
}

/**
 * Resolves to temporary copies, or to none if the user cancels. Throws `camera_denied`.
 * Save the draft first: Android may destroy the activity while the picker is open.
 */
export async function pickPhotos(
  source: PhotoSource,
  { allowsMultiple }: PickOptions,
): Promise<SourcePhoto[]> {
  if (source === 'gallery') {
    const options = { ...PICKER_OPTIONS, allowsMultipleSelection: allowsMultiple }
    // The system photo picker requires no permission.
    return getSourcePhotos(await ImagePicker.launchImageLibraryAsync(options))
  }

  const { granted } = await ImagePicker.requestCameraPermissionsAsync()
  if (!granted) throw new AppError('camera_denied', 'Camera permission was denied')
  return getSourcePhotos(
    await ImagePicker.launchCameraAsync(PICKER_OPTIONS).catch(rethrowCameraError),
  )
}

/** Up to Android 9, the picker also requests the storage permission. */
function rethrowCameraError(error: unknown): never {
  if ((error as { code?: string }).code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error
  throw new AppError('camera_denied', 'Storage permission was denied', { cause: error })
}

/** Returns, once, the photos that were picked after Android destroyed the activity. */
export async function recoverPendingPhotos(): Promise<SourcePhoto[]> {
  const result = await ImagePicker.getPendingResultAsync()
  if (!result) return []
  if ('code' in result) {
    throw new AppError('invalid_image', `Pending picker result failed with code ${result.code}`)
  }
  return getSourcePhotos(result)
}

function getSourcePhotos({ assets }: ImagePicker.ImagePickerResult): SourcePhoto[] {
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? new File(uri).name }))
}
