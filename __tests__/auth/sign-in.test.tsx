import { fireEvent, screen, userEvent } from '@testing-library/react-native'
import { Linking } from 'react-native'

import {
  createPhoneNumber,
  createSeller,
  pressButton,
  readOneTimeCode,
  renderApp,
  setUpApp,
  signInUser,
} from '../support'

const server = setUpApp()

async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

async function requestCode(
  typedIdentifier: string,
  identifier = typedIdentifier,
) {
  await renderApp('/sign-in')
  await enterText('Phone number', typedIdentifier)
  await pressButton('Send code')
  await screen.findByText('Enter your code')
  const code = await readOneTimeCode(server, identifier)
  return { code, wrongCode: code === '000000' ? '111111' : '000000' }
}

describe('sign-in', () => {
  it('leads a new user to Create business', async () => {
    const phone = createPhoneNumber()
    const { code } = await requestCode(` 0${phone.slice(4)} `, phone)
    await enterText('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`)
    expect(await screen.findByText('Set up your shop')).toBeOnTheScreen()
  })

  it('leads a seller to the business picker', async () => {
    const seller = await createSeller(server)
    await enterText('6-digit code', (await requestCode(seller.identifier)).code)
    expect(await screen.findByText('Sales this month')).toBeOnTheScreen()
  })

  it('accepts an email address in any letter case', async () => {
    await requestCode(' Amina@Example.com', 'amina@example.com')
    expect(screen.getByText('amina@example.com')).toBeOnTheScreen()
  })

  it('keeps an incomplete number and explains it', async () => {
    await renderApp('/sign-in')
    await enterText('Phone number', '0712 34')
    await pressButton('Send code')
    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Enter a mobile number/,
    )
    expect(screen.getByDisplayValue('0712 34')).toBeOnTheScreen()
  })

  it('offers no new code until the countdown ends', async () => {
    await requestCode(createPhoneNumber())
    expect(screen.getByText(/Send a new code in 0:\d\d/)).toBeOnTheScreen()
  })

  it('sends a new code once the countdown has ended', async () => {
    await renderApp(
      '/verify-code?identifier=resend%40example.com&resendAfterSeconds=0',
    )
    await pressButton('Send a new code')
    expect(await screen.findByText('New code sent')).toBeOnTheScreen()
  })

  it('locks code entry after five wrong codes', async () => {
    const { wrongCode } = await requestCode(createPhoneNumber())
    for (const remainingAttempts of [
      /4 tries/,
      /3 tries/,
      /2 tries/,
      /1 try/,
    ]) {
      await enterText('6-digit code', wrongCode)
      await screen.findByText(remainingAttempts)
    }
    await enterText('6-digit code', wrongCode)
    expect(await screen.findByText(/try again in 1[45]:\d\d/)).toBeOnTheScreen()
  })

  it('opens the privacy policy', async () => {
    await renderApp('/sign-in')
    await pressButton('Privacy policy')
    expect(Linking.openURL).toHaveBeenLastCalledWith(`${server.url}/privacy`)
  })

  it('switches to Swahili', async () => {
    await renderApp('/sign-in')
    await pressButton('Kiswahili')
    expect(await screen.findByText('Tuma msimbo')).toBeOnTheScreen()
  })
})

describe('create business', () => {
  async function openForm() {
    const user = await signInUser(server)
    await renderApp('/businesses/new', { seller: user })
    return user
  }

  it('creates a shop from its name alone', async () => {
    const user = await openForm()
    await enterText('Business name', "Wanjirũ's Closet")
    await screen.findByText(/wanjirus-closet is available/)
    await pressButton('Create business')
    await screen.findByRole('tab', { name: 'More' })
    expect((await user.userApi.get('/businesses')).items).toMatchObject([
      {
        name: "Wanjirũ's Closet",
        slug: 'wanjirus-closet',
        currency: 'KES',
        whatsappNumber: user.identifier,
      },
    ])
  })

  it('reports a taken link while typing', async () => {
    const { business } = await createSeller(server)
    await openForm()
    await enterText('Shop link', business.slug.toUpperCase())
    expect(await screen.findByRole('alert')).toHaveTextContent(/is taken/)
  })

  it('keeps an edited link when the name changes', async () => {
    await openForm()
    await enterText('Shop link', 'my-link')
    await enterText('Business name', 'Other Name')
    expect(screen.getByLabelText('Shop link')).toHaveDisplayValue('my-link')
  })

  it("selects the chosen country's currency", async () => {
    await openForm()
    await pressButton(/^Country/)
    await userEvent.press(await screen.findByRole('radio', { name: 'Uganda' }))
    expect(await screen.findByRole('radio', { name: 'UGX' })).toBeChecked()
  })
})
