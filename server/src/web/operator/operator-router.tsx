import { Router } from 'express'
import { z } from 'zod'
import type { Context } from '../../context.js'
import { getBusiness } from '../../modules/businesses/businesses.js'
import { listAuditEntries } from '../../modules/operator/audit-log.js'
import { viewIdImage } from '../../modules/operator/id-images.js'
import { getShopActions, searchShops } from '../../modules/operator/shops.js'
import {
  findQueueRow,
  listQueueRows,
  type QueueRow,
  type WorkQueue,
} from '../../modules/operator/work-queue.js'
import {
  disputeQueue,
  idQueue,
  paymentQueue,
  payoutQueue,
  refundQueue,
} from '../../modules/operator/work-queues.js'
import { getFormValues } from '../shared/form-state.js'
import { sendPage } from '../shared/send-page.js'
import { createSessionRouter } from '../web-session/session-router.js'
import { actionSchema } from './action-form.js'
import { loadNavigation, type Section } from './console-layout.js'
import { AuditPage, QueuePage, ShopsPage } from './list-pages.js'
import { OPERATOR_AREA } from './operator-area.js'
import {
  createRecordHandler,
  getOperatorEmail,
  toListedRecord,
  type DescribeRow,
} from './record-handlers.js'
import {
  describeDispute,
  describeIdSubmission,
  describePayment,
  describePayout,
  describeRefund,
  describeShop,
} from './record-views.js'
import { createRestoreHandler } from './restore-page.js'

const outcomeSchema = z.union([actionSchema, z.literal('gone')])

export function createOperatorRouter(context: Context): Router {
  const pages = Router()

  function addQueue<Row extends QueueRow>(
    section: Section,
    queue: WorkQueue<Row>,
    describeRow: DescribeRow<Row>,
  ): void {
    pages.get(`/${section}`, (request, response) => {
      const { cursor, outcome } = getFormValues(request.query)
      const { items, nextCursor } = listQueueRows(context, queue, cursor)
      sendPage(
        context,
        response,
        <QueuePage
          navigation={loadNavigation(context, section)}
          records={items.map((row) =>
            toListedRecord(context, request, row, describeRow),
          )}
          outcome={outcomeSchema.safeParse(outcome).data}
          nextCursor={nextCursor}
        />,
      )
    })
    pages.all(
      `/${section}/:id`,
      createRecordHandler(context, {
        section,
        describeRow,
        getActions: queue.getActions,
        findRow: (id) => findQueueRow(context, queue, id),
      }),
    )
  }

  pages.get('/', (_request, response) =>
    response.redirect(303, '/operator/ids'),
  )
  addQueue('ids', idQueue, describeIdSubmission)
  addQueue('payments', paymentQueue, describePayment)
  addQueue('refunds', refundQueue, describeRefund)
  addQueue('disputes', disputeQueue, describeDispute)
  addQueue('payouts', payoutQueue, describePayout)

  for (const side of ['front', 'back'] as const) {
    pages.get(`/ids/:id/${side}.jpg`, async (request, response) => {
      const image = await viewIdImage(
        context,
        getOperatorEmail(response),
        request.params.id,
        side,
      )
      response.type('jpeg').send(image)
    })
  }

  pages.get('/shops', (request, response) => {
    const { search = '' } = getFormValues(request.query)
    const records = searchShops(context, search).map(({ id }) =>
      toListedRecord(context, request, { id, businessId: id }, describeShop),
    )
    sendPage(
      context,
      response,
      <ShopsPage
        navigation={loadNavigation(context, 'shops')}
        records={records}
        searchText={search}
      />,
    )
  })
  pages.all(
    '/shops/:id',
    createRecordHandler(context, {
      section: 'shops',
      describeRow: describeShop,
      getActions: getShopActions,
      findRow: (id) => ({ id, businessId: getBusiness(context, id).id }),
    }),
  )

  pages.all('/restore', createRestoreHandler(context))

  pages.get('/audit', (request, response) => {
    const page = listAuditEntries(context, {
      cursor: getFormValues(request.query).cursor,
    })
    sendPage(
      context,
      response,
      <AuditPage navigation={loadNavigation(context, 'audit')} page={page} />,
    )
  })

  return createSessionRouter(context, OPERATOR_AREA, pages)
}
