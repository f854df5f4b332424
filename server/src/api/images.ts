import { z } from 'zod'
import type { Config } from '../config.js'
import { DAY_MS } from '../lib/dates.js'
import { getImageUrl } from '../modules/media/image-urls.js'
import { processImage, saveImage } from '../modules/media/images.js'
import {
  consumeRateLimit,
  type RateLimit,
} from '../modules/rate-limits/rate-limits.js'
import { defineBusinessRoute } from './framework/route.js'

/** Bounds the disk space that one business can fill. */
const UPLOAD_RATE_LIMIT: RateLimit = {
  name: 'image_uploads',
  maxCount: 2_000,
  windowMs: DAY_MS,
}

export const imageSchema = z
  .object({ id: z.string(), url: z.string(), thumbnailUrl: z.string() })
  .meta({ id: 'UploadedImage' })

export function toImageResponse(
  config: Config,
  imageId: string,
): z.input<typeof imageSchema> {
  return {
    id: imageId,
    url: getImageUrl(config, imageId, 800),
    thumbnailUrl: getImageUrl(config, imageId, 320),
  }
}

export const imageRoutes = [
  defineBusinessRoute({
    operationId: 'uploadImage',
    summary:
      'Upload a public JPEG, PNG or WebP, under the optional multipart field `id`',
    method: 'post',
    path: '/images',
    permission: 'manage_products',
    upload: true,
    body: z.object({ id: z.uuid().optional() }),
    response: imageSchema,
    prepare: ({ context, business, body, file }) => {
      consumeRateLimit(context, UPLOAD_RATE_LIMIT, business.id)
      return processImage(context, file, { visibility: 'public', id: body.id })
    },
    handle: ({ context, business, prepared }) =>
      toImageResponse(
        context.config,
        saveImage(context, business.id, prepared).id,
      ),
  }),
]
