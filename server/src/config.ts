export interface Config {
  /** The origin of every link, image URL and QR code, without a trailing slash. */
  publicBaseUrl: string
  /** Keys the hashes of one-time codes, and signs cookies. */
  secretKey: string
  /** Lowercase addresses that may sign in to the operator console. */
  operatorEmails: string[]
  /** Where `/privacy` redirects. The deploying company writes and hosts the policy. */
  privacyPolicyUrl: string
  /** The number of reverse proxies in front of the server. */
  trustProxy: number
  /** Scales every rate limit. 1 in production; benchmarks raise it. */
  rateLimitMultiplier: number
}
