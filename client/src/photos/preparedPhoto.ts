/** A compressed photo in temporary files, which the client copies to durable storage. */
export interface PreparedPhoto {
  fullUri: string
  thumbUri: string
  /** Wall-clock time as `YYYY-MM-DDTHH:mm:ss`. */
  takenAt: string | null
  /** The EXIF position. The app offers it to the user, and the client never stores it. */
  position: { lat: number; lng: number } | null
}
