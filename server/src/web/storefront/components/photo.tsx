import type { VNode } from 'preact'
import {
  getImageSrcSet,
  getImageUrl,
} from '../../../modules/media/image-urls.js'
import { usePage } from '../../shared/page-context.js'

/** `high` is for the largest image of the first screen, and `lazy` for those below it. */
export type PhotoPriority = 'high' | 'eager' | 'lazy'

interface PhotoProps {
  imageId: string
  sizes: string
  priority: PhotoPriority
  alt?: string
}

/** Fills its parent, whose CSS fixes the aspect ratio. */
export function Photo({
  imageId,
  sizes,
  priority,
  alt = '',
}: PhotoProps): VNode {
  const { config } = usePage()
  return (
    <img
      src={getImageUrl(config, imageId, 480)}
      srcset={getImageSrcSet(config, imageId)}
      sizes={sizes}
      alt={alt}
      loading={priority === 'lazy' ? 'lazy' : undefined}
      fetchpriority={priority === 'high' ? 'high' : undefined}
    />
  )
}
