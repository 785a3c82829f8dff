import type { z } from 'zod'
import { parseJson } from '../api/parseJson'
import type { SecretStore } from '../platform'

export interface JsonSecret<Value> {
  /** Returns null if the value is missing or does not match the schema. */
  readValue(): Promise<Value | null>
  /** Null deletes the value. */
  writeValue(value: Value | null): Promise<void>
}

/** A typed value under one key of the secret store. */
export function createJsonSecret<Value>(
  secrets: SecretStore,
  key: string,
  schema: z.ZodType<Value>,
): JsonSecret<Value> {
  return {
    async readValue() {
      const text = await secrets.getSecret(key)
      if (text === null) return null
      return schema.safeParse(parseJson(text)).data ?? null
    },
    writeValue(value) {
      if (value === null) return secrets.deleteSecret(key)
      return secrets.setSecret(key, JSON.stringify(value))
    },
  }
}
