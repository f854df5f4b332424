import { eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { members, type Business } from '../../db/schema/businesses.js'
import { notifications } from '../../db/schema/messaging.js'
import { idempotencyKeys, users, type User } from '../../db/schema/users.js'
import { runTransaction } from '../../db/transaction.js'
import { AppError } from '../../lib/errors.js'
import { deleteUserSessions } from '../auth/sessions.js'
import { getBalance } from '../ledger/ledger.js'
import { listActiveMemberships } from '../members/members.js'
import { closeBusiness } from './close-business.js'
import {
  listDeletionBlockers,
  type DeletionBlocker,
} from './deletion-blockers.js'

interface DeletionCheck {
  canDelete: boolean
  /** The businesses that the user owns, which close with the account. */
  businesses: (Business & { balance: number; blockers: DeletionBlocker[] })[]
}

export function checkAccountDeletion(
  context: Context,
  user: User,
): DeletionCheck {
  const businesses = listActiveMemberships(context, user.id)
    .filter(({ role }) => role === 'owner')
    .map(({ business }) => ({
      ...business,
      balance: getBalance(context, business.id),
      blockers: listDeletionBlockers(context, business),
    }))
  return {
    canDelete: businesses.every(({ blockers }) => blockers.length === 0),
    businesses,
  }
}

/** Orders and ledger entries refer to the user and business rows, so those stay, without contact details. */
export function deleteAccount(context: Context, user: User): void {
  runTransaction(context, () => {
    const { canDelete, businesses } = checkAccountDeletion(context, user)
    if (!canDelete) {
      const blockers = [
        ...new Set(businesses.flatMap((business) => business.blockers)),
      ]
      throw new AppError(
        'account_has_open_items',
        `User ${user.id} cannot be deleted: ${blockers.join(', ')}`,
        { blockers },
      )
    }
    for (const business of businesses) closeBusiness(context, business.id)

    const { db } = context
    db.delete(members).where(eq(members.userId, user.id)).run()
    db.delete(notifications).where(eq(notifications.userId, user.id)).run()
    db.delete(idempotencyKeys).where(eq(idempotencyKeys.userId, user.id)).run()
    db.update(users)
      .set({ phone: null, email: null, receivesOrderTexts: false })
      .where(eq(users.id, user.id))
      .run()
    deleteUserSessions(context, user.id)
  })
}
