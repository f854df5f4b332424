import type { Metadata } from 'sharp'

/** Measured: libvips holds about this many full-width rows while it resizes a PNG. */
const PNG_BUFFERED_ROW_COUNT = 1_800
const JPEG_COEFFICIENT_BYTES = 2
const WEBP_PIXEL_BYTES = 4

/** The memory that reducing `file` takes, by its header. Zero when the decoder scales it as it reads, as with a camera's JPEG. */
export function estimateDecodeBytes(file: Buffer, metadata: Metadata): number {
  const { format, width, height, channels, depth, isProgressive } = metadata
  if (format === 'png') {
    const rowBytes = width * channels * (depth === 'ushort' ? 2 : 1)
    return (
      rowBytes * Math.max(isProgressive ? height : 0, PNG_BUFFERED_ROW_COUNT)
    )
  }
  if (format === 'webp') {
    // Any other first chunk allows lossless or alpha data, which is decoded whole.
    const isSimpleLossy = file.toString('latin1', 12, 16) === 'VP8 '
    return isSimpleLossy ? 0 : width * height * WEBP_PIXEL_BYTES
  }
  if (!isProgressive) return 0
  const samplesPerPixel =
    metadata.chromaSubsampling === '4:2:0' ? 1.5 : channels
  return width * height * samplesPerPixel * JPEG_COEFFICIENT_BYTES
}
