import { randomUUID } from 'node:crypto'
import { load } from 'cheerio'
import { describe, expect, it } from 'vitest'
import { users } from '../../src/db/schema/users.js'
import {
  insertSubscribers,
  listRecipients,
  saveDraft,
  startCampaign,
} from '../support/marketing.js'
import { createSeller } from '../support/sellers.js'
import { createTestServer } from '../support/test-server.js'

async function setUpDraft(draft = {}, name = 'Zuri Threads') {
  const server = await createTestServer()
  const seller = createSeller(server, { plan: 'business', name })
  const { body } = await saveDraft(seller, draft).expect(200)
  return { server, seller, draft: body, path: `/campaigns/${body.id}` }
}

describe('a draft', () => {
  it('is replaced by a second save', async () => {
    const { seller, draft } = await setUpDraft({ subject: '', bodyHtml: '' })
    await saveDraft(
      seller,
      { subject: 'Sale', expectedRevision: draft.revision },
      draft.id,
    ).expect(200)
    expect((await seller.api.get('/campaigns')).body.items).toMatchObject([
      { subject: 'Sale', excerpt: 'Come and see.', status: 'draft' },
    ])
  })

  it("refuses a save that has not seen another editor's", async () => {
    const { seller, draft, path } = await setUpDraft()
    const saveFromNewEditor = (subject: string) =>
      saveDraft(
        seller,
        { subject, expectedRevision: draft.revision, editorId: randomUUID() },
        draft.id,
      )
    await saveFromNewEditor('First').expect(200)
    const { body } = await saveFromNewEditor('Second').expect(409)
    expect(body.code).toBe('draft_changed')
    expect((await seller.api.get(path)).body.subject).toBe('First')
  })

  it('accepts consecutive saves of one editor with the revision that it opened', async () => {
    const { seller, draft } = await setUpDraft()
    const session = { expectedRevision: draft.revision, editorId: randomUUID() }
    await saveDraft(seller, { ...session, subject: 'First' }, draft.id)
    const { body } = await saveDraft(
      seller,
      { ...session, subject: 'Second' },
      draft.id,
    ).expect(200)
    expect(body.subject).toBe('Second')
  })

  it.each([
    [
      '<html><h2>Sale</h2><ul><li><b>Bags</b></li></ul></html>',
      '<h2>Sale</h2><ul><li><b>Bags</b></li></ul>',
    ],
    [
      '<p onclick="x()" style="color:red">Hi<script>x()</script></p>',
      '<p>Hi</p>',
    ],
    ['<a href="javascript:x()">Hi</a>', '<a>Hi</a>'],
    [
      '<a href="https://example.com/sale">Hi</a>',
      '<a href="https://example.com/sale">Hi</a>',
    ],
    ['<img src="https://example.com/a.png"><form><input>Hi</form>', 'Hi'],
    ['</div></td></table><p>1 &lt; 2', '<p>1 &lt; 2</p>'],
  ])('stores %s as %s', async (bodyHtml, expectedHtml) => {
    expect((await setUpDraft({ bodyHtml })).draft.bodyHtml).toBe(expectedHtml)
  })

  it("is previewed without the editor's blank lines", async () => {
    const { seller, path } = await setUpDraft({
      bodyHtml: '<br><p>One<br>two</p>\n<br>\n<br><p>Three</p><br>',
    })
    const $ = load((await seller.api.get(`${path}/preview`)).body.html)
    expect($('.body div').html()).toBe('<p>One<br>two</p><p>Three</p>')
  })

  it('has an excerpt that separates unpunctuated lines with a dot', async () => {
    const { draft } = await setUpDraft({
      bodyHtml:
        '<h2>Sale</h2><p>15% off.</p><ul><li>Bags</li><li>Hats</li></ul>',
    })
    expect(draft.excerpt).toBe('Sale · 15% off. Bags · Hats')
  })

  it('accepts deeply nested markup', async () => {
    expect(
      (await setUpDraft({ bodyHtml: `Hi${'<b>'.repeat(6_000)}` })).draft
        .excerpt,
    ).toBe('Hi')
  })

  it('rejects a body over 20,000 characters', async () => {
    const { seller } = await setUpDraft()
    const { body } = await saveDraft(seller, {
      bodyHtml: 'a'.repeat(20_001),
    }).expect(400)
    expect(body.details.fields).toEqual({ bodyHtml: 'too_long' })
  })

  it('keeps its subject on one line', async () => {
    expect(
      (await setUpDraft({ subject: 'Sale\r\nBcc: a@example.com' })).draft
        .subject,
    ).toBe('Sale Bcc: a@example.com')
  })

  it('can be deleted', async () => {
    const { seller, path } = await setUpDraft()
    await seller.api.delete(path).expect(204)
    expect((await seller.api.get('/campaigns')).body.items).toEqual([])
  })

  it('cannot be changed or deleted once sent', async () => {
    const { server, seller, draft, path } = await setUpDraft()
    insertSubscribers(server, seller.business, 1)
    await seller.api.post(`${path}/send`).expect(200)
    await saveDraft(
      seller,
      { subject: 'Changed', expectedRevision: draft.revision },
      draft.id,
    ).expect(409)
    await seller.api.delete(path).expect(409)
    expect((await seller.api.get(path)).body.subject).toBe('New arrivals')
  })

  it('is inaccessible to another business', async () => {
    const { server, seller, draft, path } = await setUpDraft()
    const otherSeller = createSeller(server, { plan: 'pro' })
    await saveDraft(
      otherSeller,
      { subject: 'Changed', expectedRevision: draft.revision },
      draft.id,
    ).expect(404)
    await otherSeller.api.get(`${path}/preview`).expect(404)
    await otherSeller.api.post(`${path}/send`).expect(404)
    expect((await seller.api.get(path)).body.subject).toBe('New arrivals')
  })

  it.each(['free', 'starter'] as const)(
    'is locked on the %s plan',
    async (plan) => {
      const seller = createSeller(await createTestServer(), { plan })
      expect((await saveDraft(seller).expect(403)).body.code).toBe(
        'plan_feature_locked',
      )
    },
  )

  it('is previewed with markup in its subject and the shop name as text', async () => {
    const { seller, path } = await setUpDraft(
      { subject: '</title><u>Sale</u>' },
      '<u>Zuri</u>',
    )
    const $ = load((await seller.api.get(`${path}/preview`)).body.html)
    expect($('u')).toHaveLength(0)
    expect([$('title').text(), $('a').first().text()]).toEqual([
      '</title><u>Sale</u>',
      '<u>Zuri</u>',
    ])
  })
})

describe('a test email', () => {
  it('goes only to the address that a phone-only user types', async () => {
    const { server, seller, path } = await setUpDraft()
    insertSubscribers(server, seller.business, 2)
    await seller.api
      .post(`${path}/test`)
      .send({ email: ' Me@Example.com' })
      .expect(200)
    await server.drainOutbox()
    expect(server.email.messages).toMatchObject([
      { to: 'me@example.com', subject: '[Test] New arrivals' },
    ])
  })

  it('needs an address from a phone-only user', async () => {
    const { seller, path } = await setUpDraft()
    const { body } = await seller.api.post(`${path}/test`).send({}).expect(400)
    expect(body.details.fields).toEqual({ email: 'required' })
  })

  it("goes to the user's own address when there is one", async () => {
    const { server, seller, path } = await setUpDraft()
    server.context.db.update(users).set({ email: 'owner@example.com' }).run()
    await seller.api
      .post(`${path}/test`)
      .send({ email: 'other@example.com' })
      .expect(200)
    await server.drainOutbox()
    expect(listRecipients(server)).toEqual(['owner@example.com'])
  })

  it('is limited to five an hour', async () => {
    const { seller, path } = await setUpDraft()
    const sendTest = () =>
      seller.api.post(`${path}/test`).send({ email: 'me@example.com' })
    for (let attempt = 0; attempt < 5; attempt++) await sendTest().expect(200)
    expect((await sendTest()).status).toBe(429)
  })
})

describe('starting a campaign', () => {
  it.each([
    [{ subject: ' ' }, { subject: 'required' }],
    [{ bodyHtml: '<p><br></p>' }, { bodyHtml: 'required' }],
  ])('rejects the draft %j', async (draft, expectedFields) => {
    const { seller, path } = await setUpDraft(draft)
    expect(
      (await seller.api.post(`${path}/send`).expect(400)).body.details.fields,
    ).toEqual(expectedFields)
  })

  it('refuses a draft that changed after its preview', async () => {
    const { server, seller, draft, path } = await setUpDraft()
    insertSubscribers(server, seller.business, 1)
    const expectedRevision = draft.revision
    await saveDraft(seller, { subject: 'Changed', expectedRevision }, draft.id)
    const { body } = await seller.api
      .post(`${path}/send`)
      .send({ expectedRevision })
      .expect(409)
    expect(body.code).toBe('draft_changed')
  })

  it('needs a subscriber', async () => {
    const { seller, path } = await setUpDraft()
    expect((await seller.api.post(`${path}/send`).expect(409)).body.code).toBe(
      'no_subscribers',
    )
  })

  it('is limited to five a day', async () => {
    const { server, seller, path } = await setUpDraft()
    insertSubscribers(server, seller.business, 1)
    for (let index = 0; index < 5; index++) await startCampaign(seller)
    expect((await seller.api.post(`${path}/send`)).status).toBe(429)
  })
})
