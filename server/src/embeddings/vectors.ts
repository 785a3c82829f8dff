const FLOAT_BYTE_COUNT = 4

export function normalizeVector(vector: number[]): number[] {
  const norm = Math.sqrt(getDotProduct(vector, vector))
  return vector.map((value) => value / norm)
}

/** For unit vectors, this is the cosine similarity. */
export function getDotProduct(first: number[], second: number[]): number {
  return first.reduce((sum, value, index) => sum + value * (second[index] ?? 0), 0)
}

export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length
}

/** Returns a PostgreSQL bit string with a 1 for each dimension in which `vector` exceeds `centroid`. */
export function getSignBits(vector: number[], centroid: number[]): string {
  return vector.map((value, index) => (value > (centroid[index] ?? 0) ? '1' : '0')).join('')
}

export function encodeVector(vector: number[]): Buffer {
  const bytes = Buffer.alloc(vector.length * FLOAT_BYTE_COUNT)
  vector.forEach((value, index) => bytes.writeFloatLE(value, index * FLOAT_BYTE_COUNT))
  return bytes
}

export function decodeVector(bytes: Buffer): number[] {
  const vector: number[] = []
  for (let offset = 0; offset < bytes.length; offset += FLOAT_BYTE_COUNT) {
    vector.push(bytes.readFloatLE(offset))
  }
  return vector
}
