import { randomUUID } from 'node:crypto'

import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native'

import {
  createSeller,
  listMessages,
  pressButton,
  renderApp,
  setNetworkConnected,
  setUpApp,
  type TestSeller,
} from '../support'
import { holdNextRequest } from '../support/network-faults'
import {
  createDraft,
  editDraft,
  joinEmailList,
} from '../support/test-marketing'

const AUTOSAVE_WAIT = { timeout: 15_000 }

const server = setUpApp()

async function openComposer(subscriberAddresses: string[] = []) {
  const seller = await createSeller(server, { plan: 'business' })
  for (const address of subscriberAddresses)
    await joinEmailList(seller, address)
  await renderApp('/email-marketing', { seller })
  await pressButton('New campaign')
  fireEvent.changeText(await screen.findByLabelText('Subject'), 'Big sale')
  return seller
}

function typeBody(html: string) {
  fireEvent.changeText(
    screen.getByTestId('rich-text-editor'),
    `<html>${html}</html>`,
  )
}

describe('subscribers', () => {
  async function openSubscribers() {
    const seller = await createSeller(server)
    await joinEmailList(seller, 'amina@example.com')
    await joinEmailList(seller, 'brian@example.com')
    await renderApp('/email-marketing', { seller })
    await screen.findByText('amina@example.com')
  }

  it('filters the list by search', async () => {
    await openSubscribers()
    fireEvent.changeText(screen.getByPlaceholderText('Search by email'), 'BRI')
    await waitFor(() =>
      expect(screen.queryByText('amina@example.com')).not.toBeOnTheScreen(),
    )
    expect(screen.getByText('brian@example.com')).toBeOnTheScreen()
  })

  it('unsubscribes a buyer after confirmation', async () => {
    await openSubscribers()
    await userEvent.press(screen.getByText('amina@example.com'))
    await pressButton('Unsubscribe them')
    await screen.findByText('Stop emailing this buyer?')
    await pressButton('Unsubscribe them')
    expect(
      await screen.findByRole('tab', { name: 'Subscribers 1' }),
    ).toBeOnTheScreen()
  })
})

describe('campaigns', () => {
  it('shows the plan lock on Starter', async () => {
    await renderApp('/email-marketing', {
      seller: await createSeller(server, { plan: 'starter' }),
    })
    await userEvent.press(await screen.findByRole('tab', { name: /Campaigns/ }))
    expect(await screen.findByText('Business and Pro plans')).toBeOnTheScreen()
    expect(screen.queryByText('New campaign')).not.toBeOnTheScreen()
  })

  it('needs a message before the preview', async () => {
    await openComposer()
    typeBody('<p> </p>')
    await pressButton('Preview')
    expect(await screen.findByText('Write your message.')).toBeOnTheScreen()
  })

  it('saves a draft when the composer is closed', async () => {
    const seller = await openComposer()
    await pressButton('Back')
    expect(await screen.findByText('Draft')).toBeOnTheScreen()
    expect((await seller.api.get('/campaigns')).items).toMatchObject([
      { subject: 'Big sale', status: 'draft' },
    ])
  })

  it('saves a draft after a pause in typing', async () => {
    const seller = await openComposer()
    await screen.findByText('Draft saved', {}, AUTOSAVE_WAIT)
    expect((await seller.api.get('/campaigns')).items).toHaveLength(1)
  })

  it('finds no change when the editor reformats an opened draft', async () => {
    const seller = await createSeller(server, { plan: 'business' })
    const { id } = await seller.api.put(`/campaigns/${randomUUID()}`, {
      subject: 'Big sale',
      bodyHtml: '<p>Hello</p><br><p>Bye</p>',
    })
    await renderApp(`/campaigns/${id}`, { seller })
    await screen.findByText('Edit draft')
    typeBody('\n<p>Hello</p>\n<br>\n<p>Bye</p>\n')
    expect(screen.getByText('Draft saved')).toBeOnTheScreen()
  })

  it('asks before closing a draft that cannot be saved offline', async () => {
    await openComposer()
    await setNetworkConnected(false)
    await pressButton('Back')
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })

  it('deletes a draft whose autosave has not reached the server', async () => {
    const seller = await createSeller(server, { plan: 'business' })
    await createDraft(seller)
    await renderApp('/email-marketing', { seller })
    await userEvent.press(await screen.findByText('New baskets are in'))
    const saveRequest = holdNextRequest()
    fireEvent.changeText(await screen.findByLabelText('Subject'), 'Changed')
    await saveRequest.waitUntilHeld()

    await pressButton('Delete draft')
    await screen.findByText('Delete this draft?')
    await pressButton('Delete draft')
    saveRequest.release()

    expect(
      await screen.findByText("Tell your buyers what's new"),
    ).toBeOnTheScreen()
  })

  it('sends a test to a typed address', async () => {
    await openComposer()
    typeBody('<p>Come early</p>')
    await pressButton('Preview')
    await pressButton('Send me a test')
    fireEvent.changeText(
      await screen.findByLabelText('Your email'),
      'Owner@example.com ',
    )
    await pressButton('Send test')
    await waitFor(async () =>
      expect(await listMessages(server, 'owner@example.com')).toHaveLength(1),
    )
  })

  it('sends after confirming the recipient count, and reports the result', async () => {
    await openComposer(['faith@example.com', 'kevin@example.com'])
    typeBody('<p>Come <b>early</b></p>')
    await pressButton('Preview')
    await pressButton('Send to 2 subscribers')
    await screen.findByText('Send to 2 subscribers?')
    await pressButton('Send now')

    expect(await screen.findByText('of 2 emails sent')).toBeOnTheScreen()
    expect(await screen.findByText('Sent')).toBeOnTheScreen()
    expect(await listMessages(server, 'faith@example.com')).toHaveLength(1)
  })
})

describe('a draft that is open on two phones', () => {
  async function openDraft() {
    const seller = await createSeller(server, { plan: 'business' })
    const draft = await createDraft(seller)
    await renderApp(`/campaigns/${draft.id}`, { seller })
    await screen.findByDisplayValue(draft.subject)
    return { seller, draft }
  }

  async function listSubjects(seller: TestSeller) {
    const { items } = await seller.api.get('/campaigns')
    return items.map(({ subject }) => subject).sort()
  }

  it("shows the other phone's text until the first edit", async () => {
    const { seller, draft } = await openDraft()
    await editDraft(seller, draft, 'Theirs')
    await joinEmailList(seller, 'refetch@example.com')
    expect(await screen.findByDisplayValue('Theirs')).toBeOnTheScreen()
  })

  it('keeps both texts when both phones edit it', async () => {
    const { seller, draft } = await openDraft()
    await setNetworkConnected(false)
    fireEvent.changeText(screen.getByLabelText('Subject'), 'Mine')
    await editDraft(seller, draft, 'Theirs')
    await setNetworkConnected(true)

    await screen.findByText(/was changed on another phone/, {}, AUTOSAVE_WAIT)
    await pressButton('Save as a new draft')

    await screen.findByRole('button', { name: 'Preview' })
    expect(await listSubjects(seller)).toEqual(['Mine', 'Theirs'])
  })

  it('keeps the typed text when the other phone sends it', async () => {
    const { seller, draft } = await openDraft()
    await setNetworkConnected(false)
    fireEvent.changeText(screen.getByLabelText('Subject'), 'Mine')
    await joinEmailList(seller, 'sent@example.com')
    await seller.api.post(`/campaigns/${draft.id}/send`)
    await setNetworkConnected(true)

    await screen.findByText(/was sent from another phone/, {}, AUTOSAVE_WAIT)
    expect(screen.getByDisplayValue('Mine')).toBeOnTheScreen()
  })
})
