import { existsSync } from 'node:fs'
import { userInfo } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'
import { getErrorCode } from '../startup/getErrorCode'
import {
  createConnectionError,
  createCreatedbError,
  isLoginRejected,
  SQL_STATE,
} from './databaseErrors'
import { getRoleName, replaceDatabaseName, setConnectionParameter } from './databaseUrl'

const CONNECTION_TIMEOUT_MS = 10_000
const MAINTENANCE_DATABASE = 'postgres'
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql'

/** One connection to a PostgreSQL server, for creating and dropping its databases. */
export interface Cluster {
  client: pg.Client
  /** Returns the URL of database `name`, with the role and host that this connection uses. */
  getDatabaseUrl(name: string): string
  hasDatabase(name: string): Promise<boolean>
  createDatabase(name: string, templateName?: string): Promise<void>
  dropDatabase(name: string): Promise<void>
  close(): Promise<void>
}

interface Connection {
  client: pg.Client
  url: string
}

/** The database of `databaseUrl` need not exist. Throws a `SetupError` if the login fails. */
export async function connectCluster(
  databaseUrl: string,
  socketDirectory = DEBIAN_SOCKET_DIRECTORY,
): Promise<Cluster> {
  const { client, url } = await logIn(addDefaultRole(databaseUrl), socketDirectory)
  return {
    client,
    getDatabaseUrl: (name) => replaceDatabaseName(url, name),
    async hasDatabase(name) {
      const result = await client.query('SELECT FROM pg_database WHERE datname = $1', [name])
      return result.rowCount === 1
    },
    async createDatabase(name, templateName = 'template0') {
      try {
        await client.query(
          `CREATE DATABASE ${pg.escapeIdentifier(name)}
           TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
        )
      } catch (error) {
        if (getErrorCode(error) === SQL_STATE.insufficientPrivilege) throw createCreatedbError(url)
        throw error
      }
    },
    async dropDatabase(name) {
      const statement = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`
      try {
        await client.query(statement)
      } catch (error) {
        if (getErrorCode(error) !== SQL_STATE.objectInUse) throw error
        // Only a fallback: without superuser rights, FORCE fails while autovacuum is connected.
        await client.query(`${statement} WITH (FORCE)`)
      }
    },
    close: () => client.end(),
  }
}

// pg defaults to $USER, which containers leave unset. psql asks the operating system.
function addDefaultRole(databaseUrl: string): string {
  if (getRoleName(databaseUrl)) return databaseUrl
  return setConnectionParameter(databaseUrl, 'user', process.env.PGUSER || userInfo().username)
}

// Debian requires a password over TCP, and authenticates local users on its Unix socket.
async function logIn(databaseUrl: string, socketDirectory: string): Promise<Connection> {
  try {
    return await openConnection(databaseUrl).catch((error: unknown) => {
      if (!isLoginRejected(error) || !canUseSocket(databaseUrl, socketDirectory)) throw error
      return openConnection(setConnectionParameter(databaseUrl, 'host', socketDirectory))
    })
  } catch (error) {
    throw createConnectionError(databaseUrl, error)
  }
}

function canUseSocket(databaseUrl: string, socketDirectory: string): boolean {
  const { hostname, password, port } = new URL(databaseUrl)
  const socketPath = join(socketDirectory, `.s.PGSQL.${port || 5432}`)
  return hostname === 'localhost' && !password && existsSync(socketPath)
}

async function openConnection(databaseUrl: string): Promise<Connection> {
  try {
    return await connectClient(databaseUrl)
  } catch (error) {
    if (getErrorCode(error) !== SQL_STATE.invalidCatalogName) throw error
    return connectClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE))
  }
}

async function connectClient(url: string): Promise<Connection> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  })
  try {
    await client.connect()
  } catch (error) {
    // pg leaves the socket open if authentication fails on the client side.
    await client.end()
    throw error
  }
  return { client, url }
}
