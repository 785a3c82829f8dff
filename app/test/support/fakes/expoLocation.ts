export const Accuracy = { High: 4 }

export const getForegroundPermissionsAsync = jest.fn()
export const requestForegroundPermissionsAsync = jest.fn()
export const getCurrentPositionAsync = jest.fn()
export const reverseGeocodeAsync = jest.fn()

/** Restores the default: permission granted, at "Time Out Market, Lisbon". */
export function resetLocation() {
  const permission = { granted: true, status: 'granted', canAskAgain: true }
  getForegroundPermissionsAsync.mockReset().mockResolvedValue(permission)
  requestForegroundPermissionsAsync.mockReset().mockResolvedValue(permission)
  getCurrentPositionAsync
    .mockReset()
    .mockResolvedValue({ coords: { latitude: 38.707, longitude: -9.146 } })
  reverseGeocodeAsync.mockReset().mockResolvedValue([{ name: 'Time Out Market', city: 'Lisbon' }])
}
