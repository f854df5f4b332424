import type { Context } from '../../context.js'
import type { AuditEntry } from '../../db/schema/audit-log.js'
import { runTransaction } from '../../db/transaction.js'
import { AppError } from '../../lib/errors.js'
import { recordAuditEntry } from './audit-log.js'

export type OperatorAction = Exclude<AuditEntry['action'], 'id_image_viewed'>

export interface QueueRow {
  id: string
  businessId: string
}

/** Applies an action. `note` is the reason, reference or M-Pesa code that the operator typed. */
export type ActionHandlers = Partial<
  Record<OperatorAction, (note: string) => void>
>

/** Records that need the operator, and what may be done with each in its current state. */
export interface WorkQueue<Row extends QueueRow> {
  listRows: (context: Context) => Row[]
  getActions: (context: Context, row: Row) => ActionHandlers
}

interface ActionRequest {
  operatorEmail: string
  action: OperatorAction
  note: string
}

/** The change and its audit entry commit together. `row` must have been read in the same tick. */
export function performAction<Row extends QueueRow>(
  context: Context,
  { getActions }: Pick<WorkQueue<Row>, 'getActions'>,
  row: Row,
  request: ActionRequest,
): void {
  runTransaction(context, () => {
    const applyAction = getActions(context, row)[request.action]
    if (!applyAction) {
      throw new AppError(
        'action_unavailable',
        `Action ${request.action} does not apply to ${row.id} in its current state`,
      )
    }
    applyAction(request.note)
    recordAuditEntry(context, {
      ...request,
      businessId: row.businessId,
      targetId: row.id,
    })
  })
}
