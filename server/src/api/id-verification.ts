import { z } from 'zod'
import { ID_DOCUMENT_TYPES } from '../db/schema/id-verification.js'
import { HOUR_MS } from '../lib/dates.js'
import { createTextSchema } from '../lib/validation.js'
import { getCashLimit } from '../modules/businesses/businesses.js'
import {
  assertCanSubmitId,
  findIdSubmission,
  submitId,
} from '../modules/id-verification/id-verification.js'
import { processImage, saveImage } from '../modules/media/images.js'
import {
  consumeRateLimit,
  type RateLimit,
} from '../modules/rate-limits/rate-limits.js'
import { verificationStatusSchema } from './business-response.js'
import { defineBusinessRoute } from './framework/route.js'

const MAX_FULL_NAME_LENGTH = 100

const UPLOAD_LIMIT: RateLimit = {
  name: 'id_uploads',
  maxCount: 30,
  windowMs: HOUR_MS,
}

const documentFields = {
  documentType: z.enum(ID_DOCUMENT_TYPES).meta({ id: 'IdDocumentType' }),
  fullName: createTextSchema(MAX_FULL_NAME_LENGTH).min(1),
}

const idVerificationSchema = z
  .object({
    status: verificationStatusSchema,
    approvedCashLimit: z
      .int()
      .nullable()
      .describe('The cash-on-delivery limit once the ID is approved'),
    submission: z
      .object({
        ...documentFields,
        rejectionReason: z.string().nullable(),
        submittedAt: z.int(),
      })
      .nullable(),
  })
  .meta({ id: 'IdVerification' })

export const idVerificationRoutes = [
  defineBusinessRoute({
    operationId: 'getIdVerification',
    summary: "Get the status of the owner's ID, without its images",
    method: 'get',
    path: '/id-verification',
    permission: 'manage_payouts',
    response: idVerificationSchema,
    handle: ({ context, business }) => ({
      status: business.verified,
      approvedCashLimit: getCashLimit({ ...business, verified: 'approved' }),
      submission: findIdSubmission(context, business.id) ?? null,
    }),
  }),

  defineBusinessRoute({
    operationId: 'uploadIdImage',
    summary: 'Upload one side of an ID. Only an operator can see it',
    method: 'post',
    path: '/id-verification/images',
    permission: 'manage_payouts',
    upload: true,
    response: z.object({ id: z.string() }),
    prepare: ({ context, business, file }) => {
      assertCanSubmitId(business)
      consumeRateLimit(context, UPLOAD_LIMIT, business.id)
      return processImage(context, file, { visibility: 'private' })
    },
    handle: ({ context, business, prepared }) =>
      saveImage(context, business.id, prepared),
  }),

  defineBusinessRoute({
    operationId: 'submitId',
    summary: 'Send uploaded ID images for approval',
    method: 'post',
    path: '/id-verification',
    permission: 'manage_payouts',
    body: z.object({
      ...documentFields,
      frontImageId: z.uuid(),
      backImageId: z
        .uuid()
        .nullable()
        .default(null)
        .describe('Required for a national ID'),
    }),
    handle: ({ context, business, body }) => submitId(context, business, body),
  }),
]
