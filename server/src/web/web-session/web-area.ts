import type { Config } from '../../config.js'
import type { Language } from '../../lib/languages.js'
import type { SessionAudience } from '../../modules/auth/sessions.js'

/** Pages under `/<audience>` that need a signed-in user. */
export interface WebArea {
  audience: Exclude<SessionAudience, 'app'>
  acceptsPhone: boolean
  getSignInText: (language: Language) => { title: string; message: string }
  /** Checked at sign-in and on every request. Without it, every user is allowed. */
  isEmailAllowed?: (config: Config, email: string | null) => boolean
}

export function getAreaPath({ audience }: WebArea, subpath = ''): string {
  return `/${audience}${subpath}`
}
