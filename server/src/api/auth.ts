import { z } from 'zod'
import { LANGUAGES } from '../lib/languages.js'
import { signIn } from '../modules/accounts/sign-in.js'
import { parseIdentifier } from '../modules/auth/identifiers.js'
import { sendOneTimeCode } from '../modules/auth/one-time-codes.js'
import { deleteSession } from '../modules/auth/sessions.js'
import { updateUserPreferences } from '../modules/auth/users.js'
import { sentCodeSchema, toSentCodeResponse } from './code-response.js'
import { definePublicRoute, defineUserRoute } from './framework/route.js'

const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' })

const userSchema = z
  .object({
    id: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    language: languageSchema,
    receivesOrderTexts: z.boolean(),
  })
  .meta({ id: 'User' })

const codeRequestSchema = z.object({
  identifier: z
    .string()
    .max(300)
    .describe('A phone number or an email address, as typed'),
  language: languageSchema.optional(),
})

export const authRoutes = [
  definePublicRoute({
    operationId: 'sendSignInCode',
    summary: 'Send a 6-digit sign-in code by text or email',
    method: 'post',
    path: '/auth/code',
    body: codeRequestSchema,
    response: sentCodeSchema,
    prepare: async ({ context, body }) => {
      const identifier = parseIdentifier(body.identifier)
      await sendOneTimeCode(
        context,
        identifier,
        'sign_in',
        body.language ?? 'en',
      )
      return identifier
    },
    handle: ({ prepared }) => toSentCodeResponse(prepared),
  }),

  definePublicRoute({
    operationId: 'verifySignInCode',
    summary: 'Exchange a sign-in code for a session token',
    method: 'post',
    path: '/auth/verify',
    body: codeRequestSchema.extend({ code: z.string().max(20) }),
    response: z.object({ token: z.string(), user: userSchema }),
    handle: ({ context, body }) =>
      signIn(context, {
        identifier: parseIdentifier(body.identifier),
        code: body.code,
        audience: 'app',
        language: body.language ?? 'en',
      }),
  }),

  defineUserRoute({
    operationId: 'signOut',
    summary: 'End this session',
    method: 'post',
    path: '/auth/sign-out',
    handle: ({ context, sessionToken }) => deleteSession(context, sessionToken),
  }),

  defineUserRoute({
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in user',
    method: 'get',
    path: '/me',
    response: userSchema,
    handle: ({ user }) => user,
  }),

  defineUserRoute({
    operationId: 'updateCurrentUser',
    summary:
      'Set the language of notifications, or the text for each new order',
    method: 'patch',
    path: '/me',
    body: userSchema
      .pick({ language: true, receivesOrderTexts: true })
      .partial(),
    response: userSchema,
    handle: ({ context, user, body }) =>
      updateUserPreferences(context, user, body),
  }),
]
