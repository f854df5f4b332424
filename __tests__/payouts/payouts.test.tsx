import { screen, userEvent, waitFor } from '@testing-library/react-native'

import {
  createSeller,
  fillField,
  pressButton,
  readOneTimeCode,
  renderApp,
  setNetworkConnected,
  setUpApp,
  signInDemoOwner,
  type TestSeller,
} from '../support'

const server = setUpApp({ isSeeded: true })

async function requestMpesaCode(seller: TestSeller) {
  await renderApp('/payouts', { seller })
  await pressButton('Add payout account')
  await fillField('M-Pesa number', '0722 000 111')
  await pressButton('Continue')
  return screen.findByLabelText('6-digit code')
}

describe('Payouts', () => {
  it('pays out the balance after a confirmation', async () => {
    const seller = await signInDemoOwner(server)
    const { payableAmount } = await seller.api.get('/payouts/summary')
    await renderApp('/payouts', { seller })
    await pressButton('Pay out now')
    await pressButton(/^Send KES/)

    expect(
      await screen.findByText('Your payout is on its way'),
    ).toBeOnTheScreen()
    expect((await seller.api.get('/payouts')).items[0]).toMatchObject({
      amount: payableAmount,
      schedule: null,
    })
  })

  it('explains that a failed payout went back to the balance', async () => {
    await renderApp('/payouts', { seller: await signInDemoOwner(server) })
    await userEvent.press(await screen.findByText('Failed'))
    expect(
      await screen.findByText(/went back to your balance/),
    ).toBeOnTheScreen()
  })

  it('disables Pay out now offline', async () => {
    await renderApp('/payouts', { seller: await createSeller(server) })
    await screen.findByText('No payouts yet')
    await setNetworkConnected(false)
    await waitFor(() =>
      expect(
        screen.getByRole('button', { name: 'Pay out now' }),
      ).toBeDisabled(),
    )
  })

  it('disables the schedule offline', async () => {
    await renderApp('/payouts', { seller: await createSeller(server) })
    await screen.findByText('Schedule')
    await setNetworkConnected(false)
    await waitFor(() =>
      expect(screen.getByRole('button', { name: /^Schedule/ })).toBeDisabled(),
    )
  })

  it('changes the schedule', async () => {
    await renderApp('/payouts', { seller: await createSeller(server) })
    await userEvent.press(await screen.findByText('Schedule'))
    await userEvent.press(await screen.findByText('Daily'))
    await waitFor(() =>
      expect(screen.queryByText('Every Monday at 09:00')).not.toBeOnTheScreen(),
    )
    expect(screen.getByText('Every day at 09:00')).toBeOnTheScreen()
  })

  it('lists a sale with its fees on the statement', async () => {
    await renderApp('/payouts/statement', {
      seller: await signInDemoOwner(server),
    })
    expect(await screen.findAllByText('M-Pesa fee')).not.toHaveLength(0)
  })
})

describe('the payout account', () => {
  it('is saved with the texted code', async () => {
    const seller = await createSeller(server, { verified: 'approved' })
    const codeInput = await requestMpesaCode(seller)
    await userEvent.paste(
      codeInput,
      await readOneTimeCode(server, seller.identifier),
    )
    await pressButton('Confirm account')
    expect(await screen.findByText('M-Pesa 0722 000 111')).toBeOnTheScreen()
  })

  it('shows a wrong code beside the code field', async () => {
    const seller = await createSeller(server, { verified: 'approved' })
    const codeInput = await requestMpesaCode(seller)
    const code = await readOneTimeCode(server, seller.identifier)
    await userEvent.paste(codeInput, code === '000000' ? '111111' : '000000')
    await pressButton('Confirm account')
    expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen()
  })

  it("shows the server's refusal of an account number beside it", async () => {
    await renderApp('/payouts/destination', {
      seller: await createSeller(server, { country: 'UG' }),
    })
    await fillField('Bank name', 'Stanbic Uganda')
    await fillField('Name on the account', 'Amani Styles')
    await fillField('Account number', '12')
    await pressButton('Continue')
    expect(
      await screen.findByText(/isn't a full account number/),
    ).toBeOnTheScreen()
  })
})
