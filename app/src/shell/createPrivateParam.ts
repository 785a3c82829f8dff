interface PrivateParam {
  setValue(value: string | null): void
  /** Returns the value once, and null afterwards. */
  consumeValue(): string | null
}

/** Passes a value to the next screen in memory. A route parameter would enter browser history. */
export function createPrivateParam(): PrivateParam {
  let pendingValue: string | null = null
  return {
    setValue(value) {
      pendingValue = value
    },
    consumeValue() {
      const value = pendingValue
      pendingValue = null
      return value
    },
  }
}
