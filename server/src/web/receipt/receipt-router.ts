import { Router } from 'express'
import type { Context } from '../../context.js'
import { createIpRateLimiter } from '../../middleware/ip-rate-limiter.js'
import { getOrderByToken } from '../../modules/orders/order-store.js'
import { renderOrderReceipt } from '../../modules/pdf-documents/order-receipt.js'
import { getLanguage } from '../shared/language.js'
import { sendPdf } from './send-pdf.js'

const RECEIPT_PATH = '/o/:token/receipt.pdf'
const RECEIPTS_PER_MINUTE = 60

export function createReceiptRouter(context: Context): Router {
  const router = Router()
  router.get(RECEIPT_PATH, createIpRateLimiter(context, RECEIPTS_PER_MINUTE))
  router.get(RECEIPT_PATH, async (request, response) => {
    const order = getOrderByToken(context, request.params.token)
    sendPdf(
      response,
      await renderOrderReceipt(context, order, getLanguage(request)),
    )
  })
  return router
}
