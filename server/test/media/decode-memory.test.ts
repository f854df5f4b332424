import sharp from 'sharp'
import { expect, it } from 'vitest'
import { encodeSource } from '../../src/modules/media/image-encoding.js'

function createImage(width: number, height: number) {
  return sharp({
    create: { width, height, channels: 4, background: '#4080c080' },
  })
}

it.each([
  [
    "a camera's 50-megapixel JPEG",
    createImage(8160, 6120).jpeg({ optimiseCoding: false }),
  ],
  [
    'a 12-megapixel progressive JPEG',
    createImage(4096, 3072).jpeg({ progressive: true }),
  ],
  ['a long screenshot', createImage(1080, 16_000).png()],
])('accepts %s', async (_description, image) => {
  const { width, height } = await encodeSource(await image.toBuffer())
  expect(Math.max(width, height)).toBe(1600)
})

it.each([
  [
    'a 24-megapixel progressive JPEG',
    createImage(6000, 4000).jpeg({ progressive: true }),
  ],
  [
    'a 9-megapixel interlaced 16-bit PNG',
    createImage(3000, 3000).toColourspace('rgb16').png({ progressive: true }),
  ],
  ['a PNG 100,000 pixels wide', createImage(100_000, 8).png()],
  [
    'an 18-megapixel lossless WebP',
    createImage(4500, 4000).webp({ lossless: true, effort: 0 }),
  ],
])('refuses %s', async (_description, image) => {
  await expect(encodeSource(await image.toBuffer())).rejects.toMatchObject({
    code: 'image_too_large_for_format',
    status: 413,
  })
})
