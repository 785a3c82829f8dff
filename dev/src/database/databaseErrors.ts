import { getErrorCode } from '../startup/getErrorCode'
import { SetupError } from '../startup/setupError'
import { getDatabaseName, getRoleName } from './databaseUrl'

export const SQL_STATE = {
  invalidCatalogName: '3D000',
  insufficientPrivilege: '42501',
  objectInUse: '55006',
} as const

const INVALID_AUTHORIZATION_CLASS = '28'

export function isLoginRejected(error: unknown): boolean {
  if (getErrorCode(error)?.startsWith(INVALID_AUTHORIZATION_CLASS)) return true
  // pg raises this itself, without a code, if the server requires a password and the URL has none.
  return error instanceof Error && error.message.startsWith('SASL:')
}

export function createConnectionError(databaseUrl: string, cause: unknown): SetupError {
  const url = new URL(databaseUrl)
  const address = `${url.searchParams.get('host') ?? url.hostname}:${url.port || 5432}`
  if (isLoginRejected(cause)) {
    const role = getRoleName(databaseUrl)
    return new SetupError(
      `PostgreSQL at ${address} rejected the login of role "${role}". Set DATABASE_URL to postgres://USER:PASSWORD@${url.host}${url.pathname}, or create the role: sudo -u postgres createuser --createdb ${role}`,
      { cause },
    )
  }
  if (getErrorCode(cause) === SQL_STATE.insufficientPrivilege)
    return createOwnershipError(databaseUrl)

  const reason = (cause instanceof Error && cause.message) || getErrorCode(cause)
  return new SetupError(
    `Cannot connect to PostgreSQL at ${address} (${reason}). Start PostgreSQL, or set DATABASE_URL to the address of a running server.`,
    { cause },
  )
}

export function createCreatedbError(databaseUrl: string): SetupError {
  const role = getRoleName(databaseUrl)
  return new SetupError(
    `Role "${role}" may not create databases. Set DATABASE_URL to a role that may, or run as a superuser: ALTER ROLE "${role}" CREATEDB`,
  )
}

export function createOwnershipError(databaseUrl: string): SetupError {
  const role = getRoleName(databaseUrl)
  const name = getDatabaseName(databaseUrl)
  return new SetupError(
    `Role "${role}" lacks privileges on database "${name}". Set DATABASE_URL to a database that it owns, or run as a superuser: ALTER DATABASE "${name}" OWNER TO "${role}"`,
  )
}
