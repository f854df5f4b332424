import type { Config } from '../../config.js'
import { getImageUrl } from '../../modules/media/image-urls.js'
import type { LinkPreview } from '../shared/layouts/document.js'

const MAX_DESCRIPTION_LENGTH = 160

export function createLinkPreview(
  config: Config,
  {
    url,
    text,
    imageId,
  }: { url: string; text: string; imageId: string | null | undefined },
): LinkPreview {
  const characters = [...text.replace(/\s+/g, ' ')]
  const ellipsis = characters.length > MAX_DESCRIPTION_LENGTH ? '…' : ''
  return {
    url,
    description:
      characters.slice(0, MAX_DESCRIPTION_LENGTH).join('') + ellipsis,
    imageUrl: imageId ? getImageUrl(config, imageId, 'preview') : undefined,
  }
}
