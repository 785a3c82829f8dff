interface RateLimit {
  maxRequests: number
  windowSeconds: number
  /**
   * How many requests a process takes from the shared count in one write. Default: 1. What it does
   * not use is lost to the other processes until the window ends.
   */
  reservationSize?: number
}

export const DEFAULT_RATE_LIMITS = {
  requestsPerUser: { maxRequests: 3000, windowSeconds: 60, reservationSize: 20 },
  uploadsPerUser: { maxRequests: 1200, windowSeconds: 60 },
  exportsPerUser: { maxRequests: 10, windowSeconds: 3600 },
  importsPerUser: { maxRequests: 30, windowSeconds: 3600 },
  signInMailsPerIp: { maxRequests: 100, windowSeconds: 3600 },
  signInAttemptsPerIp: { maxRequests: 300, windowSeconds: 3600 },
  tokenRequestsPerIp: { maxRequests: 600, windowSeconds: 60 },
  receiptsPerUser: { maxRequests: 120, windowSeconds: 3600 },
  storeNotificationsPerIp: { maxRequests: 600, windowSeconds: 60 },
} satisfies Record<string, RateLimit>

export type RateLimits = Record<keyof typeof DEFAULT_RATE_LIMITS, RateLimit>
