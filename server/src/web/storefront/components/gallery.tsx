import type { VNode } from 'preact'
import type { Product } from '../../../db/schema/catalog.js'
import { Icon } from '../../shared/components/icon.js'
import { Thumbnail } from '../../shared/components/item-list.js'
import { useTranslator } from '../../shared/use-translator.js'
import { Photo } from './photo.js'

/** Swiping and the thumbnail links need no script: the track is a scroll-snap container. */
export function Gallery({
  product: { name, photos },
}: {
  product: Product
}): VNode {
  const t = useTranslator('storefront')
  const hasSeveralPhotos = photos.length > 1
  return (
    <div class="gallery">
      <div
        class="gallery-track"
        role="group"
        aria-label={t('product.photos', { name })}
        tabIndex={hasSeveralPhotos ? 0 : undefined}
      >
        {photos.length === 0 && (
          <div class="gallery-slide">
            <Icon name="image" size={48} />
          </div>
        )}
        {photos.map((imageId, index) => (
          <div class="gallery-slide" id={`photo-${index + 1}`}>
            <Photo
              imageId={imageId}
              sizes="(min-width:900px) 560px, 100vw"
              priority={index === 0 ? 'high' : 'lazy'}
              alt={
                index === 0 ? name : t('product.photo', { number: index + 1 })
              }
            />
          </div>
        ))}
      </div>
      {hasSeveralPhotos && (
        <div class="gallery-thumbnails">
          {photos.map((imageId, index) => (
            <a
              href={`#photo-${index + 1}`}
              aria-label={t('product.photo', { number: index + 1 })}
            >
              <Thumbnail imageId={imageId} />
            </a>
          ))}
        </div>
      )}
    </div>
  )
}
