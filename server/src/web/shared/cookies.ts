import type { CookieOptions, Request } from 'express'
import type { Config } from '../../config.js'

export function usesHttps(config: Config): boolean {
  return config.publicBaseUrl.startsWith('https:')
}

export function getCookieOptions(
  config: Config,
  maxAgeMs: number,
  path = '/',
): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'lax',
    secure: usesHttps(config),
    maxAge: maxAgeMs,
    path,
  }
}

/** cookie-parser turns a value that starts with `j:` into an object, which this ignores. */
export function readCookie(request: Request, name: string): string | undefined {
  const value: unknown = request.cookies?.[name]
  return typeof value === 'string' ? value : undefined
}
