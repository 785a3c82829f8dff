import { DEFAULT_PLAN_LIMITS } from '@memory-companion/domain/account'
import { createServer } from '@memory-companion/server/createServer'
import { DEFAULT_RATE_LIMITS } from '@memory-companion/server/http/rateLimits'
import type { GoogleIdentityProvider } from '@memory-companion/server/interfaces/identityProvider'
import type { MediaStore } from '@memory-companion/server/interfaces/mediaStore'
import { createHarness } from '../harness/createHarness'
import { backUpDatabase, restoreDatabase } from '../harness/databaseBackup'

/** Low enough for most histories to reach it. */
const FREE_MEMORY_LIMIT = 5
const NO_RATE_LIMIT = { maxRequests: 1_000_000, windowSeconds: 3600 }

export interface FuzzRequest {
  method: 'GET' | 'POST' | 'PUT'
  url: string
  headers?: Record<string, string>
  body?: string | Buffer
}

export interface FuzzResponse {
  status: number
  body: Buffer
}

export type Transport = (request: FuzzRequest) => Promise<FuzzResponse>
export type FuzzServer = Awaited<ReturnType<typeof startFuzzServer>>

/** Accepts every token as the same person's, which saves the SMTP round trip of a mailed code. */
const googleIdentity: GoogleIdentityProvider = {
  webClientId: 'fuzz',
  verifyIdentityToken: async (_identityToken, now) => ({
    subject: 'fuzz',
    email: 'fuzz@example.com',
    isEmailTrusted: true,
    nonce: null,
    expiresAt: now,
  }),
}

/** Starts the real API on PostgreSQL. Requests are injected, without a socket. */
export async function startFuzzServer() {
  const mediaFiles = new Map<string, Uint8Array>()
  const harness = await createHarness({
    googleIdentity,
    media: createMemoryMediaStore(mediaFiles),
    planLimits: { free: { ...DEFAULT_PLAN_LIMITS.free, maxMemories: FREE_MEMORY_LIMIT } },
    config: { rateLimits: { ...DEFAULT_RATE_LIMITS, signInAttemptsPerIp: NO_RATE_LIMIT } },
  })
  const { services } = harness
  await services.pool.query(`DO $$ BEGIN
    EXECUTE format('ALTER DATABASE %I SET synchronous_commit = off', current_database());
    SET synchronous_commit = off;
  END $$`)
  services.logger.level = 'error'
  const api = await createServer(services)

  const sendRequest: Transport = async (request) => {
    // Two writes never share a timestamp on a real server.
    harness.clock.advance(1)
    const response = await api.inject({ ...request, url: request.url.replace(harness.url, '') })
    return { status: response.statusCode, body: response.rawPayload }
  }

  /** Returns a function that restores the database and the photos. */
  async function createBackup() {
    const tables = await backUpDatabase(services.pool)
    const files = [...mediaFiles]
    return async () => {
      await restoreDatabase(services.pool, tables)
      await services.pool.query(
        'SELECT FROM graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))',
      )
      mediaFiles.clear()
      for (const [key, bytes] of files) mediaFiles.set(key, bytes)
    }
  }

  return {
    services,
    url: harness.url,
    clock: harness.clock,
    errorLogLines: harness.logLines,
    mediaFiles,
    sendRequest,
    createBackup,
    resetData: await createBackup(),
    findUser: () => services.db.selectFrom('users').select(['id', 'version']).executeTakeFirst(),
    close: () => api.close().finally(harness.close),
  }
}

function createMemoryMediaStore(files: Map<string, Uint8Array>): MediaStore {
  return {
    writeFile: async (key, bytes) => void files.set(key, bytes),
    readFile: async (key) => files.get(key) ?? null,
    hasFile: async (key) => files.has(key),
    async deleteDirectory(directoryKey) {
      for (const key of files.keys()) if (key.startsWith(`${directoryKey}/`)) files.delete(key)
    },
  }
}
