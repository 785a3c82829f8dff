import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createApiSession } from '@memory-companion/dev/api/apiSession'
import { startMailCatcher } from '@memory-companion/dev/mail/mailCatcher'
import { createCleanupStack, type CleanupStack } from '@memory-companion/dev/startup/cleanupStack'
import { generateSecret } from '@memory-companion/dev/startup/loadSecret'
import { LOOPBACK_HOST } from '@memory-companion/dev/startup/ports'
import { loadSettings } from '@memory-companion/dev/startup/settings'
import type { Environment } from '@memory-companion/production/settings/parseSettingGroups'
import { createScratchDatabase } from '../../harness/scratchDatabase'
import { signIn } from '../../harness/signIn'
import { startModelServer } from '../../loopback/startModelServer'
import { startSentryServer } from '../../loopback/startSentryServer'
import { BUILD_DIRECTORY } from './buildProduction'
import { getTestCertificate } from './getTestCertificate'
import { reservePort } from './reservePort'
import { startServerProcess } from './startServerProcess'

export type Deployment = Awaited<ReturnType<typeof startDependencies>>

/**
 * Prepares what the production build needs: an empty database, a certificate, and loopback SMTP,
 * model and Sentry servers. It does not depend on Vitest. `buildDirectory` must hold a build.
 */
export async function createDeployment(buildDirectory = BUILD_DIRECTORY): Promise<Deployment> {
  const cleanups = createCleanupStack()
  try {
    return await startDependencies(buildDirectory, cleanups)
  } catch (error) {
    await cleanups.runCleanups()
    throw error
  }
}

async function startDependencies(
  buildDirectory: string,
  { addCleanup, runCleanups }: CleanupStack,
) {
  const directory = await mkdtemp(join(tmpdir(), 'memory-companion-'))
  addCleanup(() => rm(directory, { recursive: true, force: true }))
  const database = await createScratchDatabase(loadSettings().DATABASE_URL)
  addCleanup(database.drop)
  const certificate = await getTestCertificate()
  // Tests restart the API and the mail server on the same ports.
  const apiReservation = await reservePort()
  addCleanup(apiReservation.release)
  const mailReservation = await reservePort()
  addCleanup(mailReservation.release)
  const mail = await startMailCatcher(certificate, mailReservation.port)
  addCleanup(mail.close)
  const model = await startModelServer()
  addCleanup(model.close)
  const sentry = await startSentryServer()
  addCleanup(sentry.close)

  const url = `https://${LOOPBACK_HOST}:${apiReservation.port}`
  const environment = {
    ...getPostgresVariables(),
    ...model.environment,
    DATABASE_URL: database.url,
    PUBLIC_URL: url,
    HOST: LOOPBACK_HOST,
    PORT: String(apiReservation.port),
    MEDIA_DIR: join(directory, 'media'),
    TOKEN_SECRET: generateSecret(),
    MEDIA_SECRET: generateSecret(),
    TLS_CERT_FILE: join(directory, 'cert.pem'),
    TLS_KEY_FILE: join(directory, 'key.pem'),
    NODE_EXTRA_CA_CERTS: join(directory, 'cert.pem'),
    SMTP_URL: mail.smtpUrl,
    MAIL_FROM: 'Memory Companion <hello@example.com>',
    SENTRY_DSN: sentry.dsn,
    WEB_SENTRY_DSN: sentry.dsn,
  }
  await writeFile(environment.TLS_CERT_FILE, certificate.cert)
  await writeFile(environment.TLS_KEY_FILE, certificate.key)

  return {
    url,
    environment,
    mail,
    model,
    sentry,
    /** Starts a process at `url`. An additional API process needs `PORT: '0'`. */
    startProcess(overrides: Environment = {}) {
      const startup = startServerProcess(buildDirectory, directory, {
        ...environment,
        ...overrides,
      })
      addCleanup(async () => (await startup.catch(() => null))?.stop('SIGKILL'))
      return startup
    },
    signIn: async (email = 'noor@example.com') =>
      createApiSession(url, await signIn({ url, mail }, email)),
    /** Kills the processes, stops the servers and drops the database. */
    close: runCleanups,
  }
}

/** `pg` reads variables such as PGPASSWORD for the parts that DATABASE_URL omits. */
function getPostgresVariables() {
  return Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith('PG')))
}
