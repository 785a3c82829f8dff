import { randomUUID } from 'node:crypto'
import { pullResponseSchema, pushResponseSchema } from '@memory-companion/domain/sync'
import { expect } from 'vitest'
import type { TestUser } from '../../../harness/createTestUser'

const CREATED_AT = '2027-01-05T09:10:00.000Z'

export function buildCapture(fields: object = {}) {
  return {
    id: randomUUID(),
    createdAt: CREATED_AT,
    text: 'Garage remote in blue drawer',
    ...fields,
  }
}

export function buildMutation(type: unknown, args: unknown) {
  return { id: randomUUID(), type, args }
}

export function buildCreateMutations(count: number, fields: object = {}) {
  return Array.from({ length: count }, () => buildMutation('memory.create', buildCapture(fields)))
}

export async function pushBatch(user: TestUser, mutations: unknown[]) {
  const { body } = await user.request('POST', '/v1/sync/push', { mutations })
  return pushResponseSchema.parse(body).results
}

export async function pullPage(user: TestUser, cursor = '', waitSeconds = 0) {
  const { body } = await user.request('GET', `/v1/sync/pull?cursor=${cursor}&wait=${waitSeconds}`)
  return pullResponseSchema.parse(body)
}

export async function saveCollection(user: TestUser, name = 'Garage'): Promise<string> {
  const args = { id: randomUUID(), name, createdAt: CREATED_AT }
  expect((await user.pushMutation('collection.create', args)).error).toBeUndefined()
  return args.id
}

export async function pullMemory(user: TestUser, id: string) {
  const { memories } = await pullPage(user)
  const memory = memories.find((candidate) => candidate.id === id)
  if (!memory) throw new Error(`The first page of pull has no memory ${id}`)
  return memory
}
