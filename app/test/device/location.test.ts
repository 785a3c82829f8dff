import { getCurrentPlace, getPlaceName } from '../../src/device/location'
import * as location from '../support/fakes/expoLocation'

const POSITION = { lat: 38.707, lng: -9.146 }

jest.useFakeTimers()

test('the current place has a position and a name', async () => {
  expect(await getCurrentPlace()).toEqual({ ...POSITION, placeName: 'Time Out Market, Lisbon' })
})

test('a denied permission returns null without reading the position', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false })

  expect(await getCurrentPlace()).toBeNull()
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled()
})

test('disabled location services return null', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'))

  expect(await getCurrentPlace()).toBeNull()
})

test('a position request that never completes times out with null', async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined))

  const place = getCurrentPlace()
  await jest.runAllTimersAsync()

  expect(await place).toBeNull()
})

test('a failed geocoder leaves the position without a name', async () => {
  location.reverseGeocodeAsync.mockRejectedValue(new Error('Network is unavailable'))

  expect(await getCurrentPlace()).toEqual({ ...POSITION, placeName: null })
})

test.each([
  [{ name: '12', streetNumber: '12', street: 'Rua Nova', city: 'Lisbon' }, 'Rua Nova, Lisbon'],
  [{ name: 'Lisbon', city: 'Lisbon' }, 'Lisbon'],
  [{ name: 'Cabo da Roca', city: null, region: 'Sintra' }, 'Cabo da Roca, Sintra'],
  [{}, null],
])('the address %j is named %j', async (address, expected) => {
  location.reverseGeocodeAsync.mockResolvedValue([address])

  expect(await getPlaceName(POSITION)).toBe(expected)
})
