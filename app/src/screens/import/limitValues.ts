import { IMPORT_LIMITS } from '@memory-companion/domain/import'

/** The limits in the units that the messages use. */
export const LIMIT_VALUES = {
  fileCount: IMPORT_LIMITS.fileCount,
  entryCount: IMPORT_LIMITS.entryCount,
  itemCount: IMPORT_LIMITS.itemCount,
  uncompressedGigabytes: IMPORT_LIMITS.uncompressedBytes / 1e9,
  noteMegabytes: IMPORT_LIMITS.noteBytes / 1e6,
  pictureMegabytes: IMPORT_LIMITS.pictureBytes / 1e6,
  megapixels: IMPORT_LIMITS.picturePixels / 1e6,
}
