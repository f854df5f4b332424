import { describe, expect, it } from 'vitest'
import { setUpInbox } from '../support/inbox.js'
import { placeOrder, placePaidOrder } from '../support/orders.js'
import { createSeller } from '../support/sellers.js'

async function setUpEveryTab() {
  const inbox = await setUpInbox()
  const { server, business, api, dispatch } = inbox
  await placeOrder(server, business, { method: 'cod' })
  await placePaidOrder(server, business)
  dispatch(await placePaidOrder(server, business))
  await api.post(`/orders/${(await placeOrder(server, business)).id}/cancel`)
  await placeOrder(server, business)
  return inbox
}

async function listAllPages(
  api: ReturnType<typeof createSeller>['api'],
  path: string,
  query: object,
) {
  const firstPage = (await api.get(path).query(query)).body
  const secondPage = (
    await api.get(path).query({ ...query, cursor: firstPage.nextCursor })
  ).body
  expect(secondPage.nextCursor).toBeNull()
  return [...firstPage.items, ...secondPage.items]
}

describe('tabs', () => {
  it.each([
    ['needs_action', [1001]],
    ['paid', [1002]],
    ['out', [1003]],
    ['done', [1004]],
    ['all', [1001, 1005, 1004, 1003, 1002]],
  ])('%s lists orders %j', async (tab, expectedNumbers) => {
    const { listNumbers } = await setUpEveryTab()
    expect(await listNumbers({ tab })).toEqual(expectedNumbers)
  })

  it('counts each tab', async () => {
    const { api } = await setUpEveryTab()
    expect((await api.get('/order-counts')).body).toEqual({
      needsAction: 1,
      paid: 1,
      out: 1,
      done: 1,
      total: 5,
    })
  })

  it.each([3, 25, 27])(
    'pages through All when %i of 30 orders need action',
    async (cashOrderCount) => {
      const { server, business, api } = await setUpInbox()
      const numbers = []
      for (let index = 0; index < 30; index++)
        numbers.push(
          (
            await placeOrder(server, business, {
              method: index < cashOrderCount ? 'cod' : 'mpesa',
            })
          ).number,
        )

      const rows = await listAllPages(api, '/orders', { tab: 'all' })

      expect(rows.map((row) => row.number)).toEqual([
        ...numbers.slice(0, cashOrderCount).reverse(),
        ...numbers.slice(cashOrderCount).reverse(),
      ])
    },
  )

  it('refuses a malformed cursor', async () => {
    const { api } = await setUpInbox()
    expect(
      (await api.get('/orders?cursor=x').expect(400)).body.details.fields,
    ).toEqual({ cursor: 'invalid' })
  })
})

describe('search', () => {
  async function setUpBuyers() {
    const inbox = await setUpInbox()
    const { server, business } = inbox
    const buyer = {
      method: 'cod',
      buyerName: 'Wanjirũ Ng’ang’a 🌸',
      buyerPhone: '+254722345678',
    } as const
    await placeOrder(server, business, buyer)
    await placeOrder(server, business, {
      method: 'cod',
      buyerName: 'Mary-Jo Otieno',
      buyerPhone: '+254110991001',
    })
    await placeOrder(server, createSeller(server).business, buyer)
    return inbox
  }

  it.each([
    'w',
    'Wa',
    'WANJIRU',
    'wanjirũ',
    'nganga',
    "Ng'ang",
    'nganga wan',
    'wanjirũ NG’A',
    'wan wanjiru',
    'wanjiru nganga 5678',
    '0722 345 678',
    '722345678',
    '+254 722-345-678',
    '+254 0722345678',
    '00254722345678',
    '072',
    '345 678',
    '5678',
    '#1001',
  ])('finds the order by %j', async (search) => {
    const { listNumbers } = await setUpBuyers()
    expect(await listNumbers({ search, tab: 'done' })).toEqual([1001])
  })

  it('puts the exact order number before a newer phone match', async () => {
    const { listNumbers } = await setUpBuyers()
    expect(await listNumbers({ search: '1001' })).toEqual([1001, 1002])
  })

  it.each([
    'zzz',
    'wanjiru otieno',
    '"',
    '*',
    '🌸',
    'wanjiru OR otieno',
    'NEAR(',
    '§',
    '#9',
  ])('finds nothing for %j', async (search) => {
    const { listNumbers } = await setUpBuyers()
    expect(await listNumbers({ search })).toEqual([])
  })

  it.each(['/orders', '/customers'])(
    'pages through the matches of %s',
    async (path) => {
      const { server, business, api } = await setUpInbox()
      for (let index = 0; index < 27; index++)
        await placeOrder(server, business, { method: 'cod' })
      const rows = await listAllPages(api, path, { search: 'amina' })
      expect(new Set(rows.map((row) => row.id ?? row.phone)).size).toBe(27)
    },
  )
})
