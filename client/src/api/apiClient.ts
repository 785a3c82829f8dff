import type { SessionManager } from '../session/sessionManager'
import { hasErrorCode } from './apiErrors'
import { sendJsonRequest, type ApiRequest, type HttpPlatform } from './sendJsonRequest'

export interface ApiClient {
  /**
   * Sends an authenticated request, and retries once with a refreshed token after a 401.
   * Throws as `sendJsonRequest` does, and `unauthorized` while the account has no session.
   */
  sendRequest<ResponseBody>(request: ApiRequest<ResponseBody>): Promise<ResponseBody>
}

/** Creates a client that only ever sends the tokens of `userId`. */
export function createApiClient(
  platform: HttpPlatform,
  sessionManager: Pick<SessionManager, 'getAccessToken' | 'refreshAccessToken'>,
  userId: string,
): ApiClient {
  async function sendRequest<ResponseBody>(
    request: ApiRequest<ResponseBody>,
  ): Promise<ResponseBody> {
    const accessToken = sessionManager.getAccessToken(userId)
    try {
      return await sendJsonRequest(platform, request, accessToken)
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized', 'account_deleted')) throw error
    }
    const refreshedToken = await sessionManager.refreshAccessToken(userId, accessToken)
    return sendJsonRequest(platform, request, refreshedToken)
  }

  return { sendRequest }
}
