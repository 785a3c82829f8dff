import { featuresSchema, NO_FEATURES, type Features } from '@memory-companion/domain/features'
import { sendJsonRequest } from './api/sendJsonRequest'
import type { Platform } from './platform'
import { createJsonSecret } from './session/jsonSecret'

// The secret store is the only storage that exists before sign-in.
const STORAGE_KEY = 'features'

/** Requests the server's features, and caches them for offline use. */
export async function fetchFeatures(platform: Platform, signal?: AbortSignal): Promise<Features> {
  const features = await sendJsonRequest(platform, {
    method: 'GET',
    path: '/v1/features',
    responseSchema: featuresSchema,
    signal,
  })
  await createJsonSecret(platform.secrets, STORAGE_KEY, featuresSchema).writeValue(features)
  return features
}

export async function readCachedFeatures({ secrets }: Platform): Promise<Features> {
  const features = await createJsonSecret(secrets, STORAGE_KEY, featuresSchema).readValue()
  return features ?? NO_FEATURES
}
