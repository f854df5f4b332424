import { promisify } from 'node:util'
import { Router, type Request, type Response } from 'express'
import { MulterError } from 'multer'
import { z } from 'zod'
import type { Context } from '../../context.js'
import { AppError } from '../../lib/errors.js'
import { toAppError } from '../../lib/http-errors.js'
import { createUploadParser } from '../../lib/uploads.js'
import { createTextSchema, parseInput } from '../../lib/validation.js'
import { getRiderLinkPath } from '../../modules/delivery/rider-links.js'
import {
  FAILURE_REASONS,
  getRiderVisit,
  reportDelivered,
  reportFailed,
  requestDoorPayment,
} from '../../modules/delivery/rider-visit.js'
import { listOrderItems } from '../../modules/orders/order-store.js'
import { listOnlineMethods } from '../../modules/payments/payment-methods.js'
import { getPaymentProgress } from '../../modules/payments/payment-progress.js'
import {
  EMPTY_FORM,
  getFormValues,
  type FormState,
} from '../shared/form-state.js'
import { sendPage } from '../shared/send-page.js'
import { ClosedLinkPage } from './closed-link-page.js'
import { MAX_DETAILS_LENGTH } from './failure-form.js'
import { RiderPage } from './rider-page.js'

type RiderRequest = Request<{ token: string }>

const submissionSchema = z.discriminatedUnion('intent', [
  z.object({
    intent: z.literal('delivered'),
    cash: z.string().max(40).optional(),
    extraCash: z.enum(['none', 'kept']).optional(),
  }),
  z.object({
    intent: z.literal('failed'),
    reason: z.enum(FAILURE_REASONS, 'required'),
    details: createTextSchema(MAX_DETAILS_LENGTH).default(''),
  }),
  z.object({ intent: z.literal('mpesa'), phone: z.string().max(40) }),
])

const parsePhotoUpload = promisify(createUploadParser('photo'))

export function createRiderRouter(context: Context): Router {
  /** Shows a refusal on the form, unless the link has closed meanwhile. */
  function sendRiderPage(
    request: RiderRequest,
    response: Response,
    form: FormState,
  ): void {
    const visit = getRiderVisit(context, request.params.token)
    const { link, order, business } = visit
    response.set('Cache-Control', 'private, no-store')
    if (link.status !== 'open') {
      sendPage(
        context,
        response.status(410),
        <ClosedLinkPage shop={business} status={link.status} />,
      )
      return
    }
    sendPage(
      context,
      response.status(form.error?.status ?? 200),
      <RiderPage
        visit={visit}
        items={listOrderItems(context, order.id)}
        progress={getPaymentProgress(context, order.id)}
        offersMpesa={
          business.suspendedAt === null &&
          listOnlineMethods(context, order.currency).includes('mpesa')
        }
        form={form}
      />,
    )
  }

  async function submitForm(
    request: RiderRequest,
    response: Response,
  ): Promise<void> {
    const { token } = request.params
    // An unknown token is refused before its upload is buffered.
    getRiderVisit(context, token)
    await parsePhotoUpload(request, response)
    const submission = parseInput(submissionSchema, request.body ?? {})
    if (submission.intent === 'mpesa')
      await requestDoorPayment(context, token, submission.phone)
    else if (submission.intent === 'failed')
      reportFailed(context, token, submission)
    else
      await reportDelivered(context, token, {
        ...submission,
        photo: request.file?.buffer,
      })
  }

  const router = Router()
  router
    .route('/r/:token')
    .get((request, response) => sendRiderPage(request, response, EMPTY_FORM))
    .post(async (request, response) => {
      try {
        await submitForm(request, response)
        response.redirect(303, getRiderLinkPath(request.params.token))
      } catch (error) {
        if (!(error instanceof AppError || error instanceof MulterError))
          throw error
        sendRiderPage(request, response, {
          values: getFormValues(request.body),
          error: toAppError(error),
        })
      }
    })
  return router
}
