/** Expo puts a content hash in the name of every file below these directories. */
export const HASHED_PATH_PATTERN = /^\/(_expo\/static|assets)\//
/** The server answers these paths itself, so they are never routes of the app. */
export const API_PATH_PATTERN = /^\/(v1|health|openapi\.json|\.well-known)([/?]|$)/
