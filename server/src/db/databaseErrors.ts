import pg from 'pg'

// SQLSTATE prefixes: connection exception, read-only standby, missing database, deadlock or
// serialization failure, insufficient resources, object not ready, and shutdown or cancellation.
const TRANSIENT_SQL_STATE = /^(08|25006|3D|40|53|55|57)/
// SQLSTATE prefixes: data exception, check violation and program limit exceeded.
const INVALID_DATA_SQL_STATE = /^(22|23514|54)/
// `pg` raises these errors without a code.
const CONNECTION_ERROR_MESSAGE = /^(Connection terminated|timeout exceeded|Client .* not queryable)/
const TRANSIENT_SYSTEM_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EDQUOT',
  'EHOSTUNREACH',
  'ENOSPC',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]

/** True if `error` is an outage of the database or the disk, so that a retry can succeed. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQL_STATE.test(error.code ?? '')
  if (!(error instanceof Error)) return false
  const { code = '', syscall, message } = error as NodeJS.ErrnoException
  return (
    syscall === 'connect' ||
    TRANSIENT_SYSTEM_ERROR_CODES.includes(code) ||
    CONNECTION_ERROR_MESSAGE.test(message)
  )
}

/** True if PostgreSQL rejected a value, so that every retry fails in the same way. */
export function isInvalidDataError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && INVALID_DATA_SQL_STATE.test(error.code ?? '')
}
