import { readFile } from 'node:fs/promises'
import type { Context } from '../../src/context.js'
import { processImage, saveImage } from '../../src/modules/media/images.js'

/** Uploads `images/<name>.jpg` and returns the image id. */
export async function uploadDemoImage(
  context: Context,
  businessId: string,
  name: string,
  visibility: 'public' | 'private' = 'public',
): Promise<string> {
  const file = await readFile(new URL(`images/${name}.jpg`, import.meta.url))
  const processed = await processImage(context, file, { visibility })
  return saveImage(context, businessId, processed).id
}
