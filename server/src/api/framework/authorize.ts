import type { Request } from 'express'
import type { Context } from '../../context.js'
import { AppError } from '../../lib/errors.js'
import { findSessionUser } from '../../modules/auth/sessions.js'
import { findActiveMembership } from '../../modules/members/members.js'
import { assertPermission } from '../../modules/members/permissions.js'
import type { BusinessScope, Route, UserScope } from './route.js'

/** Returns null for a public route. */
export function authorizeRequest(
  context: Context,
  route: Route,
  request: Request,
): UserScope | BusinessScope | null {
  if (route.access === 'public') return null

  const sessionToken =
    request.headers.authorization?.replace(/^Bearer /i, '') ?? ''
  const user = findSessionUser(context, sessionToken, 'app')
  if (!user)
    throw new AppError(
      'unauthenticated',
      'The bearer token is missing, unknown or expired',
    )
  if (route.access === 'user') return { user, sessionToken }

  const membership = findActiveMembership(
    context,
    user.id,
    String(request.params.businessId),
  )
  if (!membership)
    throw new AppError(
      'access_revoked',
      'The user is not an active member of this business',
    )
  assertPermission(membership.role, route.access)
  return {
    user,
    sessionToken,
    ...membership,
    actor: { type: 'member', userId: user.id },
  }
}
