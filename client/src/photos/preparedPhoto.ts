/** A compressed photo in temporary files, which the client deletes once it has stored them. */
export interface PreparedPhoto {
  fullUri: string
  thumbUri: string
  /** SHA-256 of the source file, in lower-case hexadecimal. */
  sourceHash: string
  /** Wall-clock time as `YYYY-MM-DDTHH:mm:ss`. */
  takenAt: string | null
  /** The EXIF position. The app offers it to the user, and the client never stores it. */
  position: { lat: number; lng: number } | null
}

export type PhotoMetadata = Pick<PreparedPhoto, 'sourceHash' | 'takenAt'>
