interface CoalescingWriter<Value> {
  /** Resolves when `value`, or a later value, has been written. */
  writeValue(value: Value): Promise<void>
  waitUntilIdle(): Promise<void>
}

/** Runs one write at a time. Of the values that arrive meanwhile, only the latest is written. */
export function createCoalescingWriter<Value extends object>(
  write: (value: Value) => Promise<void>,
): CoalescingWriter<Value> {
  let pendingValue: Value | null = null
  let activeRun: Promise<void> | null = null

  async function writePendingValues(): Promise<void> {
    try {
      while (pendingValue) {
        const value = pendingValue
        pendingValue = null
        await write(value)
      }
    } finally {
      activeRun = null
    }
  }

  return {
    writeValue(value) {
      pendingValue = value
      activeRun ??= writePendingValues()
      return activeRun
    },
    async waitUntilIdle() {
      // `writeValue` has already returned the failure to its caller.
      await activeRun?.catch(() => undefined)
    },
  }
}
