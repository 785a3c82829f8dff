/** `undetermined`: a request shows the system's prompt. `denied`: only its settings can grant it. */
export type PermissionState = 'granted' | 'denied' | 'undetermined'

export interface Permission {
  getState(): Promise<PermissionState | 'notRequired'>
  /** Resolves when the user has answered the system's prompt. */
  requestAccess(): Promise<unknown>
}

export function mapPermissionResponse(response: {
  granted: boolean
  canAskAgain: boolean
}): PermissionState {
  if (response.granted) return 'granted'
  return response.canAskAgain ? 'undetermined' : 'denied'
}
