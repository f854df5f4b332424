import { randomBytes, randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { beforeEach, describe, expect, it } from 'vitest'
import {
  processImage,
  readImage,
  saveImage,
} from '../../src/modules/media/images.js'
import {
  addProduct,
  createPhoto,
  postProduct,
  uploadImage,
  uploadPhoto,
} from '../support/catalog.js'
import { createMember, createSeller, type Seller } from '../support/sellers.js'
import { createTestServer, type TestServer } from '../support/test-server.js'

let server: TestServer
let seller: Seller

beforeEach(async () => {
  server = await createTestServer()
  seller = createSeller(server, { plan: 'business' })
})

async function downloadImage(
  imageId: string,
  fileName: string,
): Promise<Buffer> {
  return (await server.http.get(`/media/${imageId}/${fileName}`).expect(200))
    .body
}

async function savePrivateImage() {
  const processed = await processImage(server.context, await createPhoto(), {
    visibility: 'private',
  })
  return saveImage(server.context, seller.business.id, processed).id
}

/** Uploads a photo whose EXIF has a location and orientation 6, and returns the server's copies of it. */
async function uploadRotatedPhoto() {
  const file = await sharp({
    create: { width: 200, height: 200, channels: 3, background: '#000' },
  })
    .extend({ left: 200, background: '#fff' })
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '1/1 17/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer()
  expect(await sharp(file).metadata()).toMatchObject({
    orientation: 6,
    exif: expect.any(Buffer),
  })
  const { body: image } = await uploadImage(seller, file)
  return {
    imageId: image.id,
    copies: [
      await downloadImage(image.id, '800.webp'),
      await downloadImage(image.id, 'preview.jpg'),
      await readImage(server.context, image.id),
    ],
  }
}

describe('image upload', () => {
  it('shows a photo with EXIF orientation 6 upright on the site', async () => {
    const { imageId, copies } = await uploadRotatedPhoto()
    const product = await addProduct(seller, { imageIds: [imageId] })

    const page = await server.http.get(new URL(product.url).pathname)
    expect(page.text).toContain(`/media/${imageId}/800.webp`)
    for (const content of copies) {
      expect(await sharp(content).metadata()).toMatchObject({
        width: 200,
        height: 400,
      })
      // Orientation 6 turns the stored left edge, which is white, to the top.
      expect((await sharp(content).raw().toBuffer())[0]).toBeGreaterThan(240)
    }
  })

  it('removes the metadata from every copy of a photo', async () => {
    const { copies } = await uploadRotatedPhoto()
    for (const content of copies) {
      const { exif, orientation } = await sharp(content).metadata()
      expect({ exif, orientation }).toEqual({})
    }
  })

  it('reduces the longest side to 1,600 pixels', async () => {
    const imageId = await uploadPhoto(seller, 1500, 2000)
    expect(
      await sharp(await readImage(server.context, imageId)).metadata(),
    ).toMatchObject({ width: 1200, height: 1600 })
  })

  it('puts a transparent PNG on white', async () => {
    const file = await sharp({
      create: { width: 8, height: 8, channels: 4, background: '#00000000' },
    })
      .png()
      .toBuffer()
    const { body } = await uploadImage(seller, file)
    expect(
      (
        await sharp(await readImage(server.context, body.id))
          .raw()
          .toBuffer()
      )[0],
    ).toBe(255)
  })

  it('keeps the first image when an id is uploaded again', async () => {
    const imageId = await uploadPhoto(seller, 60, 80)
    const { body } = await uploadImage(
      seller,
      await createPhoto(10, 10),
      imageId,
    ).expect(200)
    expect(body.id).toBe(imageId)
    expect(
      (await sharp(await downloadImage(imageId, '160.webp')).metadata()).width,
    ).toBe(60)
  })

  it("refuses the id of another business's image", async () => {
    const imageId = await uploadPhoto(seller)
    const { body } = await uploadImage(
      createSeller(server),
      await createPhoto(),
      imageId,
    ).expect(400)
    expect(body.details.fields).toEqual({ id: 'duplicate' })
  })

  it('refuses uploads over the daily limit', async () => {
    // The multiplier lowers the limit to one upload.
    seller = createSeller(
      await createTestServer({ rateLimitMultiplier: 1 / 2_000 }),
    )
    await uploadPhoto(seller)
    await uploadImage(seller, await createPhoto()).expect(429)
  })

  it('refuses the Orders role', async () => {
    await uploadImage(
      createMember(server, seller.business, 'orders'),
      await createPhoto(),
    ).expect(403)
  })

  it.each([
    [
      'a HEIC file',
      415,
      'image_heic_unsupported',
      async () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
    ],
    [
      'an SVG file',
      415,
      'image_format_unsupported',
      async () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
    [
      'an empty file',
      415,
      'image_format_unsupported',
      async () => Buffer.alloc(0),
    ],
    [
      'a truncated JPEG',
      415,
      'image_format_unsupported',
      async () => (await createPhoto(800, 800)).subarray(0, 1000),
    ],
    [
      'a file over 15 MB',
      413,
      'image_too_large',
      async () => Buffer.alloc(15 * 1024 * 1024 + 1),
    ],
  ])('refuses %s', async (_description, status, code, createFile) => {
    const { body } = await uploadImage(seller, await createFile()).expect(
      status,
    )
    expect(body.code).toBe(code)
  })

  it('refuses more than 64 megapixels from the header alone', async () => {
    const file = await createPhoto()
    const frameHeaderIndex = file.indexOf(Buffer.from([0xff, 0xc0]))
    file.writeUInt16BE(8001, frameHeaderIndex + 5)
    file.writeUInt16BE(8000, frameHeaderIndex + 7)
    const { body } = await uploadImage(seller, file).expect(413)
    expect(body.code).toBe('image_too_large')
  })
})

describe('/media', () => {
  it('serves a size as an immutable, cross-origin WebP', async () => {
    const imageId = await uploadPhoto(seller, 800, 1000)
    const { headers, body } = await server.http.get(
      `/media/${imageId}/320.webp`,
    )
    expect(headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
      'cross-origin-resource-policy': 'cross-origin',
    })
    expect(await sharp(body).metadata()).toMatchObject({
      width: 320,
      height: 400,
    })
  })

  it('keeps the link preview of a noisy photo under 300 KB', async () => {
    const file = await sharp(randomBytes(900 * 900 * 3), {
      raw: { width: 900, height: 900, channels: 3 },
    })
      .jpeg({ quality: 95 })
      .toBuffer()
    const { body } = await uploadImage(seller, file)
    expect((await downloadImage(body.id, 'preview.jpg')).length).toBeLessThan(
      300_000,
    )
  })

  it('answers 404 for a private image', async () => {
    await server.http
      .get(`/media/${await savePrivateImage()}/320.webp`)
      .expect(404)
  })

  it('answers 404 for an unknown image, size or the stored source', async () => {
    const imageId = await uploadPhoto(seller)
    for (const path of [
      `${randomUUID()}/320.webp`,
      `${imageId}/321.webp`,
      `${imageId}/source.jpg`,
    ]) {
      await server.http.get(`/media/${path}`).expect(404)
    }
  })
})

describe('product photos', () => {
  it('refuses a private image', async () => {
    const { body } = await postProduct(seller, {
      imageIds: [await savePrivateImage()],
    }).expect(400)
    expect(body.details.fields).toEqual({ imageIds: 'image_missing' })
  })

  it("refuses another business's image", async () => {
    await postProduct(seller, {
      imageIds: [await uploadPhoto(createSeller(server))],
    }).expect(400)
  })
})
