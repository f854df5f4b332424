import { Router, type Response } from 'express'
import type { Context } from '../../context.js'
import type { User } from '../../db/schema/users.js'
import { findSessionUser } from '../../modules/auth/sessions.js'
import { readCookie } from '../shared/cookies.js'
import { createOriginCheck } from './origin-check.js'
import { createSignInRouter, SESSION_COOKIE } from './sign-in-router.js'
import { getAreaPath, type WebArea } from './web-area.js'

const usersByResponse = new WeakMap<Response, User>()

/** Mounts `pages` at the area's path, behind code sign-in and CSRF protection. */
export function createSessionRouter(
  context: Context,
  area: WebArea,
  pages: Router,
): Router {
  const router = Router()
  router.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store')
    next()
  })
  router.use(createOriginCheck(context.config))
  router.use(createSignInRouter(context, area))
  router.use((request, response, next) => {
    const token = readCookie(request, SESSION_COOKIE)
    const user = token && findSessionUser(context, token, area.audience)
    if (!user || area.isEmailAllowed?.(context.config, user.email) === false) {
      return response.redirect(303, getAreaPath(area, '/sign-in'))
    }
    usersByResponse.set(response, user)
    next()
  })
  router.use(pages)
  return Router().use(getAreaPath(area), router)
}

export function getSessionUser(response: Response): User {
  const user = usersByResponse.get(response)
  if (!user)
    throw new Error('getSessionUser was called outside createSessionRouter')
  return user
}
