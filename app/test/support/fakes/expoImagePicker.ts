export const UIImagePickerPreferredAssetRepresentationMode = { Compatible: 'compatible' }

export const requestCameraPermissionsAsync = jest.fn()
export const launchCameraAsync = jest.fn()
export const launchImageLibraryAsync = jest.fn()
export const getPendingResultAsync = jest.fn()

/** Restores the default: permission granted, both pickers canceled and no pending result. */
export function resetImagePicker() {
  requestCameraPermissionsAsync.mockReset().mockResolvedValue({ granted: true })
  launchCameraAsync.mockReset().mockResolvedValue({ canceled: true, assets: null })
  launchImageLibraryAsync.mockReset().mockResolvedValue({ canceled: true, assets: null })
  getPendingResultAsync.mockReset().mockResolvedValue(null)
}
