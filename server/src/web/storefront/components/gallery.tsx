import type { VNode } from 'preact'
import type { Product } from '../../../db/schema/catalog.js'
import { getImageUrl } from '../../../modules/media/image-urls.js'
import { Icon } from '../../shared/components/icon.js'
import { Thumbnail } from '../../shared/components/item-list.js'
import { usePage } from '../../shared/page-context.js'
import { useTranslator } from '../../shared/use-translator.js'
import { Photo } from './photo.js'

/** A scroll-snap track, so swiping needs no script. Each slide is cropped, and links to the whole photo. */
export function Gallery({
  product: { name, photos },
}: {
  product: Product
}): VNode {
  const t = useTranslator('storefront')
  const { config } = usePage()
  return (
    <div class="gallery">
      <div
        class="gallery-track"
        role="group"
        aria-label={t('product.photos', { name })}
      >
        {photos.length === 0 && (
          <div class="gallery-slide">
            <Icon name="image" size={48} />
          </div>
        )}
        {photos.map((imageId, index) => (
          <a
            class="gallery-slide"
            id={`photo-${index + 1}`}
            href={getImageUrl(config, imageId, 1200)}
          >
            <Photo
              imageId={imageId}
              sizes="(min-width:900px) 588px, 100vw"
              priority={index === 0 ? 'high' : 'lazy'}
              alt={
                index === 0 ? name : t('product.photo', { number: index + 1 })
              }
            />
          </a>
        ))}
      </div>
      {photos.length > 1 && (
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
