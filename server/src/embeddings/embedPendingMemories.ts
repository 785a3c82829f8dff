import { addMilliseconds } from 'date-fns/addMilliseconds'
import { sql } from 'kysely'
import { getRetryAfterMs } from '../ai/getRetryAfterMs'
import { isProviderRateLimitError } from '../interfaces/aiProviderError'
import type { EmbeddingProvider } from '../interfaces/embeddingProvider'
import { describeError } from '../logging/describeError'
import type { Services } from '../services'
import { createEmbeddings, type Embedding } from './createEmbeddings'
import { completeBatch, readBatch, type EmbeddingBatch } from './embeddingBatch'
import { acquireLease, releaseLease } from './embeddingLease'
import { REFERENCE_SENTENCES } from './referenceSentences'

export const EMBEDDING_RETRY_DELAY_MS = 30_000
export const MAX_EMBEDDING_ATTEMPT_COUNT = 3
/** No batch starts after this time, because a worker that stops waits for the running sweep. */
const MAX_SWEEP_DURATION_MS = 5000
const MAX_USERS_PER_ROUND = 100

type SweepServices = Pick<Services, 'db' | 'clock' | 'config' | 'logger' | 'ai' | 'embeddings'>

/** Embeds new and changed memories, round-robin with one batch for each account. */
export async function embedPendingMemories(services: SweepServices): Promise<void> {
  const { embeddings: provider, clock } = services
  if (!provider) return

  const deadline = addMilliseconds(clock.now(), MAX_SWEEP_DURATION_MS)
  let userIds = await listPendingUserIds(services, provider.model)
  while (userIds.length > 0) {
    for (const userId of userIds) {
      const { isEndpointDown } = await embedNextBatch(services, provider, userId)
      if (isEndpointDown || clock.now() >= deadline) return
    }
    userIds = await listPendingUserIds(services, provider.model)
  }
}

/** Reads no memory. The consent condition is a prefilter: each batch checks `canUseAi`. */
async function listPendingUserIds(
  { db, clock, ai }: SweepServices,
  model: string,
): Promise<string[]> {
  const grant = JSON.stringify({ providerName: ai.externalName?.trim(), isGranted: true })
  const { rows } = await sql<{ id: string }>`
    select id from users left join embedding_progress on user_id = id
    where deletion_requested_at is null
      and (${ai.externalName === null} or ai_consent @> ${grant})
      and (model is distinct from ${model} or completed_version < version)
      and (due_at is null or due_at <= ${clock.now().toISOString()})
    order by due_at nulls first
    limit ${MAX_USERS_PER_ROUND}`.execute(db)
  return rows.map(({ id }) => id)
}

async function embedNextBatch(
  services: SweepServices,
  provider: EmbeddingProvider,
  userId: string,
): Promise<{ isEndpointDown: boolean }> {
  const { db, clock, logger } = services
  const lease = await acquireLease(db, userId, provider.model, clock.now())
  const batch = lease && (await readBatch(services, lease))
  if (!batch) return { isEndpointDown: false }

  const texts = batch.inputs.map(({ text }) => text)
  let embeddings: Embedding[] = []
  try {
    if (texts.length > 0) embeddings = (await createEmbeddings(provider, clock, texts)).embeddings
  } catch (error) {
    const details = { userId, textCount: texts.length, error: describeError(error) }
    logger.warn(details, 'Embedding of memories failed')
    // A token rate limit can admit the short probe, which would blame the batch's inputs.
    const isEndpointDown =
      isProviderRateLimitError(error) || !(await probeEndpoint(services, provider))
    const retryDelayMs = Math.max(EMBEDDING_RETRY_DELAY_MS, getRetryAfterMs(error))
    const retryAt = addMilliseconds(clock.now(), retryDelayMs).toISOString()
    if (isEndpointDown) await releaseLease(db, batch.lease, { dueAt: retryAt })
    else await isolateFailingInput(services, batch, retryAt)
    return { isEndpointDown }
  }
  await completeBatch(services, batch, embeddings)
  return { isEndpointDown: false }
}

/** Distinguishes an outage from a bad input, for which servers use no common status code. */
function probeEndpoint({ clock }: SweepServices, provider: EmbeddingProvider): Promise<boolean> {
  return createEmbeddings(provider, clock, REFERENCE_SENTENCES.slice(0, 1)).then(
    () => true,
    () => false,
  )
}

/** Halves a failed batch. A single text is retried and then skipped, so that it blocks no other. */
async function isolateFailingInput(
  services: SweepServices,
  batch: EmbeddingBatch,
  retryAt: string,
): Promise<void> {
  const { db, clock, logger } = services
  const { lease, inputs } = batch
  const attemptCount = lease.attemptCount + 1
  if (inputs.length > 1) {
    const batchSize = Math.floor(inputs.length / 2)
    await releaseLease(db, lease, { batchSize, dueAt: clock.now().toISOString() })
  } else if (attemptCount < MAX_EMBEDDING_ATTEMPT_COUNT) {
    await releaseLease(db, lease, { attemptCount, dueAt: retryAt })
  } else {
    logger.warn({ memoryId: inputs[0]?.memoryId, attemptCount }, 'Embedding of a memory skipped')
    await completeBatch(services, batch, [])
  }
}
