import type { CookieOptions, Request, RequestHandler } from 'express'
import type { Config } from '../../config.js'
import { DAY_MS } from '../../lib/dates.js'
import { LANGUAGES, type Language } from '../../lib/languages.js'
import { getCookieOptions, readCookie } from './cookies.js'
import { setQueryParameters } from './query-string.js'

const LANGUAGE_COOKIE = 'language'
const LANGUAGE_COOKIE_MAX_AGE_MS = 365 * DAY_MS

function findLanguage(code: unknown): Language | undefined {
  return LANGUAGES.find((language) => language === code)
}

/** The footer's choice, then the browser's preference, then English. */
export function getLanguage(request: Request): Language {
  return (
    findLanguage(readCookie(request, LANGUAGE_COOKIE)) ??
    findLanguage(request.acceptsLanguages(...LANGUAGES)) ??
    'en'
  )
}

/** Stores `?lang=` in a cookie and drops it from the URL, so that shared links carry no language. */
export function createLanguageSwitchHandler(config: Config): RequestHandler {
  const cookieOptions: CookieOptions = getCookieOptions(
    config,
    LANGUAGE_COOKIE_MAX_AGE_MS,
  )
  return (request, response, next) => {
    const language =
      request.method === 'GET' && findLanguage(request.query.lang)
    if (!language) return next()
    response.cookie(LANGUAGE_COOKIE, language, cookieOptions)
    response.redirect(
      303,
      setQueryParameters(request.originalUrl, { lang: undefined }),
    )
  }
}
