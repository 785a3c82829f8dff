export const UIImagePickerPreferredAssetRepresentationMode = { Compatible: 'compatible' }

export const getCameraPermissionsAsync = jest.fn()
export const requestCameraPermissionsAsync = jest.fn()
export const launchCameraAsync = jest.fn()
export const launchImageLibraryAsync = jest.fn()
export const getPendingResultAsync = jest.fn()

/** Restores the default: permission granted, both pickers canceled and no pending result. */
export function resetImagePicker() {
  getCameraPermissionsAsync.mockReset().mockResolvedValue({ granted: true })
  requestCameraPermissionsAsync.mockReset().mockResolvedValue({ granted: true })
  launchCameraAsync.mockReset().mockResolvedValue({ canceled: true, assets: null })
  launchImageLibraryAsync.mockReset().mockResolvedValue({ canceled: true, assets: null })
  getPendingResultAsync.mockReset().mockResolvedValue(null)
}
