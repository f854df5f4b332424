import type { Context } from '../../context.js'
import { requireFound } from '../../lib/errors.js'
import { readImage } from '../media/images.js'
import { recordAuditEntry } from './audit-log.js'
import { findQueueRow } from './work-queue.js'
import { idQueue } from './work-queues.js'

/** An image can be seen only while its submission awaits a decision, and every view is logged. */
export function viewIdImage(
  context: Context,
  operatorEmail: string,
  submissionId: string,
  side: 'front' | 'back',
): Promise<Buffer> {
  const { businessId, frontImageId, backImageId } = requireFound(
    findQueueRow(context, idQueue, submissionId),
    `Pending ID submission ${submissionId}`,
  )
  const imageId = requireFound(
    side === 'front' ? frontImageId : backImageId,
    `The ${side} image of submission ${submissionId}`,
  )
  recordAuditEntry(context, {
    operatorEmail,
    action: 'id_image_viewed',
    businessId,
    targetId: submissionId,
    note: '',
  })
  return readImage(context, imageId)
}
