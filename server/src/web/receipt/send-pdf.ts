import type { Response } from 'express'
import type { PdfFile } from '../../modules/pdf-documents/document-content.js'

/** Opens in the browser's viewer. `fileName` must be ASCII without quotes. */
export function sendPdf(
  response: Response,
  { content, fileName }: PdfFile,
): void {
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
