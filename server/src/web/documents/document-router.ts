import { Router, type Request, type Response } from 'express'
import type { Context } from '../../context.js'
import type { Language } from '../../lib/languages.js'
import { createIpRateLimiter } from '../../middleware/ip-rate-limiter.js'
import { getBillByToken } from '../../modules/bills/bills.js'
import { getOrderByToken } from '../../modules/orders/order-store.js'
import {
  BILL_DOCUMENT_TYPES,
  renderBillDocument,
} from '../../modules/pdf-documents/bill-documents.js'
import type { PdfFile } from '../../modules/pdf-documents/document-content.js'
import { renderOrderReceipt } from '../../modules/pdf-documents/order-receipt.js'
import { getLanguage } from '../shared/language.js'

const DOCUMENTS_PER_MINUTE = 60

/** Opens in the browser's viewer. `fileName` must be ASCII without quotes. */
function sendPdf(response: Response, { content, fileName }: PdfFile): void {
  // The pages' object-src policy would block a browser's built-in viewer.
  response.removeHeader('Content-Security-Policy')
  response
    .type('pdf')
    .set({
      'Content-Disposition': `inline; filename="${fileName}"`,
      'Cache-Control': 'private, no-store',
      'X-Robots-Tag': 'noindex',
    })
    .send(content)
}

/** The PDFs behind order and bill links. */
export function createDocumentRouter(context: Context): Router {
  const router = Router()
  const rateLimiter = createIpRateLimiter(context, DOCUMENTS_PER_MINUTE)

  function addDocumentRoute(
    path: string,
    renderPdf: (token: string, language: Language) => Promise<PdfFile>,
  ): void {
    router.get(
      path,
      rateLimiter,
      async (request: Request<{ token: string }>, response) =>
        sendPdf(
          response,
          await renderPdf(request.params.token, getLanguage(request)),
        ),
    )
  }

  addDocumentRoute('/o/:token/receipt.pdf', (token, language) =>
    renderOrderReceipt(context, getOrderByToken(context, token), language),
  )
  for (const type of BILL_DOCUMENT_TYPES) {
    addDocumentRoute(`/b/:token/${type}.pdf`, (token, language) =>
      renderBillDocument(
        context,
        getBillByToken(context, token),
        type,
        language,
      ),
    )
  }
  return router
}
