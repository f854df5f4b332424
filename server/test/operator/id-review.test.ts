import { describe, expect, it } from 'vitest'
import { findImage } from '../../src/modules/media/images.js'
import {
  setUpPayouts,
  signInOperator,
  submitNationalId,
  uploadIdImage,
} from '../support/payouts.js'
import { createSeller } from '../support/sellers.js'

const REJECTION = { action: 'id_rejected', reason: 'The photo is blurred.' }

async function setUpPendingId() {
  const setup = await setUpPayouts({ verified: 'none' })
  const document = await submitNationalId(setup.seller)
  const operator = await signInOperator(setup.server)
  const [path = ''] = await operator.listRecordPaths('ids')
  return { ...setup, ...operator, document, path }
}

describe('submitting an ID', () => {
  it('makes the business pending', async () => {
    const { api } = await setUpPendingId()
    expect((await api.get('')).body.verified).toBe('pending')
  })

  it('is refused while one is pending', async () => {
    const { api, document } = await setUpPendingId()
    expect((await api.post('/id-verification').send(document)).body.code).toBe(
      'invalid_verification_status',
    )
  })

  it.each([
    { documentType: 'national_id', status: 400 },
    { documentType: 'passport', status: 204 },
  ])(
    'answers $status for a $documentType without a back',
    async ({ documentType, status }) => {
      const { api, seller } = await setUpPayouts({ verified: 'none' })
      const frontImageId = await uploadIdImage(seller)
      const response = await api
        .post('/id-verification')
        .send({ documentType, fullName: 'Amina', frontImageId })
      expect(response.status).toBe(status)
    },
  )

  it("refuses another business's image", async () => {
    const { server, api } = await setUpPayouts({ verified: 'none' })
    const frontImageId = await uploadIdImage(createSeller(server))
    const { body } = await api
      .post('/id-verification')
      .send({ documentType: 'passport', fullName: 'Amina', frontImageId })
    expect(body.details.fields).toEqual({ frontImageId: 'image_missing' })
  })

  it('refuses a file that is not an image', async () => {
    const { api } = await setUpPayouts({ verified: 'none' })
    const { status } = await api
      .post('/id-verification/images')
      .attach('file', Buffer.from('%PDF-1.7'), 'id.jpg')
    expect(status).toBe(415)
  })
})

describe('an ID image', () => {
  it('is not public', async () => {
    const { server, document, path } = await setUpPendingId()
    expect(
      (await server.http.get(`/media/${document.frontImageId}/800.webp`))
        .status,
    ).toBe(404)
    expect((await server.http.get(`${path}/front.jpg`)).headers.location).toBe(
      '/operator/sign-in',
    )
  })

  it('is served to the operator without caching', async () => {
    const { browser, path } = await setUpPendingId()
    const { headers } = await browser.get(`${path}/back.jpg`).expect(200)
    expect(headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
    })
  })

  it('has each view logged', async () => {
    const { browser, path } = await setUpPendingId()
    await browser.get(`${path}/front.jpg`)
    expect((await browser.get('/operator/audit')).text).toMatch(
      /Viewed an ID photo.*operator@rafu\.test/,
    )
  })

  it('is no longer served after the decision', async () => {
    const { browser, path } = await setUpPendingId()
    await browser.post(path).send({ action: 'id_approved' })
    expect((await browser.get(`${path}/front.jpg`)).status).toBe(404)
  })

  it('is deleted when a new submission replaces it', async () => {
    const { server, seller, browser, path, document } = await setUpPendingId()
    await browser.post(path).send(REJECTION)
    await submitNationalId(seller)
    expect(findImage(server.context, document.frontImageId)).toBeUndefined()
  })
})

describe('approving an ID', () => {
  it('raises the cash limit', async () => {
    const { api, browser, path } = await setUpPendingId()
    await browser.post(path).send({ action: 'id_approved' }).expect(303)
    expect((await api.get('')).body).toMatchObject({
      verified: 'approved',
      codLimit: 50_000_00,
    })
  })

  it('unlocks payouts', async () => {
    const { api, browser, path } = await setUpPendingId()
    await browser.post(path).send({ action: 'id_approved' }).expect(303)
    expect((await api.post('/payouts')).status).toBe(200)
  })

  it('texts the owner once for a repeated form', async () => {
    const { browser, path, listOwnerTexts } = await setUpPendingId()
    await browser.post(path).send({ action: 'id_approved' })
    await browser.post(path).send({ action: 'id_approved' })
    expect(await listOwnerTexts(/ID is approved.*KES 50,000/)).toHaveLength(1)
  })

  it("does not apply an old page's decision to a newer submission", async () => {
    const { seller, api, browser, path } = await setUpPendingId()
    await browser.post(path).send(REJECTION)
    await submitNationalId(seller)
    await browser.post(path).send({ action: 'id_approved' })
    expect((await api.get('')).body.verified).toBe('pending')
  })
})

describe('rejecting an ID', () => {
  it('gives the owner the reason in the app and by text', async () => {
    const { api, browser, path, listOwnerTexts } = await setUpPendingId()
    await browser.post(path).send(REJECTION)
    expect((await api.get('/id-verification')).body).toMatchObject({
      status: 'rejected',
      submission: { rejectionReason: REJECTION.reason },
    })
    expect(await listOwnerTexts(/The photo is blurred/)).toHaveLength(1)
  })

  it('requires a reason', async () => {
    const { browser, path } = await setUpPendingId()
    const { text } = await browser
      .post(path)
      .send({ ...REJECTION, reason: '  ' })
      .expect(400)
    expect(text).toContain('Please fill this in.')
  })
})
