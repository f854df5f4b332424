import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { createLocalDeployment } from '../../dev/local-deployment.js'
import { ledgerEntries } from '../../src/db/schema/ledger.js'
import { outbox } from '../../src/db/schema/messaging.js'
import { orders } from '../../src/db/schema/orders.js'
import { payments } from '../../src/db/schema/payments.js'
import { payouts } from '../../src/db/schema/payouts.js'
import { getBalance } from '../../src/modules/ledger/ledger.js'
import { setPayoutDestination } from '../../src/modules/payouts/destination.js'
import { createPhone, createSeller } from '../support/sellers.js'
import { getStock, insertProduct } from '../support/shop-data.js'

const INITIAL_STOCK = 100_000
const BUYER_COUNT = 6
const KILL_COUNT = 3
const ORDERS_BETWEEN_KILLS = 25
const TIMEOUT_MS = 240_000

async function setUpDeployment() {
  const deployment = await createLocalDeployment([
    '--import',
    'tsx',
    'src/main.ts',
  ])
  onTestFinished(deployment.close)
  const seller = createSeller(deployment, { plan: 'pro', verified: 'approved' })
  setPayoutDestination(deployment.context, seller.business, {
    type: 'mpesa',
    phone: '+254700000001',
  })
  const { variantId } = insertProduct(deployment, seller.business, {
    stock: INITIAL_STOCK,
  })
  return {
    deployment,
    seller,
    variantId,
    acknowledged: { orderTokens: [], receipts: [] },
  }
}

/** Checks out, pays and pays out in a loop, until a request fails because the server process has exited. */
async function runSalesUntilFailure({
  deployment,
  seller,
  variantId,
  acknowledged,
}) {
  const { mpesa } = deployment.standIns
  for (;;) {
    const buyerPhone = createPhone()
    const response = await fetch(
      `${deployment.url}/${seller.business.slug}/checkout`,
      {
        method: 'POST',
        redirect: 'manual',
        body: new URLSearchParams({
          variantId,
          buyerPhone,
          buyerName: 'Amina',
          address: 'Gate 4',
          paymentMethod: 'mpesa',
        }),
      },
    )
    acknowledged.orderTokens.push(
      response.headers.get('location').split('/').at(-1),
    )
    acknowledged.receipts.push(
      await mpesa.pay(mpesa.prompts.find(({ phone }) => phone === buyerPhone)),
    )
    await seller.api.post('/payouts')
  }
}

describe('SIGKILL during checkouts, callbacks and payouts', () => {
  it(
    'loses nothing that was acknowledged and pays nothing twice',
    { timeout: TIMEOUT_MS },
    async () => {
      const setup = await setUpDeployment()
      const { deployment, seller, variantId, acknowledged } = setup
      const { context, standIns } = deployment
      const readTableRows = (table) => context.db.select().from(table).all()

      for (let killIndex = 1; killIndex <= KILL_COUNT; killIndex++) {
        await deployment.start()
        const buyers = Array.from({ length: BUYER_COUNT }, () =>
          runSalesUntilFailure(setup),
        )
        const transferCount = standIns.mpesa.transfers.length
        const hasEnoughSales = vi.waitUntil(
          () =>
            acknowledged.receipts.length >= killIndex * ORDERS_BETWEEN_KILLS &&
            standIns.mpesa.transfers.length > transferCount,
          { timeout: TIMEOUT_MS, interval: 1 },
        )
        // `Promise.any` rejects with the buyers' errors if all of them fail before the kill.
        await Promise.race([hasEnoughSales, Promise.any(buyers)])
        await deployment.stop('SIGKILL')
        await Promise.allSettled(buyers)
      }
      const receiptsBeforeRestart = readTableRows(payments).map(
        ({ receipt }) => receipt,
      )

      // The rows that the killed processes had claimed become due, and every callback arrives again.
      context.db.update(outbox).set({ runAt: 0 }).run()
      await deployment.start()
      const paidPrompts = standIns.mpesa.prompts.filter(
        ({ receipt }) => receipt,
      )
      for (const prompt of paidPrompts)
        await standIns.mpesa.sendCallback(prompt)
      await vi.waitUntil(() => readTableRows(outbox).length === 0, TIMEOUT_MS)
      await deployment.stop('SIGTERM')

      const resultUrls = standIns.mpesa.transfers.map(
        ({ resultUrl }) => resultUrl,
      )
      const sumAmounts = (rows) =>
        rows.reduce((sum, { amount }) => sum + amount, 0)
      const paidOutAmount = sumAmounts(
        readTableRows(payouts).filter(({ status }) => status !== 'failed'),
      )
      expect(readTableRows(orders).map(({ token }) => token)).toEqual(
        expect.arrayContaining(acknowledged.orderTokens),
      )
      expect(receiptsBeforeRestart).toEqual(
        expect.arrayContaining(acknowledged.receipts),
      )
      expect(
        readTableRows(ledgerEntries).filter(({ type }) => type === 'sale'),
      ).toHaveLength(paidPrompts.length)
      expect(getStock(deployment, variantId)).toBe(
        INITIAL_STOCK - paidPrompts.length,
      )
      expect(new Set(resultUrls).size).toBe(resultUrls.length)
      expect(sumAmounts(standIns.mpesa.transfers) * 100).toBeLessThanOrEqual(
        paidOutAmount,
      )
      expect(getBalance(context, seller.business.id) + paidOutAmount).toBe(
        paidPrompts.length * 1_970_00,
      )
    },
  )
})
