import type { Config } from '../../config.js'

const IMAGE_WIDTHS = [160, 320, 480, 800, 1200] as const

/** A WebP of each width, and the JPEG for link previews. */
export const IMAGE_SIZES = [...IMAGE_WIDTHS, 'preview'] as const

export type ImageSize = (typeof IMAGE_SIZES)[number]

export function getImageFileName(size: ImageSize): string {
  return size === 'preview' ? 'preview.jpg' : `${size}.webp`
}

export function getImageUrl(
  config: Config,
  imageId: string,
  size: ImageSize,
): string {
  return `${config.publicBaseUrl}/media/${imageId}/${getImageFileName(size)}`
}

export function getThumbnailUrl(
  config: Config,
  imageId: string | null | undefined,
): string | null {
  return imageId ? getImageUrl(config, imageId, 160) : null
}

export function getImageSrcSet(config: Config, imageId: string): string {
  return IMAGE_WIDTHS.map(
    (width) => `${getImageUrl(config, imageId, width)} ${width}w`,
  ).join(', ')
}
