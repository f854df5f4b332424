import { randomUUID } from 'node:crypto'
import { eq, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import {
  images,
  orphanedImageFiles,
  type Image,
} from '../../db/schema/catalog.js'
import { createFieldError, requireFound } from '../../lib/errors.js'
import {
  encodeJpeg,
  encodeRendition,
  encodeSource,
  runRenditionJob,
} from './image-encoding.js'
import { getImageFileName, type ImageSize } from './image-urls.js'

export type ProcessedImage = Pick<
  Image,
  'id' | 'visibility' | 'storageId' | 'width' | 'height'
>

export function getImageDirectory(storageId: string): string {
  return `images/${storageId}`
}

function getSourceKey(storageId: string): string {
  return `${getImageDirectory(storageId)}/source.jpg`
}

/** Validates and stores `file`. The clean-up job deletes it unless `saveImage` follows. */
export async function processImage(
  context: Context,
  file: Buffer,
  {
    visibility,
    id = randomUUID(),
  }: { visibility: Image['visibility']; id?: string },
): Promise<ProcessedImage> {
  const { content, width, height } = await encodeSource(file)
  const storageId = randomUUID()
  context.db
    .insert(orphanedImageFiles)
    .values({ storageId, createdAt: context.clock.now() })
    .run()
  await context.providers.files.writeFile(getSourceKey(storageId), content)
  return { id, visibility, storageId, width, height }
}

/** Returns the existing image when the business already has one with that id. */
export function saveImage(
  context: Context,
  businessId: string,
  processed: ProcessedImage,
): Image {
  const existing = findImage(context, processed.id)
  if (existing?.businessId === businessId) return existing
  if (existing) throw createFieldError({ id: 'duplicate' })

  const image = context.db
    .insert(images)
    .values({ ...processed, businessId, createdAt: context.clock.now() })
    .returning()
    .get()
  context.db
    .delete(orphanedImageFiles)
    .where(eq(orphanedImageFiles.storageId, image.storageId))
    .run()
  return image
}

const getImageQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(images)
    .where(eq(images.id, sql.placeholder('imageId')))
    .prepare(),
)

export function findImage(
  context: Context,
  imageId: string,
): Image | undefined {
  return getImageQuery(context).get({ imageId })
}

/** Throws a field error for `field` unless every id names a public image of the business. */
export function assertImagesExist(
  context: Context,
  businessId: string,
  imageIds: string[],
  field: string,
): void {
  for (const imageId of imageIds) {
    const image = findImage(context, imageId)
    if (image?.businessId !== businessId || image.visibility !== 'public') {
      throw createFieldError({ [field]: 'image_missing' })
    }
  }
}

/** A JPEG whose longest side is at most `maxSide`. The caller authorizes access to a private image. */
export async function readImage(
  context: Context,
  imageId: string,
  maxSide: number = Infinity,
): Promise<Buffer> {
  const image = requireFound(findImage(context, imageId), `Image ${imageId}`)
  const source = await context.providers.files.readFile(
    getSourceKey(image.storageId),
  )
  return Math.max(image.width, image.height) <= maxSide
    ? source
    : runRenditionJob(() => encodeJpeg(source, maxSide))
}

/** Encodes a size at its first request and stores it, since most photos are only ever shown in a few sizes. */
export async function readRendition(
  context: Context,
  { storageId }: Image,
  size: ImageSize,
): Promise<Buffer> {
  const { files } = context.providers
  const key = `${getImageDirectory(storageId)}/${getImageFileName(size)}`
  const findStoredRendition = (): Promise<Buffer | null> =>
    files.readFile(key).catch((error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT') return null
      throw error
    })

  return (
    (await findStoredRendition()) ??
    runRenditionJob(async () => {
      // A request ahead in the queue may have stored the same rendition.
      const stored = await findStoredRendition()
      if (stored) return stored
      const source = await files.readFile(getSourceKey(storageId))
      const content = await encodeRendition(source, size)
      await files.writeFile(key, content)
      return content
    })
  )
}
