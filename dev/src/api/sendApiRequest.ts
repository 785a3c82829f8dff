export interface ApiRequest {
  method: string
  /** Includes the `/v1` prefix and any query string. */
  path: string
  body?: unknown
  accessToken?: string
}

export interface ApiResponse<Body = unknown> {
  status: number
  /** Parsed JSON, or undefined for any other content type. Not validated against `Body`. */
  body: Body
}

export async function sendApiRequest<Body = unknown>(
  apiUrl: string,
  { method, path, body, accessToken }: ApiRequest,
): Promise<ApiResponse<Body>> {
  const headers = new Headers()
  if (accessToken) headers.set('authorization', `Bearer ${accessToken}`)
  if (body !== undefined) headers.set('content-type', 'application/json')

  const response = await fetch(`${apiUrl}${path}`, { method, headers, body: JSON.stringify(body) })
  const text = await response.text()
  const isJson = response.headers.get('content-type')?.startsWith('application/json')
  return { status: response.status, body: (isJson && text ? JSON.parse(text) : undefined) as Body }
}

/** Throws unless the status is 200. */
export function getSuccessBody<Body>({ status, body }: ApiResponse<Body>): Body {
  if (status !== 200) {
    throw new Error(`Expected status 200, received ${status}: ${JSON.stringify(body)}`)
  }
  return body
}
