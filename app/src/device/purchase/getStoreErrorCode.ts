import { ErrorCode } from 'expo-iap'
import { z } from 'zod'

const storeErrorSchema = z.object({ code: z.enum(ErrorCode) })

/** `error` is an `Error` from an expo-iap call, or a plain object from its error listener. */
export function getStoreErrorCode(error: unknown): ErrorCode {
  return storeErrorSchema.safeParse(error).data?.code ?? ErrorCode.Unknown
}
