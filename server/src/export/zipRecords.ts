// The records of PKWARE's .ZIP File Format Specification (APPNOTE.TXT), section 4.3.

const MAX_UINT16 = 0xffff
const MAX_UINT32 = 0xffffffff
const VERSION_DEFLATE = 20
const VERSION_ZIP64 = 45
const FLAG_DATA_DESCRIPTOR = 0x0008
const FLAG_UTF8 = 0x0800
const METHOD_STORE = 0
const METHOD_DEFLATE = 8
const ZIP64_EXTRA_FIELD_ID = 1

export interface EntryMetadata {
  path: string
  /** The UTC fields are written, and readers interpret them as local time. */
  modifiedAt: Date
  /** A streamed entry is deflated, and its checksum and sizes follow it in a data descriptor. */
  isStreamed: boolean
  checksum: number
  size: number
  compressedSize: number
  /** The position of the local header in the archive. */
  offset: number
}

export function encodeLocalHeader(entry: EntryMetadata): Buffer {
  return Buffer.concat([
    encodeUint32(0x04034b50),
    encodeCommonFields(entry),
    encodeUint16(0), // Extra field length
    Buffer.from(entry.path),
  ])
}

export function encodeDataDescriptor(entry: EntryMetadata): Buffer {
  return Buffer.concat([encodeUint32(0x08074b50), encodeChecksumAndSizes(entry)])
}

export function encodeDirectoryHeader(entry: EntryMetadata): Buffer {
  const extraField =
    entry.offset < MAX_UINT32
      ? Buffer.alloc(0)
      : Buffer.concat([
          encodeUint16(ZIP64_EXTRA_FIELD_ID),
          encodeUint16(8), // Size of the rest of this field
          encodeUint64(entry.offset),
        ])
  return Buffer.concat([
    encodeUint32(0x02014b50),
    encodeUint16(VERSION_ZIP64), // Version made by
    encodeCommonFields(entry),
    encodeUint16(extraField.length),
    encodeUint16(0), // Comment length
    encodeUint16(0), // Disk number
    encodeUint16(0), // Internal attributes
    encodeUint32(0), // External attributes
    encodeUint32(Math.min(entry.offset, MAX_UINT32)),
    Buffer.from(entry.path),
    extraField,
  ])
}

interface CentralDirectory {
  entryCount: number
  offset: number
  size: number
}

/** Includes the ZIP64 records only if a value exceeds its field in the classic record. */
export function encodeEndRecords(directory: CentralDirectory): Buffer {
  const { entryCount, offset, size } = directory
  const endRecord = Buffer.concat([
    encodeUint32(0x06054b50),
    encodeUint16(0), // Disk number
    encodeUint16(0), // Disk of the central directory
    encodeUint16(Math.min(entryCount, MAX_UINT16)), // On this disk
    encodeUint16(Math.min(entryCount, MAX_UINT16)), // In total
    encodeUint32(size),
    encodeUint32(Math.min(offset, MAX_UINT32)),
    encodeUint16(0), // Comment length
  ])
  if (entryCount < MAX_UINT16 && offset < MAX_UINT32) return endRecord
  return Buffer.concat([
    encodeZip64EndRecord(directory),
    encodeZip64Locator(offset + size),
    endRecord,
  ])
}

function encodeZip64EndRecord({ entryCount, offset, size }: CentralDirectory): Buffer {
  return Buffer.concat([
    encodeUint32(0x06064b50),
    encodeUint64(44), // Size of the rest of this record
    encodeUint16(VERSION_ZIP64), // Version made by
    encodeUint16(VERSION_ZIP64), // Version needed
    encodeUint32(0), // Disk number
    encodeUint32(0), // Disk of the central directory
    encodeUint64(entryCount), // On this disk
    encodeUint64(entryCount), // In total
    encodeUint64(size),
    encodeUint64(offset),
  ])
}

function encodeZip64Locator(endRecordOffset: number): Buffer {
  return Buffer.concat([
    encodeUint32(0x07064b50),
    encodeUint32(0), // Disk of the ZIP64 end record
    encodeUint64(endRecordOffset),
    encodeUint32(1), // Disk count
  ])
}

/** The fields that the local header and the central directory header share. */
function encodeCommonFields(entry: EntryMetadata): Buffer {
  return Buffer.concat([
    encodeUint16(entry.offset < MAX_UINT32 ? VERSION_DEFLATE : VERSION_ZIP64), // Version needed
    encodeUint16(entry.isStreamed ? FLAG_UTF8 | FLAG_DATA_DESCRIPTOR : FLAG_UTF8),
    encodeUint16(entry.isStreamed ? METHOD_DEFLATE : METHOD_STORE),
    encodeDosTimestamp(entry.modifiedAt),
    encodeChecksumAndSizes(entry),
    encodeUint16(Buffer.byteLength(entry.path)),
  ])
}

function encodeChecksumAndSizes({ checksum, compressedSize, size }: EntryMetadata): Buffer {
  return Buffer.concat([encodeUint32(checksum), encodeUint32(compressedSize), encodeUint32(size)])
}

function encodeDosTimestamp(date: Date): Buffer {
  const dosTime =
    (date.getUTCHours() << 11) | (date.getUTCMinutes() << 5) | (date.getUTCSeconds() >> 1)
  const dosDate =
    ((date.getUTCFullYear() - 1980) << 9) | ((date.getUTCMonth() + 1) << 5) | date.getUTCDate()
  return Buffer.concat([encodeUint16(dosTime), encodeUint16(dosDate)])
}

function encodeUint16(value: number): Buffer {
  const buffer = Buffer.alloc(2)
  buffer.writeUInt16LE(value)
  return buffer
}

function encodeUint32(value: number): Buffer {
  const buffer = Buffer.alloc(4)
  buffer.writeUInt32LE(value)
  return buffer
}

function encodeUint64(value: number): Buffer {
  const buffer = Buffer.alloc(8)
  buffer.writeBigUInt64LE(BigInt(value))
  return buffer
}
