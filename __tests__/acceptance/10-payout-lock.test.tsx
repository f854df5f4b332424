import { screen, userEvent, within } from '@testing-library/react-native'

import { createSeller, renderApp, setUpApp } from '../support'

const server = setUpApp()

it('blocks a payout request with a notice to finish ID approval while verification is pending', async () => {
  const seller = await createSeller(server, { verified: 'pending' })
  await renderApp('/more', { seller })

  await userEvent.press(await screen.findByText('Payouts'))
  await userEvent.press(
    await screen.findByRole('button', { name: 'Pay out now' }),
  )

  const notice = within(
    await screen.findByLabelText('Finish ID approval first'),
  )
  expect(notice.getByText(/payouts open once it's approved/)).toBeOnTheScreen()
  await expect(seller.api.post('/payouts')).rejects.toThrow(
    'id_approval_required',
  )
  expect((await seller.api.get('/payouts')).items).toEqual([])
})
