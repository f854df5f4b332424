import { and, eq, isNull, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import {
  businesses,
  members,
  type Business,
  type Role,
} from '../../db/schema/businesses.js'
import { users, type User } from '../../db/schema/users.js'
import { hasFeature } from '../plans/plans.js'

export interface Membership {
  business: Business
  role: Role
}

export function addMember(
  context: Context,
  businessId: string,
  userId: string,
  role: Role,
): void {
  context.db
    .insert(members)
    .values({ businessId, userId, role, createdAt: context.clock.now() })
    .run()
}

/** Staff are paused while the plan lacks the staff feature. */
function isActiveRole(business: Business, role: Role): boolean {
  return role === 'owner' || hasFeature(business, 'staff')
}

const getMembershipQuery = definePreparedQuery((db) =>
  db
    .select({ business: businesses, role: members.role })
    .from(members)
    .innerJoin(businesses, eq(businesses.id, members.businessId))
    .where(
      and(
        eq(members.userId, sql.placeholder('userId')),
        eq(members.businessId, sql.placeholder('businessId')),
        isNull(businesses.deletedAt),
      ),
    )
    .prepare(),
)

export function findActiveMembership(
  context: Context,
  userId: string,
  businessId: string,
): Membership | undefined {
  const membership = getMembershipQuery(context).get({ userId, businessId })
  return membership && isActiveRole(membership.business, membership.role)
    ? membership
    : undefined
}

function listMemberships(context: Context, userId: string): Membership[] {
  return context.db
    .select({ business: businesses, role: members.role })
    .from(members)
    .innerJoin(businesses, eq(businesses.id, members.businessId))
    .where(and(eq(members.userId, userId), isNull(businesses.deletedAt)))
    .orderBy(members.createdAt, sql`${members}.rowid`)
    .all()
}

export function listActiveMemberships(
  context: Context,
  userId: string,
): Membership[] {
  return listMemberships(context, userId).filter(({ business, role }) =>
    isActiveRole(business, role),
  )
}

export function listPausedMemberships(
  context: Context,
  userId: string,
): Membership[] {
  return listMemberships(context, userId).filter(
    ({ business, role }) => !isActiveRole(business, role),
  )
}

const getMembersQuery = definePreparedQuery((db) =>
  db
    .select({ user: users, role: members.role })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(eq(members.businessId, sql.placeholder('businessId')))
    .prepare(),
)

export function listActiveMembers(
  context: Context,
  business: Business,
): { user: User; role: Role }[] {
  return getMembersQuery(context)
    .all({ businessId: business.id })
    .filter(({ role }) => isActiveRole(business, role))
}
