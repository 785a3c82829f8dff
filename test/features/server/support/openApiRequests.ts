import type { Harness } from '../../../harness/createHarness'

type OpenApiPaths = Record<string, Record<string, { security?: unknown[] }>>

export async function fetchOpenApiPaths(harness: Harness) {
  const response = await fetch(`${harness.url}/openapi.json`)
  const { paths } = (await response.json()) as { paths: OpenApiPaths }
  return paths
}

export async function listRoutes(harness: Harness) {
  return Object.entries(await fetchOpenApiPaths(harness)).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security }]) => ({
      method: method.toUpperCase(),
      path,
      requiresToken: security !== undefined,
    })),
  )
}
