import type { Request, RequestHandler, Response } from 'express'
import type { VNode } from 'preact'
import type { Context } from '../../context.js'
import { getTranslator } from '../../i18n/index.js'
import { requireFound } from '../../lib/errors.js'
import { getBusiness } from '../../modules/businesses/businesses.js'
import { listAuditEntries } from '../../modules/operator/audit-log.js'
import {
  performAction,
  type OperatorAction,
  type QueueRow,
  type WorkQueue,
} from '../../modules/operator/work-queue.js'
import { EMPTY_FORM, handleForm, type FormState } from '../shared/form-state.js'
import { getLanguage } from '../shared/language.js'
import { sendPage } from '../shared/send-page.js'
import { getSessionUser } from '../web-session/session-router.js'
import { actionSchema, parseActionForm } from './action-form.js'
import { loadNavigation, type Section } from './console-layout.js'
import type { ListedRecord } from './list-pages.js'
import { RecordPage } from './record-page.js'
import type { RecordView, ViewScope } from './record-view.js'

export type DescribeRow<Row> = (scope: ViewScope, row: Row) => RecordView

interface RecordSource<Row extends QueueRow> {
  section: Section
  findRow: (id: string) => Row | undefined
  getActions: WorkQueue<Row>['getActions']
  describeRow: DescribeRow<Row>
}

export function getOperatorEmail(response: Response): string {
  return requireFound(getSessionUser(response).email, "The operator's email")
}

export function toListedRecord<Row extends QueueRow>(
  context: Context,
  request: Request,
  row: Row,
  describeRow: DescribeRow<Row>,
): ListedRecord {
  const business = getBusiness(context, row.businessId)
  const language = getLanguage(request)
  const t = getTranslator(language, 'operator')
  return {
    id: row.id,
    business,
    view: describeRow({ context, business, language, t }, row),
  }
}

/** Shows the record `:id` on GET, and applies one of its actions on POST. */
export function createRecordHandler<Row extends QueueRow>(
  context: Context,
  source: RecordSource<Row>,
): RequestHandler {
  const listPath = `/operator/${source.section}`

  function renderRecord(request: Request, row: Row, form: FormState): VNode {
    const { id, businessId } = row
    return (
      <RecordPage
        {...toListedRecord(context, request, row, source.describeRow)}
        navigation={loadNavigation(context, source.section)}
        actions={
          Object.keys(source.getActions(context, row)) as OperatorAction[]
        }
        history={
          listAuditEntries(context, {
            businessId,
            targetId: id === businessId ? undefined : id,
          }).items
        }
        outcome={actionSchema.safeParse(request.query.outcome).data}
        form={form}
      />
    )
  }

  return (request, response) => {
    const row = source.findRow(String(request.params.id))
    if (!row) return response.redirect(303, `${listPath}?outcome=gone`)
    if (request.method !== 'POST')
      return sendPage(context, response, renderRecord(request, row, EMPTY_FORM))
    return handleForm(context, request, response, {
      submit: () => {
        const form = parseActionForm(request.body)
        performAction(context, source, row, {
          ...form,
          operatorEmail: getOperatorEmail(response),
        })
        // An entered code settles its payment moments later, which would remove the page.
        const staysOnPage =
          source.findRow(row.id) && form.action !== 'payment_code_entered'
        const path = staysOnPage ? `${listPath}/${row.id}` : listPath
        return `${path}?outcome=${form.action}`
      },
      renderRefusal: (form) => renderRecord(request, row, form),
    })
  }
}
