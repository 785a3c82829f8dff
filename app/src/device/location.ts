import * as Location from 'expo-location'

export interface Position {
  lat: number
  lng: number
}

export interface Place extends Position {
  placeName: string | null
}

const POSITION_TIMEOUT_MS = 15_000
const GEOCODING_TIMEOUT_MS = 5_000

/** Asks for permission if necessary. Resolves to null if it is denied or there is no position. */
export async function getCurrentPlace(): Promise<Place | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync()
  if (!granted) return null

  const location = await resolveOrNull(
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    POSITION_TIMEOUT_MS,
  )
  if (!location) return null

  const position = { lat: location.coords.latitude, lng: location.coords.longitude }
  return { ...position, placeName: await getPlaceName(position) }
}

/** Resolves to null offline, and on Android without the location permission. */
export async function getPlaceName({ lat, lng }: Position): Promise<string | null> {
  const addresses = await resolveOrNull(
    Location.reverseGeocodeAsync({ latitude: lat, longitude: lng }),
    GEOCODING_TIMEOUT_MS,
  )
  const address = addresses?.[0]
  return address ? formatAddress(address) : null
}

function formatAddress(address: Location.LocationGeocodedAddress): string | null {
  const { name, street, streetNumber, city, region } = address
  // For a street address, Android's `name` is only the house number.
  const site = name && name !== streetNumber ? name : street
  const parts = new Set([site, city ?? region].filter(Boolean))
  return parts.size > 0 ? [...parts].join(', ') : null
}

/** Resolves to null if `promise` rejects or is still pending after `timeoutMs`. */
function resolveOrNull<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs)
    void promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer))
  })
}
