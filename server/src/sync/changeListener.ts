import { EventEmitter } from 'node:events'
import { sql, type RawBuilder } from 'kysely'
import pg from 'pg'
import { defineStatement, type Expressions } from '../db/preparedStatements'
import { describeError } from '../logging/describeError'
import type { Services } from '../services'

const CHANNEL = 'user_changed'

export interface ChangeListener {
  /**
   * Calls `onChange` after each committed write of the user, and when the connection is lost,
   * after which the caller must subscribe again. Resolves to the function that unsubscribes.
   */
  subscribe(userId: string, onChange: () => void): Promise<() => void>
  close(): Promise<void>
}

/** In a transaction, the notification is sent at the commit. */
export function buildNotifyCall(userId: RawBuilder<string>): RawBuilder<unknown> {
  return sql`pg_notify(${sql.lit(CHANNEL)}, ${userId})`
}

const sendNotification = defineStatement(
  ({ userId }: Expressions<{ userId: string }>) => sql`select ${buildNotifyCall(userId)}`,
)

/** Notifies every process of a committed write. A failure only delays long polls, so it is logged. */
export async function notifyChange(
  { db, logger }: Pick<Services, 'db' | 'logger'>,
  userId: string,
): Promise<void> {
  try {
    await sendNotification(db, { userId })
  } catch (error) {
    logger.warn({ userId, error: describeError(error) }, 'Change notification failed')
  }
}

/** Shares one `LISTEN` connection, outside the pool, among all subscribers. It connects on demand. */
export function createChangeListener(pool: pg.Pool): ChangeListener {
  const emitter = new EventEmitter().setMaxListeners(0)
  let connection: { client: pg.Client; listening: Promise<unknown> } | null = null

  function startListening(): Promise<unknown> {
    if (connection) return connection.listening
    const client = new pg.Client(pool.options)
    client.on('notification', ({ payload = '' }) => emitter.emit(payload))
    client.on('error', () => void discardClient(client))
    const listening = client.connect().then(() => client.query(`listen ${CHANNEL}`))
    listening.catch(() => discardClient(client))
    connection = { client, listening }
    return listening
  }

  async function discardClient(client: pg.Client): Promise<void> {
    if (connection?.client !== client) return
    connection = null
    for (const userId of emitter.eventNames()) emitter.emit(userId)
    await client.end()
  }

  return {
    async subscribe(userId, onChange) {
      await startListening()
      emitter.on(userId, onChange)
      return () => emitter.off(userId, onChange)
    },
    async close() {
      if (connection) await discardClient(connection.client)
    },
  }
}
