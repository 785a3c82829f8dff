import { createMediaStore, mediaSettingsSchema } from '@memory-companion/production/services/media'
import { expect, test } from 'vitest'
import { testMediaStoreContract } from '../../adapters/mediaStoreContract'
import { getS3Settings } from './support/getS3Settings'

function openStore(overrides = {}) {
  return createMediaStore(mediaSettingsSchema.parse({ ...getS3Settings(), ...overrides }))
}

testMediaStoreContract(openStore)

test.for([{ S3_BUCKET: 'missing-bucket' }, { S3_SECRET_ACCESS_KEY: 'incorrect' }])(
  '%j stops start-up',
  async (overrides) => {
    await expect(openStore(overrides)).rejects.toThrow('Cannot access S3_BUCKET')
  },
)
