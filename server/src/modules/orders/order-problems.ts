import { and, lte, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { runBatchTransaction } from '../../db/batches.js'
import {
  orders,
  type Order,
  type OrderProblem,
} from '../../db/schema/orders.js'
import { UNPAID_TIMEOUT_MS } from './order-state.js'
import { getOrderById, updateOrder } from './order-store.js'

/** A run blocks every request, so a backlog is spread over several. */
const MAX_FLAGGED_PER_RUN = 100

export function addOrderProblem(
  context: Context,
  orderId: string,
  problem: OrderProblem,
): Order {
  const { problems } = getOrderById(context, orderId)
  return updateOrder(context, orderId, {
    problems: [...new Set([...problems, problem])],
  })
}

export function clearOrderProblems(
  context: Context,
  orderId: string,
  clearedProblems: OrderProblem[],
): Order {
  const order = getOrderById(context, orderId)
  const problems = order.problems.filter(
    (problem) => !clearedProblems.includes(problem),
  )
  return problems.length === order.problems.length
    ? order
    : updateOrder(context, orderId, { problems })
}

/** Moves orders that have been unpaid for UNPAID_TIMEOUT_MS into Needs action. */
export function flagUnpaidOrders(context: Context): void {
  const dueOrders = context.db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        // Literal, so that SQLite can match the partial index.
        sql`status = 'pending_payment' and action_reason is null`,
        lte(orders.createdAt, context.clock.now() - UNPAID_TIMEOUT_MS),
      ),
    )
    .orderBy(orders.createdAt)
    .limit(MAX_FLAGGED_PER_RUN)
    .all()
  runBatchTransaction(context, dueOrders, ({ id }) =>
    updateOrder(context, id, {}),
  )
}
