import { Router } from 'express'
import type { Context } from '../../context.js'
import {
  getImageFileName,
  IMAGE_SIZES,
} from '../../modules/media/image-urls.js'
import { findImage, readRendition } from '../../modules/media/images.js'

export function createMediaRouter(context: Context): Router {
  const router = Router()
  router.get('/media/:imageId/:fileName', async (request, response) => {
    const { imageId, fileName } = request.params
    const size = IMAGE_SIZES.find(
      (candidate) => getImageFileName(candidate) === fileName,
    )
    const image = findImage(context, imageId)
    if (!size || image?.visibility !== 'public') {
      response.sendStatus(404)
      return
    }
    const content = await readRendition(context, image, size)
    response.type(fileName).set({
      'Cache-Control': 'public, max-age=31536000, immutable',
      'Access-Control-Allow-Origin': '*',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    })
    response.send(content)
  })
  return router
}
