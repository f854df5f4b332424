import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { AppError } from '../../src/lib/errors.js'
import { getBalance } from '../../src/modules/ledger/ledger.js'
import { setPayoutDestination } from '../../src/modules/payouts/destination.js'
import { createSeller } from '../support/sellers.js'
import { insertDiscount, insertProduct } from '../support/shop-data.js'
import { startTestServer } from '../support/test-server.js'
import { commandArbitrary, runCommand } from './money-commands.js'

const PRODUCTS = [
  { price: 999_00, stock: 1 },
  { price: 2_333_00, stock: 4 },
  { price: 17_00, stock: 30 },
]

/** Runs seeded random histories. `checkStep` runs after each command, `checkEnd` after every withheld callback has arrived. */
function checkHistories(seed, { checkStep = () => {}, checkEnd = () => {} }) {
  const property = fc.asyncProperty(
    fc.array(commandArbitrary, { minLength: 40, maxLength: 80 }),
    async (commands) => {
      const server = await startTestServer({ rateLimitMultiplier: 1_000 })
      try {
        const shop = createShop(server)
        for (const command of commands) {
          await runCommand(shop, command).catch((error) => {
            if (!(error instanceof AppError)) throw error
          })
          await server.drainOutbox()
          checkStep(shop)
        }
        for (const prompt of server.mpesa.prompts.filter(
          ({ receipt }) => receipt,
        ))
          await server.mpesa.sendCallback(prompt)
        checkEnd(shop)
      } finally {
        await server.close()
      }
    },
  )
  return fc.assert(property, { seed, numRuns: 15, endOnFailure: true })
}

function createShop(server) {
  const { business, actor } = createSeller(server, {
    plan: 'starter',
    verified: 'approved',
  })
  setPayoutDestination(server.context, business, {
    type: 'mpesa',
    phone: '+254700000001',
  })
  insertDiscount(server, business, { maxUses: 2 })
  return {
    server,
    actor,
    businessId: business.id,
    variantIds: PRODUCTS.map(
      (product) => insertProduct(server, business, product).variantId,
    ),
    billIds: [],
    readNumber: (query, ...parameters) =>
      server.context.db.$client
        .prepare(query)
        .pluck()
        .get(...parameters),
  }
}

/** Where the money is, by our own records. Only the part of a payment that is neither refunded nor disputed earns fees. */
function sumAccountedMoney({ server, businessId, readNumber }) {
  const isKept =
    "status = 'confirmed' and id not in (select payment_id from refunds)"
  const undisputedNet = 'net - round(1.0 * net * disputed_amount / amount)'
  return (
    getBalance(server.context, businessId) +
    readNumber(
      `select total(amount - disputed_amount - iif(payable_type = 'plan', 0, ${undisputedNet})) from payments where ${isKept}`,
    ) +
    readNumber("select total(amount) from payouts where status <> 'failed'") +
    readNumber(
      `select total(min(received_amount, disputed_amount + coalesce(
        (select amount from refunds where payment_id = payments.id and status <> 'superseded'), 0))) from payments`,
    )
  )
}

const sumAmounts = (rows) => rows.reduce((sum, { amount }) => sum + amount, 0)

describe(
  'over random checkouts, callbacks, cancellations, refunds and payouts',
  { timeout: 300_000 },
  () => {
    it('money received equals balances + fees + plan payments + payouts + refunds + disputes', () =>
      checkHistories(1, {
        checkStep: (shop) =>
          expect(sumAccountedMoney(shop)).toBe(
            shop.readNumber('select total(received_amount) from payments'),
          ),
        checkEnd: (shop) => {
          const { mpesa, card } = shop.server
          const cardPayments = card.payments.filter(
            ({ status }) => status === 'succeeded',
          )
          expect(sumAccountedMoney(shop)).toBe(
            sumAmounts([...mpesa.transactions.values()]) * 100 +
              sumAmounts(cardPayments),
          )
        },
      }))

    it('the balance equals the sum of the ledger', () =>
      checkHistories(2, {
        checkStep: ({ server, businessId, readNumber }) =>
          expect(getBalance(server.context, businessId)).toBe(
            readNumber('select total(amount) from ledger_entries'),
          ),
      }))

    it('M-Pesa is asked to send exactly the open and completed payouts and refunds', () =>
      checkHistories(3, {
        checkStep: ({ server, readNumber }) => {
          const liveTransfers = server.mpesa.transfers.filter(
            ({ status }) => status !== 'failed',
          )
          expect(sumAmounts(liveTransfers) * 100).toBe(
            readNumber(
              "select total(amount) from payouts where status in ('submitted', 'unresolved', 'sent')",
            ) +
              readNumber(`select total(refunds.amount) from refunds join payments on payments.id = payment_id
              where provider = 'mpesa' and refunds.status in ('submitted', 'unresolved', 'succeeded')`),
          )
        },
      }))

    it('stock is never negative, and equals the initial stock less the units sold', () =>
      checkHistories(4, {
        checkStep: ({ variantIds, readNumber }) => {
          variantIds.forEach((variantId, index) => {
            const stock = readNumber(
              'select stock from variants where id = ?',
              variantId,
            )
            const soldCount = readNumber(
              `select total(quantity) from order_items join orders on orders.id = order_id
             where variant_id = ? and status in ('paid', 'cod_confirmed') and problems not like '%stock_conflict%'`,
              variantId,
            )
            expect(stock).toBeGreaterThanOrEqual(0)
            expect(stock).toBe(PRODUCTS[index].stock - soldCount)
          })
        },
      }))

    it('the stored inbox counts equal a count of the orders', () =>
      checkHistories(5, {
        checkStep: ({ server }) => {
          const readRow = (query) =>
            server.context.db.$client.prepare(query).raw().get()
          expect(
            readRow(
              'select total(needs_action), total(paid), total(done), total(total) from order_counts',
            ),
          ).toEqual(
            readRow(
              "select count(action_reason), total(status = 'paid'), total(status = 'cancelled'), count(*) from orders",
            ),
          )
        },
      }))
  },
)
