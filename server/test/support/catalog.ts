import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import type { Seller } from './sellers.js'

export function createPhoto(width = 60, height = 80) {
  return sharp({
    create: { width, height, channels: 3, background: '#0f766e' },
  })
    .jpeg()
    .toBuffer()
}

export function uploadImage(
  { api }: Seller,
  file: Buffer,
  id: string = randomUUID(),
) {
  return api.post('/images').field('id', id).attach('file', file, 'photo.jpg')
}

export async function uploadPhoto(
  seller: Seller,
  width?: number,
  height?: number,
): Promise<string> {
  return (
    await uploadImage(seller, await createPhoto(width, height)).expect(200)
  ).body.id
}

export function postProduct({ api }: Seller, fields: object = {}) {
  return api
    .post('/products')
    .send({ id: randomUUID(), price: 1_500_00, ...fields })
}

/** Creates a product through the API, and returns it with its first variant's id. */
export async function addProduct(seller: Seller, fields: object = {}) {
  const { body } = await postProduct(seller, fields).expect(200)
  return { ...body, variantId: body.variants[0].id }
}

export function createVariant(stock: number, size?: string, color?: string) {
  return { id: randomUUID(), stock, size, color }
}
