import { Router } from 'express'
import type { Context } from '../../context.js'

/** The app and the pages link here, so that the policy can move without a release. */
export function createPrivacyRouter({ config }: Context): Router {
  return Router().get('/privacy', (_request, response) =>
    response.redirect(config.privacyPolicyUrl),
  )
}
