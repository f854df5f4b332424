import { describe, expect, it } from 'vitest'
import { failQueuedTexts } from '../support/messages.js'
import { setUpPayouts } from '../support/payouts.js'
import { createMember } from '../support/sellers.js'

async function setUpFailedAlert() {
  const setup = await setUpPayouts({ plan: 'business' })
  await setup.payOut()
  await setup.server.mpesa.failTransfer()
  await failQueuedTexts(setup.server)
  const { items } = (await setup.api.get('/action-items')).body
  return { ...setup, items }
}

describe('an owner alert whose text fails all retries', () => {
  it('appears in Needs action', async () => {
    const { items } = await setUpFailedAlert()
    expect(items).toMatchObject([
      { subjectType: 'owner_alert', subjectLabel: 'Your payout failed' },
    ])
  })

  it('can be sent again', async () => {
    const { api, items, listOwnerTexts } = await setUpFailedAlert()
    await api
      .post(`/action-items/${items[0].id}/resolve`)
      .send({ action: 'resend' })
      .expect(204)
    expect(await listOwnerTexts(/payout failed/)).toHaveLength(1)
  })

  it('is hidden from a manager', async () => {
    const { server, seller } = await setUpFailedAlert()
    const { api } = createMember(server, seller.business, 'manager')
    expect((await api.get('/action-items')).body.items).toEqual([])
  })
})
