import { randomUUID } from 'node:crypto'
import { eq, inArray } from 'drizzle-orm'
import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import { images } from '../../db/schema/catalog.js'
import {
  idSubmissions,
  type IdSubmission,
} from '../../db/schema/id-verification.js'
import { getTranslator } from '../../i18n/index.js'
import { AppError, createFieldError } from '../../lib/errors.js'
import { formatMoney } from '../../lib/money.js'
import { getCashLimit, updateBusiness } from '../businesses/businesses.js'
import { deleteImages } from '../media/image-cleanup.js'
import { findImage } from '../media/images.js'
import { alertOwner } from '../notifications/notify.js'

type IdDocument = Pick<
  IdSubmission,
  'documentType' | 'fullName' | 'frontImageId' | 'backImageId'
>

export function findIdSubmission(
  context: Context,
  businessId: string,
): IdSubmission | undefined {
  return context.db
    .select()
    .from(idSubmissions)
    .where(eq(idSubmissions.businessId, businessId))
    .get()
}

function listIdImageIds({ frontImageId, backImageId }: IdDocument): string[] {
  return backImageId ? [frontImageId, backImageId] : [frontImageId]
}

export function assertCanSubmitId(business: Business): void {
  if (business.verified === 'pending' || business.verified === 'approved') {
    throw new AppError(
      'invalid_verification_status',
      `The ID of business ${business.id} is already ${business.verified}`,
    )
  }
}

/** Replaces a rejected submission, and deletes its images. */
export function submitId(
  context: Context,
  business: Business,
  input: IdDocument,
): void {
  assertCanSubmitId(business)
  const hasBack = input.documentType === 'national_id'
  const document = { ...input, backImageId: hasBack ? input.backImageId : null }
  if (hasBack && !document.backImageId)
    throw createFieldError({ backImageId: 'required' })

  // Before the check, so that a rejected photo cannot be sent again.
  deleteIdSubmission(context, business.id)
  for (const field of ['frontImageId', 'backImageId'] as const) {
    const imageId = document[field]
    if (imageId === null) continue
    const image = findImage(context, imageId)
    if (image?.businessId !== business.id || image.visibility !== 'private') {
      throw createFieldError({ [field]: 'image_missing' })
    }
  }
  context.db
    .insert(idSubmissions)
    .values({
      ...document,
      businessId: business.id,
      id: randomUUID(),
      submittedAt: context.clock.now(),
    })
    .run()
  updateBusiness(context, business.id, { verified: 'pending' })
}

/** Deletes the name and the images. The media clean-up job then removes the files. */
export function deleteIdSubmission(context: Context, businessId: string): void {
  const submission = context.db
    .delete(idSubmissions)
    .where(eq(idSubmissions.businessId, businessId))
    .returning()
    .get()
  if (submission)
    deleteImages(context, inArray(images.id, listIdImageIds(submission)))
}

export function approveId(context: Context, businessId: string): void {
  const business = updateBusiness(context, businessId, { verified: 'approved' })
  const cashLimit = getCashLimit(business)
  alertOwner(context, business, {
    path: '/id-verification',
    buildText: (language) => {
      const t = getTranslator(language, 'payouts')
      const body =
        cashLimit === null
          ? t('idApproved.body')
          : t('idApproved.bodyWithCashLimit', {
              cashLimit: formatMoney(cashLimit, business.currency),
            })
      return { title: t('idApproved.title'), body }
    },
  })
}

export function rejectId(
  context: Context,
  businessId: string,
  reason: string,
): void {
  context.db
    .update(idSubmissions)
    .set({ rejectionReason: reason })
    .where(eq(idSubmissions.businessId, businessId))
    .run()
  const business = updateBusiness(context, businessId, { verified: 'rejected' })
  alertOwner(context, business, {
    path: '/id-verification',
    buildText: (language) => {
      const t = getTranslator(language, 'payouts')
      return {
        title: t('idRejected.title'),
        body: t('idRejected.body', { reason }),
      }
    },
  })
}
