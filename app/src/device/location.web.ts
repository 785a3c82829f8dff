import type { Place, Position } from './location'

const POSITION_TIMEOUT_MS = 15_000

/** Asks for permission if necessary. Resolves to null if it is denied or there is no position. */
export function getCurrentPlace(): Promise<Place | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude, placeName: null }),
      () => resolve(null),
      { enableHighAccuracy: true, timeout: POSITION_TIMEOUT_MS },
    )
  })
}

/** Browsers have no geocoder, and the position is not sent to a third party to obtain a name. */
export function getPlaceName(_position: Position): Promise<string | null> {
  return Promise.resolve(null)
}
