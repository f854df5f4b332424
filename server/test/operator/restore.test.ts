import path from 'node:path'
import { describe, expect, it, onTestFinished } from 'vitest'
import { createBackup, restoreBackup } from '../../src/backup/backups.js'
import { openDatabase } from '../../src/db/connection.js'
import { DAY_MS } from '../../src/lib/dates.js'
import { resumeTransfers } from '../../src/modules/operator/reconciliation.js'
import { cancelOrder } from '../../src/modules/orders/cancel-order.js'
import {
  areTransfersPaused,
  pauseTransfers,
} from '../../src/modules/payments/transfer-pause.js'
import { placePaidOrder, reloadOrder } from '../support/orders.js'
import { setUpPayouts, signInOperator } from '../support/payouts.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'
import { OPERATOR_EMAIL } from '../support/test-server.js'

const RESTORE_PATH = '/operator/restore'

/** A shop with KES 5,000 and a paid KES 2,000 order. `beforeBackup` runs just before the pause. */
async function setUpRestore(beforeBackup = (_setup) => {}) {
  const payouts = await setUpPayouts()
  const { server, seller } = payouts
  const order = await placePaidOrder(server, seller.business)
  const setup = {
    ...payouts,
    ...(await signInOperator(server)),
    order,
    cancel: () => cancelOrder(server.context, order.id, seller.actor),
  }
  await beforeBackup(setup)
  pauseTransfers(server.context, server.clock.now())
  const { browser } = setup
  return {
    ...setup,
    resume: () =>
      browser
        .post(RESTORE_PATH)
        .send({ action: 'transfers_resumed', checkedStatements: 'M-Pesa' })
        .expect(303),
    recordPayout: (amount, reference = 'UA12345678') =>
      browser
        .post(`/operator/shops/${seller.business.id}`)
        .send({ action: 'payout_recorded', amount, reference }),
    recordRefund: (paymentReference = server.mpesa.prompts[0].receipt) =>
      browser
        .post(RESTORE_PATH)
        .send({ action: 'refund_recorded', paymentReference }),
  }
}

describe('a backup', () => {
  async function backUpAndRestore() {
    const directory = await createTemporaryDirectory()
    const [live, restored] = ['live', 'restored'].map((name) => ({
      databasePath: path.join(directory, `${name}.sqlite`),
      filesDirectory: path.join(directory, name),
    }))
    function openContext({ databasePath }) {
      const db = openDatabase(databasePath)
      onTestFinished(() => void db.$client.close())
      return { db }
    }
    const liveContext = openContext(live)
    await restoreBackup(await createBackup(live, directory, 1), restored)
    return { liveContext, restoredContext: openContext(restored) }
  }

  it('is restored with transfers paused', async () => {
    const { restoredContext } = await backUpAndRestore()
    expect(areTransfersPaused(restoredContext)).toBe(true)
  })

  it('does not pause the live database', async () => {
    const { liveContext } = await backUpAndRestore()
    expect(areTransfersPaused(liveContext)).toBe(false)
  })
})

describe('a transfer pause', () => {
  it('refuses Pay out now', async () => {
    const { api } = await setUpRestore()
    expect((await api.post('/payouts')).body.code).toBe('payouts_paused')
  })

  it('delays a scheduled payout until it ends', async () => {
    const { server } = await setUpRestore()
    await server.runJobs(7 * DAY_MS)
    expect(server.mpesa.transfers).toEqual([])
    resumeTransfers(server.context, OPERATOR_EMAIL, 'M-Pesa')
    await server.runJobs()
    expect(server.mpesa.transfers).toMatchObject([{ amount: 6_930 }])
  })

  it('delays a new refund until it ends', async () => {
    const { server, cancel, resume } = await setUpRestore()
    cancel()
    await server.runJobs()
    expect(server.mpesa.transfers).toEqual([])
    await resume()
    await server.runJobs()
    expect(server.mpesa.transfers).toMatchObject([{ kind: 'reversal' }])
  })

  it.each([
    ['payouts', ({ api }) => api.post('/payouts').expect(200)],
    ['refunds', ({ cancel }) => cancel()],
  ])(
    'leaves %s that the backup had queued to the operator, even after it ends',
    async (section, queueTransfer) => {
      const { server, resume, listRecordPaths } =
        await setUpRestore(queueTransfer)
      await resume()
      await server.runJobs()
      expect(server.mpesa.transfers).toEqual([])
      expect(await listRecordPaths(section)).toHaveLength(1)
    },
  )

  it('is linked from the other console pages', async () => {
    const { browser } = await setUpRestore()
    expect((await browser.get('/operator/ids')).text).toContain(RESTORE_PATH)
  })

  it('has its end in the audit log', async () => {
    const { browser, resume } = await setUpRestore()
    await resume()
    expect((await browser.get('/operator/audit')).text).toMatch(
      /Resumed payouts and refunds.*operator@rafu\.test/,
    )
  })
})

describe('recording a payout', () => {
  it('keeps its amount out of the next payout', async () => {
    const { server, recordPayout, resume, payOut } = await setUpRestore()
    await recordPayout('Ksh 5,000').expect(303)
    await resume()
    await payOut()
    expect(server.mpesa.transfers).toMatchObject([{ amount: 1_930 }])
  })

  it('refuses a reference that is already recorded', async () => {
    const { recordPayout } = await setUpRestore()
    await recordPayout('1000')
    const { text } = await recordPayout('1000', 'ua12345678').expect(400)
    expect(text).toContain('That payout is already recorded.')
  })

  it('refuses more than the balance', async () => {
    const { recordPayout } = await setUpRestore()
    const { text } = await recordPayout('6931').expect(400)
    expect(text).toContain("more than the shop's balance")
  })

  it('is refused once transfers are resumed', async () => {
    const { recordPayout, resume } = await setUpRestore()
    await resume()
    expect((await recordPayout('1000')).status).toBe(409)
  })
})

describe('recording a refund', () => {
  it('debits the net amount once', async () => {
    const { recordRefund, readBalance } = await setUpRestore()
    await recordRefund().expect(303)
    await recordRefund().expect(400)
    expect(readBalance()).toBe(5_000_00)
  })

  it('cancels the order', async () => {
    const { server, order, recordRefund } = await setUpRestore()
    await recordRefund()
    expect(reloadOrder(server, order).status).toBe('cancelled')
  })

  it.each([
    ['has not cancelled again', () => {}],
    ['has cancelled again', ({ cancel }) => cancel()],
  ])('sends nothing when the seller %s', async (_description, act) => {
    const setup = await setUpRestore()
    act(setup)
    await setup.recordRefund().expect(303)
    await setup.resume()
    await setup.server.runJobs()
    expect(setup.server.mpesa.transfers).toEqual([])
  })

  it('explains an unknown reference', async () => {
    const { recordRefund } = await setUpRestore()
    const { text } = await recordRefund('AAAAAAAAAA').expect(400)
    expect(text).toContain('No payment has this reference.')
  })
})
