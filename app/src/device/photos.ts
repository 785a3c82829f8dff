import type { PreparedPhoto } from '@memory-companion/client/photos/preparedPhoto'
import { AppError } from '@memory-companion/domain/appError'
import * as ImagePicker from 'expo-image-picker'
import { deleteFile } from './deleteFile'
import { preparePhoto } from './photo/preparePhoto'

export type PhotoSource = 'camera' | 'gallery'

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  // Below 1 the iOS picker re-encodes the image, which drops its date and position.
  quality: 1,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
}

/**
 * Resolves to null if the user cancels. Throws `camera_denied` and the errors of `preparePhoto`.
 * Save the draft first: Android may destroy the activity while the picker is open.
 */
export async function pickPhoto(source: PhotoSource): Promise<PreparedPhoto | null> {
  if (source === 'gallery') {
    // The system photo picker requires no permission.
    return preparePickerResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS))
  }

  const { granted } = await ImagePicker.requestCameraPermissionsAsync()
  if (!granted) throw new AppError('camera_denied', 'Camera permission was denied')
  return preparePickerResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS))
}

/** Returns, once, the photo that was picked after Android destroyed the activity. */
export async function recoverPendingPhoto(): Promise<PreparedPhoto | null> {
  const result = await ImagePicker.getPendingResultAsync()
  if (!result) return null
  if ('code' in result) {
    throw new AppError('invalid_image', `Pending picker result failed with code ${result.code}`)
  }
  return preparePickerResult(result)
}

async function preparePickerResult(
  result: ImagePicker.ImagePickerResult,
): Promise<PreparedPhoto | null> {
  const asset = result.assets?.[0]
  if (!asset) return null
  const photo = await preparePhoto(asset.uri)
  // `asset.uri` is the picker's copy in the cache directory, and still contains the GPS position.
  deleteFile(asset.uri)
  return photo
}
