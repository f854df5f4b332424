import {
  captureScreen,
  createSeller,
  readOneTimeCode,
  signInDemoOwner,
  test,
} from '../support'
import { fillIdForm, signInOperator } from '../support/operator-console'

test('payouts', async ({ page, openApp, server }) => {
  await server.api.post('/dev/answers', { mode: 'manual' })
  await openApp('/payouts', { seller: await signInDemoOwner(server) })
  await page.getByText('Failed').waitFor()
  await captureScreen(page, 'payouts')

  await page.getByText('Failed').click()
  await captureScreen(page, 'payouts-failed')
  await page.getByRole('button', { name: 'Done' }).click()
  await page.getByText('Sent', { exact: true }).first().click()
  await captureScreen(page, 'payouts-sent')
  await page.getByRole('button', { name: 'Done' }).click()
  await page.getByText('Schedule').click()
  await captureScreen(page, 'payouts-schedule')
  await page.getByRole('radio', { name: 'Weekly' }).click()

  await page.getByRole('button', { name: 'Pay out now' }).click()
  await captureScreen(page, 'payouts-confirm')
  await page.getByRole('button', { name: /^Send KES/ }).click()
  await page.getByText('On its way', { exact: true }).waitFor()
  await captureScreen(page, 'payouts-sending')
  await server.api.post('/dev/answers', { mode: 'automatic' })

  await page.getByText('Statement').click()
  await page.getByText('Rafu fee').first().waitFor()
  await captureScreen(page, 'payouts-statement')
})

test('payouts in Swahili at 320 dp', async ({ page, openApp, server }) => {
  const options = {
    seller: await signInDemoOwner(server, 'savanna-home'),
    language: 'sw',
  } as const
  await page.setViewportSize({ width: 320, height: 640 })
  await openApp('/payouts', options)
  await page.getByText('Taarifa').waitFor()
  await captureScreen(page, 'payouts-narrow')
  await page.getByText('Taarifa').click()
  await page.getByText('Ada ya Rafu').first().waitFor()
  await captureScreen(page, 'payouts-statement-narrow')
  await openApp('/id-verification', {
    ...options,
    seller: await createSeller(server),
  })
  await page.getByText('Pasipoti').waitFor()
  await captureScreen(page, 'id-form-narrow')
})

test('payouts locked and empty', async ({ page, openApp, server, context }) => {
  await openApp('/payouts', {
    seller: await createSeller(server, { verified: 'pending' }),
  })
  await page.getByText('No payouts yet').waitFor()
  await captureScreen(page, 'payouts-empty')
  await page.getByRole('button', { name: 'Pay out now' }).click()
  await captureScreen(page, 'payouts-locked')
  await page.getByRole('button', { name: 'OK' }).click()
  await page.getByText('Statement').click()
  await page.getByText('Nothing here yet').waitFor()
  await captureScreen(page, 'payouts-statement-empty')
  await page.getByRole('button', { name: 'Back' }).last().click()
  await context.setOffline(true)
  await captureScreen(page, 'payouts-offline')
})

test('payout account', async ({ page, openApp, server }) => {
  const seller = await createSeller(server, { verified: 'approved' })
  async function confirmCode() {
    await page.getByLabel('6-digit code').waitFor()
    await page
      .getByLabel('6-digit code')
      .fill(await readOneTimeCode(server, seller.identifier))
    await page.getByRole('button', { name: 'Confirm account' }).click()
  }
  await openApp('/payouts', { seller })
  await page.getByRole('button', { name: 'Add payout account' }).click()
  await page.getByLabel('M-Pesa number').fill('0722 000 111')
  await captureScreen(page, 'payouts-account')
  await page.getByRole('button', { name: 'Continue' }).click()
  await confirmCode()

  await page.getByText('M-Pesa 0722 000 111').first().click()
  await page.getByRole('radio', { name: 'Bank' }).click()
  await page.getByRole('button', { name: /^Bank name/ }).click()
  await page.getByRole('radio', { name: 'Equity Bank' }).click()
  await page.getByLabel('Name on the account').fill('Amani Styles')
  await page.getByLabel('Account number').fill('0123')
  await page.getByRole('button', { name: 'Continue' }).click()
  await page.getByText("isn't a full account number").waitFor()
  await captureScreen(page, 'payouts-account-bank')
  await page.getByLabel('Account number').fill('0123 456 789 012')
  await page.getByRole('button', { name: 'Continue' }).click()
  await captureScreen(page, 'payouts-account-code')
  await confirmCode()
  await page.getByText('Payouts wait 24 hours', { exact: true }).waitFor()
  await captureScreen(page, 'payouts-held')
})

test('payouts of a Ugandan shop', async ({ page, openApp, server }) => {
  await openApp('/payouts', {
    seller: await signInDemoOwner(server, 'kampala-crafts'),
  })
  // The operator's screenshots may have sent this payout on the shared server.
  const payoutStatus = page.getByText(/^(On its way|Sent)$/)
  await payoutStatus.waitFor()
  await captureScreen(page, 'payouts-uganda')
  await page.getByText('Payout account').click()
  await page.getByLabel('Bank name').waitFor()
  await captureScreen(page, 'payouts-account-uganda')
  await page.goBack()
  await payoutStatus.click()
  await captureScreen(page, 'payouts-bank-transfer')
})

test('ID verification', async ({ page, openApp, server, seller, context }) => {
  await openApp('/id-verification', { seller })
  await page.getByText('Passport').waitFor()
  await captureScreen(page, 'id-form')
  await page.getByRole('button', { name: 'Add photo: Front' }).click()
  await captureScreen(page, 'id-photo-sheet')
  await page.reload()
  await fillIdForm(page, 'Amani Wekesa')
  await captureScreen(page, 'id-form-filled')
  await page.getByRole('button', { name: 'Send for approval' }).click()
  await page.getByRole('heading', { name: "We're checking your ID" }).waitFor()
  await captureScreen(page, 'id-pending')

  const operatorPage = await context.newPage()
  await signInOperator(operatorPage, server)
  await operatorPage.getByRole('link', { name: 'Amani Wekesa' }).click()
  await operatorPage
    .getByLabel('Reason')
    .fill('The name on the card is not the one you typed.')
  await operatorPage.getByRole('button', { name: 'Reject ID' }).click()
  await page.getByRole('button', { name: 'Send for approval' }).click()
  await captureScreen(page, 'id-rejected')

  await openApp('/id-verification', { seller: await signInDemoOwner(server) })
  await page.getByText('Your ID is approved').waitFor()
  await captureScreen(page, 'id-approved')
})

// These states take days or millions in sales to reach, so the demo's responses are edited.
for (const [block, balance] of [
  ['shop_suspended', 1_234_567_50],
  ['payouts_paused', 47_124_00],
  ['balance_negative', -1_950_00],
  ['balance_too_low', 72_00],
] as const) {
  test(`payouts blocked by ${block}`, async ({ page, openApp, server }) => {
    const seller = await signInDemoOwner(server)
    const summary = await seller.api.get('/payouts/summary')
    const [payout] = (await seller.api.get('/payouts')).items
    const items = ['held', 'checking', 'bank_transfer', 'cancelled'].map(
      (stage) => ({
        ...payout,
        id: stage,
        stage,
        status: 'scheduled',
        receipt: null,
      }),
    )
    await page.route(`${server.url}/**/payouts/summary`, (route) =>
      route.fulfill({ json: { ...summary, block, balance, nextPayout: null } }),
    )
    await page.route(`${server.url}/**/payouts`, (route) =>
      route.fulfill({ json: { items, nextCursor: null } }),
    )

    await openApp('/payouts', { seller })
    await page.getByText('Checking', { exact: true }).waitFor()
    if (block === 'balance_too_low')
      await page.getByRole('button', { name: 'Pay out now' }).click()
    await captureScreen(page, `payouts-${block.replaceAll('_', '-')}`)
  })
}
