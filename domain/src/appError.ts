import { z } from 'zod'

/** Every error code of the API, with its HTTP status. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  invalid_cursor: 400,
  invalid_sign_in_code: 400,
  invalid_identity_token: 400,
  invalid_receipt: 400,
  invalid_notification: 400,
  unauthorized: 401,
  account_deleted: 401,
  invalid_media_link: 403,
  memory_limit_reached: 403,
  not_found: 404,
  upload_incomplete: 409,
  purchase_already_claimed: 409,
  memory_deleted: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  invalid_image: 422,
  too_many_tags: 422,
  photo_or_text_required: 422,
  due_time_in_past: 422,
  identity_email_missing: 422,
  subscription_inactive: 422,
  question_limit_reached: 429,
  sign_in_codes_locked: 429,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  identity_provider_unavailable: 503,
  store_unavailable: 503,
  service_unavailable: 503,
} as const

export type ApiErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE

/** Codes that only the device raises. */
type DeviceErrorCode =
  'network_unavailable' | 'storage_full' | 'image_too_large' | 'camera_denied' | 'purchase_failed'

export type ErrorCode = ApiErrorCode | DeviceErrorCode

/** An expected failure. `message` is technical and never contains user content. */
export class AppError extends Error {
  readonly code: ErrorCode

  constructor(code: ErrorCode, message: string = code, options?: ErrorOptions) {
    super(message, options)
    this.name = 'AppError'
    this.code = code
  }
}

/** The body of every 4xx and 5xx response. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() })
