import { randomUUID } from 'node:crypto'
import { and, eq, gt, lte } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { members, type Business } from '../../db/schema/businesses.js'
import { invitations, type Invitation } from '../../db/schema/invitations.js'
import type { User } from '../../db/schema/users.js'
import { publishEvent, runTransaction } from '../../db/transaction.js'
import { getTranslator } from '../../i18n/index.js'
import { DAY_MS } from '../../lib/dates.js'
import { createFieldError, requireFound } from '../../lib/errors.js'
import { formatPhone, requirePhone } from '../../lib/phone.js'
import { findUser, getUser } from '../auth/users.js'
import { getBusiness } from '../businesses/businesses.js'
import { findActiveMembership } from '../members/members.js'
import { alertOwner } from '../notifications/notify.js'
import { queueSms } from '../outbox/messages.js'
import { assertFeature } from '../plans/plans.js'
import { consumeRateLimit, type RateLimit } from '../rate-limits/rate-limits.js'

const INVITATION_LIFETIME_DAYS = 7

const BUSINESS_LIMIT: RateLimit = {
  name: 'invitations_per_business',
  maxCount: 20,
  windowMs: DAY_MS,
}
const PHONE_LIMIT: RateLimit = {
  name: 'invitations_per_phone',
  maxCount: 5,
  windowMs: DAY_MS,
}

/** Inviting the same phone again replaces its invitation and texts it again. */
export function inviteStaffMember(
  context: Context,
  business: Business,
  {
    name,
    role,
    phone: typedPhone,
  }: Pick<Invitation, 'name' | 'phone' | 'role'>,
): Invitation {
  assertFeature(business, 'staff')
  const phone = requirePhone(typedPhone, business.country, 'phone')
  const invitee = findUser(context, { channel: 'phone', value: phone })
  if (invitee && findActiveMembership(context, invitee.id, business.id)) {
    throw createFieldError({ phone: 'already_member' })
  }
  consumeRateLimit(context, BUSINESS_LIMIT, business.id)
  consumeRateLimit(context, PHONE_LIMIT, phone)

  const { language } = invitee ?? getUser(context, business.ownerId)
  const t = getTranslator(language, 'staff')
  queueSms(context, {
    to: phone,
    text: t('invitation', {
      business: business.name,
      dayCount: INVITATION_LIFETIME_DAYS,
    }),
  })

  const values = {
    name,
    role,
    expiresAt: context.clock.now() + INVITATION_LIFETIME_DAYS * DAY_MS,
  }
  return context.db
    .insert(invitations)
    .values({ id: randomUUID(), businessId: business.id, phone, ...values })
    .onConflictDoUpdate({
      target: [invitations.businessId, invitations.phone],
      set: values,
    })
    .returning()
    .get()
}

export function listInvitations(
  context: Context,
  businessId: string,
): Invitation[] {
  return context.db
    .select()
    .from(invitations)
    .where(
      and(
        eq(invitations.businessId, businessId),
        gt(invitations.expiresAt, context.clock.now()),
      ),
    )
    .orderBy(invitations.expiresAt)
    .all()
}

export function cancelInvitation(
  context: Context,
  businessId: string,
  invitationId: string,
): void {
  const invitation = context.db
    .delete(invitations)
    .where(
      and(
        eq(invitations.businessId, businessId),
        eq(invitations.id, invitationId),
      ),
    )
    .returning()
    .get()
  requireFound(invitation, `Invitation ${invitationId}`)
}

/** Makes `user` a member of every business with an unexpired invitation for their phone. */
export function acceptInvitations(context: Context, user: User): void {
  if (!user.phone) return
  const now = context.clock.now()
  const pendingInvitations = context.db
    .select()
    .from(invitations)
    .where(
      and(eq(invitations.phone, user.phone), gt(invitations.expiresAt, now)),
    )
    .all()
  if (pendingInvitations.length === 0) return

  runTransaction(context, () => {
    for (const invitation of pendingInvitations) {
      const { id, businessId, name, role } = invitation
      context.db.delete(invitations).where(eq(invitations.id, id)).run()
      context.db
        .insert(members)
        .values({ businessId, userId: user.id, name, role, createdAt: now })
        .run()
      notifyOwnerOfNewMember(context, invitation)
    }
  })
}

export function deleteExpiredInvitations(context: Context): void {
  context.db
    .delete(invitations)
    .where(lte(invitations.expiresAt, context.clock.now()))
    .run()
}

function notifyOwnerOfNewMember(
  context: Context,
  { businessId, name, phone, role }: Invitation,
): void {
  alertOwner(context, getBusiness(context, businessId), {
    path: '/staff',
    buildText: (language) => {
      const t = getTranslator(language, 'staff')
      return {
        title: t('joined.title', { name }),
        body: t('joined.body', {
          phone: formatPhone(phone),
          role: t(`roles.${role}`),
        }),
      }
    },
  })
  publishEvent(context, 'business:updated', { businessId })
}
