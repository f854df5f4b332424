import { and, eq, ne, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { members, type Business } from '../../db/schema/businesses.js'
import type { StaffRole } from '../../db/schema/invitations.js'
import { users } from '../../db/schema/users.js'
import { publishEvent } from '../../db/transaction.js'
import { getTranslator } from '../../i18n/index.js'
import { requireFound } from '../../lib/errors.js'
import { getUser } from '../auth/users.js'
import { notifyUser } from '../notifications/notify.js'

interface StaffMember {
  userId: string
  name: string
  phone: string
  role: StaffRole
  joinedAt: number
}

/** Every member but the owner, including those whom the plan has paused. */
export function listStaffMembers(
  context: Context,
  businessId: string,
): StaffMember[] {
  return context.db
    .select({
      userId: members.userId,
      // Staff join by an invitation to their phone, so these columns are narrower than their types.
      name: sql<string>`coalesce(${members.name}, ${users.phone})`,
      phone: sql<string>`${users.phone}`,
      role: sql<StaffRole>`${members.role}`,
      joinedAt: members.createdAt,
    })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(matchStaff(businessId))
    .orderBy(members.createdAt)
    .all()
}

/** Notifies the member, because the new role can close the screen that they have open. */
export function setStaffRole(
  context: Context,
  business: Business,
  userId: string,
  role: StaffRole,
): void {
  const condition = and(matchStaff(business.id), eq(members.userId, userId))
  const member = requireFound(
    context.db.select().from(members).where(condition).get(),
    `Staff member ${userId}`,
  )
  if (member.role === role) return

  context.db.update(members).set({ role }).where(condition).run()
  notifyUser(context, business, getUser(context, userId), {
    path: '/more',
    buildText: (language) => {
      const t = getTranslator(language, 'staff')
      return {
        title: t('roleChanged.title', { role: t(`roles.${role}`) }),
        body: t(`roleChanged.${role}`),
      }
    },
  })
  publishEvent(context, 'business:updated', { businessId: business.id })
}

export function removeStaffMember(
  context: Context,
  businessId: string,
  userId: string,
): void {
  const member = context.db
    .delete(members)
    .where(and(matchStaff(businessId), eq(members.userId, userId)))
    .returning()
    .get()
  requireFound(member, `Staff member ${userId}`)
  publishEvent(context, 'access:changed', { userId })
}

function matchStaff(businessId: string): SQL | undefined {
  return and(eq(members.businessId, businessId), ne(members.role, 'owner'))
}
