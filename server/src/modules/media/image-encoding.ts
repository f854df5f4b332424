import pLimit from 'p-limit'
import sharp, { type Metadata } from 'sharp'
import { AppError } from '../../lib/errors.js'
import { estimateDecodeBytes } from './decode-memory.js'
import type { ImageSize } from './image-urls.js'

const MAX_PIXEL_COUNT = 64_000_000
/** Admits a progressive JPEG of 22 megapixels. */
const MAX_DECODE_BYTES = 64 * 1024 * 1024
/** The app and the rider page resize a photo to less than this before they upload it. */
const LARGE_PIXEL_COUNT = 4_000_000
const MAX_QUEUED_LARGE_BYTES = 64 * 1024 * 1024
const LARGE_IMAGE_RETRY_SECONDS = 10
const MAX_SOURCE_SIDE = 1_600
const SOURCE_QUALITY = 88

/** WhatsApp shows no preview for a larger image. */
const MAX_PREVIEW_BYTES = 300_000
const PREVIEW_SIDE = 900
const PREVIEW_QUALITY = 80
const PREVIEW_QUALITY_STEP = 20

/** JPEG, PNG and WebP. No other decoder of libvips ever sees an upload. */
const SUPPORTED_SIGNATURE = /^(?:ffd8ff|89504e47|52494646.{8}57454250)/
const HEIC_SIGNATURE = /^ftyp(?:he[iv][cxms]|m[is]f1)/

// sharp shares libuv's four threads with response compression and file reads,
// so it gets three queues of one single-threaded job each.
sharp.concurrency(1)
sharp.cache(false)

/** For work that a seller waits on: uploads and status images. */
export const runSellerImageJob = pLimit(1)
/** For work that a page or a document waits on. */
export const runRenditionJob = pLimit(1)
/** For large uploads, which take up to seconds each and must not delay resized ones. */
export const runLargeImageJob = pLimit(1)

let queuedLargeBytes = 0

export interface EncodedImage {
  content: Buffer
  width: number
  height: number
}

/** Returns an upright sRGB JPEG without metadata, or throws the reason why `file` is refused. */
export async function encodeSource(file: Buffer): Promise<EncodedImage> {
  assertSupportedFormat(file)
  const metadata = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableError)
  assertDecodableSize(file, metadata)
  return metadata.width * metadata.height > LARGE_PIXEL_COUNT
    ? queueLargeImage(file)
    : runSellerImageJob(convertToSource, file)
}

function assertDecodableSize(file: Buffer, metadata: Metadata): void {
  const { format, width, height, isProgressive } = metadata
  if (width * height > MAX_PIXEL_COUNT) {
    throw new AppError(
      'image_too_large',
      `The image has ${width} x ${height} pixels; the limit is ${MAX_PIXEL_COUNT}`,
    )
  }
  const decodeBytes = estimateDecodeBytes(file, metadata)
  if (decodeBytes > MAX_DECODE_BYTES) {
    throw new AppError(
      'image_too_large_for_format',
      `Decoding this ${isProgressive ? 'progressive ' : ''}${format} of ${width} x ${height} pixels takes ${decodeBytes} bytes; the limit is ${MAX_DECODE_BYTES}. Resize it, or send a baseline JPEG`,
    )
  }
}

/** A queued file stays in memory after its client disconnects, so the queue has its own limit. */
async function queueLargeImage(file: Buffer): Promise<EncodedImage> {
  if (queuedLargeBytes + file.length > MAX_QUEUED_LARGE_BYTES) {
    throw new AppError(
      'rate_limited',
      `${queuedLargeBytes} bytes of large images are queued; the limit is ${MAX_QUEUED_LARGE_BYTES}`,
      { retryAfterSeconds: LARGE_IMAGE_RETRY_SECONDS },
    )
  }
  queuedLargeBytes += file.length
  try {
    return await runLargeImageJob(convertToSource, file)
  } finally {
    queuedLargeBytes -= file.length
  }
}

async function convertToSource(file: Buffer): Promise<EncodedImage> {
  // The default, 'warning', refuses the JPEGs that some phone cameras write.
  const { data, info } = await sharp(file, {
    autoOrient: true,
    failOn: 'error',
  })
    .resize(MAX_SOURCE_SIDE, MAX_SOURCE_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: '#ffffff' })
    .jpeg({ quality: SOURCE_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableError)
  return { content: data, width: info.width, height: info.height }
}

function assertSupportedFormat(file: Buffer): void {
  if (HEIC_SIGNATURE.test(file.toString('latin1', 4, 12))) {
    throw new AppError(
      'image_heic_unsupported',
      'The file is HEIC; only JPEG, PNG and WebP are supported',
    )
  }
  if (!SUPPORTED_SIGNATURE.test(file.toString('hex', 0, 12))) {
    throw new AppError(
      'image_format_unsupported',
      'The file is not a JPEG, PNG or WebP image',
    )
  }
}

function throwUnreadableError(): never {
  throw new AppError(
    'image_format_unsupported',
    'The image data is corrupt or truncated',
  )
}

export function encodeRendition(
  source: Buffer,
  size: ImageSize,
): Promise<Buffer> {
  if (size === 'preview') return encodePreview(source, PREVIEW_QUALITY)
  return sharp(source)
    .resize({ width: size, withoutEnlargement: true })
    .webp({ quality: 76, effort: 3 })
    .toBuffer()
}

async function encodePreview(source: Buffer, quality: number): Promise<Buffer> {
  const content = await encodeJpeg(source, PREVIEW_SIDE, quality)
  return content.length < MAX_PREVIEW_BYTES || quality <= PREVIEW_QUALITY_STEP
    ? content
    : encodePreview(source, quality - PREVIEW_QUALITY_STEP)
}

export function encodeJpeg(
  source: Buffer,
  maxSide: number,
  quality: number = SOURCE_QUALITY,
): Promise<Buffer> {
  return sharp(source)
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer()
}
