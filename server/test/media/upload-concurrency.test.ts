import { once } from 'node:events'
import { request, type ClientRequest } from 'node:http'
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest'
import {
  encodeSource,
  runLargeImageJob,
} from '../../src/modules/media/image-encoding.js'
import { createPhoto, uploadImage } from '../support/catalog.js'
import { createSeller, type Seller } from '../support/sellers.js'
import { createTestServer, type TestServer } from '../support/test-server.js'

const MEGABYTE = 1024 * 1024

/** Decoders ignore the bytes after a JPEG's end marker. */
function padFile(file: Buffer, byteCount: number) {
  return Buffer.concat([file], byteCount)
}

describe('while a large image is being decoded', () => {
  let finishDecoding: () => void

  beforeEach(() => {
    const decoding = new Promise<void>((resolve) => (finishDecoding = resolve))
    void runLargeImageJob(() => decoding)
    return finishDecoding
  })

  it('encodes a resized photo ahead of the queued large ones', async () => {
    const largeImage = encodeSource(await createPhoto(3000, 2000))
    await expect.poll(() => runLargeImageJob.pendingCount).toBe(1)

    expect(await encodeSource(await createPhoto(1600, 1600))).toMatchObject({
      height: 1600,
    })
    finishDecoding()
    expect(await largeImage).toMatchObject({ width: 1600 })
  })

  it('refuses a large image once 64 MB of them are queued', async () => {
    const file = padFile(await createPhoto(3000, 2000), 15 * MEGABYTE)
    const queuedImages = Array.from({ length: 4 }, () => encodeSource(file))
    await expect.poll(() => runLargeImageJob.pendingCount).toBe(4)

    await expect(encodeSource(file)).rejects.toMatchObject({
      code: 'rate_limited',
    })
    finishDecoding()
    await Promise.all(queuedImages)
    await expect(encodeSource(file)).resolves.toMatchObject({ width: 1600 })
  })
})

describe('while large request bodies are being received', () => {
  let server: TestServer
  let seller: Seller
  let openUploads: ClientRequest[]

  /** Sends only the headers of a 3 MB upload, and resolves once the server has them. */
  async function startLargeUpload() {
    const upload = request(
      `${server.url}/businesses/${seller.business.id}/images`,
      {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${seller.token}`,
          'Content-Type': 'multipart/form-data; boundary=boundary',
          'Content-Length': 3 * MEGABYTE,
          Expect: '100-continue',
        },
      },
    )
    await once(upload, 'continue')
    // Destroying an unanswered request emits ECONNRESET.
    return upload.on('error', () => undefined)
  }

  function abortOpenUploads() {
    openUploads.forEach((upload) => upload.destroy())
  }

  beforeEach(async () => {
    server = await createTestServer()
    seller = createSeller(server)
    openUploads = await Promise.all(Array.from({ length: 8 }, startLargeUpload))
    onTestFinished(abortOpenUploads)
  })

  it('accepts a small upload ahead of a waiting large one', async () => {
    const photo = await createPhoto()
    let isLargeUploadAnswered = false
    const largeUpload = uploadImage(seller, padFile(photo, 3 * MEGABYTE)).then(
      () => (isLargeUploadAnswered = true),
    )

    for (let index = 0; index < 3; index++)
      await uploadImage(seller, photo).expect(200)

    expect(isLargeUploadAnswered).toBe(false)
    abortOpenUploads()
    await largeUpload
  })

  it('accepts a large upload after their clients disconnect', async () => {
    abortOpenUploads()
    await uploadImage(
      seller,
      padFile(await createPhoto(), 3 * MEGABYTE),
    ).expect(200)
  })
})
