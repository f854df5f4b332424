import { act, screen, userEvent, waitFor } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

import {
  createSeller,
  mockPickedPhotos,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  setNetworkConnected,
  setUpApp,
} from '../support'

const server = setUpApp()

async function openDesigner() {
  const seller = await createSeller(server)
  await renderApp('/site-designer', { seller })
  await screen.findByRole('radio', { name: 'Classic' })
  return seller
}

async function replaceText(label: string | RegExp, text: string) {
  const input = screen.getAllByLabelText(label)[0]!
  await userEvent.clear(input)
  await userEvent.paste(input, text)
}

function publishSite() {
  return pressButton('Save and publish')
}

function getPreviewHtml(): string {
  return screen.getByTestId('web-view', { includeHiddenElements: true }).props
    .source.html
}

describe('site designer', () => {
  it('previews a draft without publishing it', async () => {
    const seller = await openDesigner()

    await userEvent.press(screen.getByRole('radio', { name: 'Bold' }))

    await waitFor(() =>
      expect(getPreviewHtml()).toContain('class="theme-bold"'),
    )
    expect((await seller.api.get('')).theme).toBe('classic')
  })

  it('publishes the theme, a typed colour, a logo and the headline', async () => {
    const seller = await openDesigner()
    await userEvent.press(screen.getByRole('radio', { name: 'Market' }))
    await pressTab('Colours')
    await replaceText('Main colour', ' fc0 ')
    await pressTab('Images')
    mockPickedPhotos(1)
    await userEvent.press(screen.getByText('Logo'))
    await userEvent.press(await screen.findByText('Choose from library'))
    await screen.findByText('Change')
    await pressTab('Text')
    await replaceText(/Headline/, 'Fresh on Friday')

    await publishSite()

    await screen.findByText('Your site is updated')
    expect(await seller.api.get('')).toMatchObject({
      theme: 'market',
      colors: { primary: '#ffcc00' },
      logoImageId: expect.any(String),
      headline: 'Fresh on Friday',
    })
  })

  it('returns to an invalid colour with its message', async () => {
    await openDesigner()
    await pressTab('Colours')
    await replaceText('Main colour', 'teal')
    await pressTab('Theme')

    await publishSite()

    expect(
      await screen.findByText('Enter a colour code like #0F4C4F.'),
    ).toBeOnTheScreen()
    expect(screen.getByDisplayValue('teal')).toBeOnTheScreen()
  })

  it("closes the full preview on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener')
    await openDesigner()
    await pressButton('Open the full preview')
    await screen.findByRole('button', { name: 'Back to editing' })

    const [, handleBackPress] = addListener.mock.lastCall!
    act(() => void handleBackPress())

    expect(screen.getByRole('radio', { name: 'Classic' })).toBeOnTheScreen()
  })

  it('keeps an offline save across a restart, and publishes it on reconnection', async () => {
    const seller = await openDesigner()
    await setNetworkConnected(false)
    await userEvent.press(screen.getByRole('radio', { name: 'Boutique' }))
    await publishSite()
    await screen.findByText(/Saved on this phone/)

    await restartApp('/site-designer')
    expect(await screen.findByRole('radio', { name: 'Boutique' })).toBeChecked()
    await setNetworkConnected(true)

    await waitFor(async () =>
      expect((await seller.api.get('')).theme).toBe('boutique'),
    )
  })
})

describe('business settings', () => {
  it('saves the name and the WhatsApp number', async () => {
    const seller = await createSeller(server)
    await renderApp('/business-settings', { seller })
    await screen.findByLabelText('Business name')
    await replaceText('Business name', 'Amani Wear')
    await replaceText('WhatsApp number', '0722 000 111')

    await userEvent.press(screen.getByRole('button', { name: 'Save changes' }))

    await screen.findByText('Saved')
    expect(await seller.api.get('')).toMatchObject({
      name: 'Amani Wear',
      whatsappNumber: '+254722000111',
    })
  })
})
