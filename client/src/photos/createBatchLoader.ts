import { Mutex } from 'async-mutex'

interface Batch<Key, Value> {
  keys: Set<Key>
  result: Promise<Map<Key, Value>>
}

/**
 * Returns a function that loads the value of one key. One `loadBatch` call runs at a time, and the
 * keys that arrive meanwhile share the next. Nothing is cached.
 */
export function createBatchLoader<Key, Value>(
  loadBatch: (keys: Key[]) => Promise<Map<Key, Value>>,
  maxBatchSize = Infinity,
): (key: Key) => Promise<Value | undefined> {
  const mutex = new Mutex()
  let openBatch: Batch<Key, Value> | null = null

  function createBatch(): Batch<Key, Value> {
    const keys = new Set<Key>()
    const result = mutex.runExclusive(() => {
      if (openBatch?.keys === keys) openBatch = null
      return loadBatch([...keys])
    })
    return { keys, result }
  }

  return async (key) => {
    if (!openBatch || openBatch.keys.size >= maxBatchSize) openBatch = createBatch()
    openBatch.keys.add(key)
    return (await openBatch.result).get(key)
  }
}
