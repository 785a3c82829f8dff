import { AppStoreServerAPIClient, type Environment } from '@apple/app-store-server-library'

type LibraryResponse = Awaited<ReturnType<AppStoreServerAPIClient['makeFetchRequest']>>

export interface AppStoreCredentials {
  bundleId: string
  issuerId: string
  keyId: string
  /** The In-App Purchase key, as PEM. */
  privateKey: string
}

interface Endpoint {
  environment: Environment
  apiUrl: string
  timeoutMs: number
}

/** Adds a timeout and a configurable address to Apple's client. */
export class AppStoreApiClient extends AppStoreServerAPIClient {
  private readonly endpoint: Endpoint

  constructor({ privateKey, keyId, issuerId, bundleId }: AppStoreCredentials, endpoint: Endpoint) {
    super(privateKey, keyId, issuerId, bundleId, endpoint.environment)
    this.endpoint = endpoint
  }

  protected override async makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | undefined,
    headers: Record<string, string>,
  ): Promise<LibraryResponse> {
    const { apiUrl, timeoutMs } = this.endpoint
    const signal = AbortSignal.timeout(timeoutMs)
    const url = `${apiUrl}${path}?${query.toString()}`
    // The library declares node-fetch's response type, and reads only `ok`, `status` and `json()`.
    return (await fetch(url, { method, body, headers, signal })) as unknown as LibraryResponse
  }
}
