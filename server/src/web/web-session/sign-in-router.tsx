import { Router, type Request } from 'express'
import { z } from 'zod'
import type { Context } from '../../context.js'
import { HOUR_MS } from '../../lib/dates.js'
import { AppError } from '../../lib/errors.js'
import { toAppError } from '../../lib/http-errors.js'
import { emailSchema, parseInput } from '../../lib/validation.js'
import { signIn } from '../../modules/accounts/sign-in.js'
import { parseIdentifier } from '../../modules/auth/identifiers.js'
import {
  sendOneTimeCode,
  verifyOneTimeCode,
} from '../../modules/auth/one-time-codes.js'
import {
  deleteSession,
  SESSION_LIFETIMES_MS,
} from '../../modules/auth/sessions.js'
import { ProviderError } from '../../providers/provider-error.js'
import { getCookieOptions, readCookie } from '../shared/cookies.js'
import { EMPTY_FORM, handleForm } from '../shared/form-state.js'
import { getLanguage } from '../shared/language.js'
import { sendPage } from '../shared/send-page.js'
import { CodePage, SignInPage } from './sign-in-pages.js'
import { getAreaPath, type WebArea } from './web-area.js'

export const SESSION_COOKIE = 'session'

/** Carries the address to the code page, so that it stays out of URLs and logs. */
const IDENTIFIER_COOKIE = 'sign_in_identifier'

const codeFormSchema = z.object({ code: z.string().trim().min(1).max(20) })

export function createSignInRouter(context: Context, area: WebArea): Router {
  const router = Router()
  const areaPath = getAreaPath(area)
  const signInPath = getAreaPath(area, '/sign-in')
  const identifierCookieOptions = getCookieOptions(
    context.config,
    HOUR_MS,
    signInPath,
  )
  const sessionCookieOptions = getCookieOptions(
    context.config,
    SESSION_LIFETIMES_MS[area.audience],
    areaPath,
  )

  router.get('/sign-in', (_request, response) =>
    sendPage(context, response, <SignInPage area={area} form={EMPTY_FORM} />),
  )

  router.post('/sign-in', (request, response) =>
    handleForm(context, request, response, {
      submit: async () => {
        const identifier = await sendSignInCode(context, area, request)
        response.cookie(IDENTIFIER_COOKIE, identifier, identifierCookieOptions)
        return `${signInPath}/code`
      },
      renderRefusal: (form) => <SignInPage area={area} form={form} />,
    }),
  )

  router.all('/sign-in/code', (request, response) => {
    const identifier = readCookie(request, IDENTIFIER_COOKIE)
    if (!identifier) return response.redirect(303, signInPath)
    const page = { area, identifier }
    if (request.method !== 'POST') {
      return sendPage(
        context,
        response,
        <CodePage {...page} form={EMPTY_FORM} />,
      )
    }
    return handleForm(context, request, response, {
      submit: () => {
        const token = startSession(context, area, request, identifier)
        response.clearCookie(IDENTIFIER_COOKIE, identifierCookieOptions)
        response.cookie(SESSION_COOKIE, token, sessionCookieOptions)
        return areaPath
      },
      renderRefusal: (form) => <CodePage {...page} form={form} />,
    })
  })

  router.post('/sign-out', (request, response) => {
    deleteSession(context, readCookie(request, SESSION_COOKIE) ?? '')
    response.clearCookie(SESSION_COOKIE, sessionCookieOptions)
    response.redirect(303, signInPath)
  })
  return router
}

/** Every address gets a code, allowed or not, so that responses and their timing reveal no list. */
async function sendSignInCode(
  context: Context,
  area: WebArea,
  request: Request,
): Promise<string> {
  const form = parseInput(
    z.object({
      identifier: area.acceptsPhone ? z.string().max(300) : emailSchema,
    }),
    request.body ?? {},
  )
  const identifier = parseIdentifier(form.identifier)
  try {
    await sendOneTimeCode(context, identifier, 'sign_in', getLanguage(request))
  } catch (error) {
    throw error instanceof ProviderError ? toAppError(error) : error
  }
  return identifier.value
}

function startSession(
  context: Context,
  { audience, isEmailAllowed }: WebArea,
  request: Request,
  identifierText: string,
): string {
  const { code } = parseInput(codeFormSchema, request.body ?? {})
  const identifier = parseIdentifier(identifierText)
  if (isEmailAllowed && !isEmailAllowed(context.config, identifier.value)) {
    // Only someone who can read the address's mail learns that it is not allowed.
    verifyOneTimeCode(context, identifier, 'sign_in', code)
    throw new AppError('forbidden', `This address may not open /${audience}`)
  }
  const language = getLanguage(request)
  return signIn(context, { identifier, code, audience, language }).token
}
