import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { launchImageLibraryAsync } from 'expo-image-picker'

import {
  addProduct,
  addProducts,
  createSeller,
  fillField,
  listProducts,
  mockPickedPhotos,
  pressButton,
  renderApp,
  restartApp,
  setNetworkConnected,
  setUpApp,
  waitUntil,
  type TestSeller,
} from '../support'

const server = setUpApp()

async function openEditor() {
  const seller = await createSeller(server)
  const product = await addProduct(seller, { name: 'Kiondo' })
  const app = await renderApp('/products', { seller })
  await pressButton('Kiondo')
  await screen.findByText(/^You receive/)
  return { seller, product, ...app }
}

function sellOut(seller: TestSeller, productId: string) {
  return seller.api.post('/product-actions', {
    action: 'mark_sold_out',
    productIds: [productId],
  })
}

async function saveAndListProducts(
  seller: TestSeller,
  buttonName = 'Save changes',
) {
  await pressButton(buttonName)
  await screen.findByText('Saved')
  return listProducts(seller)
}

describe('product editor', () => {
  it('shows what the seller receives for the typed price', async () => {
    await openEditor()
    await fillField('Price', 'Ksh 2 000')
    expect(
      await screen.findByText(
        'You receive KES 1,930 by M-Pesa, KES 2,000 in cash',
      ),
    ).toBeOnTheScreen()
  })

  it('does not write stock when only the price changed', async () => {
    const { seller, product } = await openEditor()
    await fillField('Price', '900')
    await sellOut(seller, product.id)
    expect(await saveAndListProducts(seller)).toMatchObject([
      { price: 900_00, soldOut: true },
    ])
  })

  it('saves a variant for each size and colour, typed ones included', async () => {
    const { seller } = await openEditor()
    await pressButton('Add sizes or colours')
    await userEvent.press(await screen.findByRole('checkbox', { name: 'M' }))
    await fillField('Other sizes', '38, m')
    await fillField('Other colours', 'Teal')
    await pressButton('Done')
    await pressButton('Increase 38 · Teal')

    const [product] = await saveAndListProducts(seller)
    expect(product!.variants).toMatchObject([
      { size: 'M', color: 'Teal', stock: 1 },
      { size: '38', color: 'Teal', stock: 2 },
    ])
  })

  it.each([
    ['Make it the cover', [1, 0, 2]],
    ['Move right', [0, 2, 1]],
    ['Remove photo', [0, 2]],
  ])(
    'saves "%s" on the second of three photos',
    async (action, expectedIndexes) => {
      const { seller } = await openEditor()
      mockPickedPhotos(3)
      await pressButton('Add photo')
      await pressButton('Choose from library')
      await screen.findByText('Cover')
      await pressButton('Save changes')
      const { photos } = await waitUntil(async () =>
        (await listProducts(seller)).find(
          (product) => product.photos.length === 3,
        ),
      )

      await pressButton('Kiondo')
      await pressButton('Photo 2')
      await pressButton(action)
      await pressButton('Save changes')
      await waitFor(async () =>
        expect(await listProducts(seller)).toMatchObject([
          { photos: expectedIndexes.map((index) => photos[index]) },
        ]),
      )
    },
  )

  it.each([
    ['a size that is too long', 'x'.repeat(31), /^Keep each one to 30/],
    ['101 sizes', [...Array(101).keys()].join(), /^That makes 101/],
  ])('refuses %s', async (_description, sizes, expectedMessage) => {
    await openEditor()
    await pressButton('Add sizes or colours')
    await fillField('Other sizes', sizes)
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled()
  })

  it('cannot be saved while picked photos are still being prepared', async () => {
    await openEditor()
    jest
      .mocked(launchImageLibraryAsync)
      .mockReturnValueOnce(new Promise(() => undefined))
    await pressButton('Add photo')
    await pressButton('Choose from library')
    expect(
      await screen.findByRole('button', { name: 'Save changes', busy: true }),
    ).toBeOnTheScreen()
  })

  it.each([
    ['Keep the current stock', 0],
    ['Use what I entered', 2],
  ])('resolves a stock conflict with "%s"', async (choice, expectedStock) => {
    const { seller, product } = await openEditor()
    await pressButton('Increase In stock')
    await sellOut(seller, product.id)
    await pressButton('Save changes')
    await screen.findByText('Was 1, now 0. You entered 2.')
    expect(await saveAndListProducts(seller, choice)).toMatchObject([
      { variants: [{ stock: expectedStock }] },
    ])
  })

  it('asks before discarding changes', async () => {
    await openEditor()
    await fillField('Name', 'Basket')
    await pressButton('Back')
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })

  it('deletes a product after a confirmation', async () => {
    const { seller } = await openEditor()
    await pressButton('Delete product')
    await screen.findByText('Delete Kiondo?')
    await pressButton('Delete product')
    expect(await screen.findByText('Add your first product')).toBeOnTheScreen()
    expect(await listProducts(seller)).toEqual([])
  })
})

describe('product editor, offline', () => {
  it('edits a product that was created offline, and syncs both after a restart', async () => {
    const seller = await createSeller(server)
    await renderApp('/products', { seller })
    await screen.findByText('Add your first product')
    setNetworkConnected(false)
    mockPickedPhotos()
    await pressButton('Add from photo')
    await pressButton('Take a photo')
    await screen.findByText('Cover')
    await fillField('Price', '700')
    await pressButton('Save product')

    await pressButton('New item')
    await fillField('Name', 'Bucket hat')
    await pressButton('Increase In stock')
    await pressButton('Save changes')
    await screen.findByRole('button', { name: 'Bucket hat' })
    await restartApp('/products')
    expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen()

    setNetworkConnected(true)
    await screen.findByText('No. 1 · 2 in stock')
    await waitFor(() =>
      expect(screen.queryByText('Waiting to sync')).not.toBeOnTheScreen(),
    )
    expect(await listProducts(seller)).toMatchObject([
      {
        name: 'Bucket hat',
        price: 700_00,
        photos: [{}],
        variants: [{ stock: 2 }],
      },
    ])
  })

  it('does not bring back a sold item, and Fix keeps the rest of the edit', async () => {
    const { seller, product } = await openEditor()
    setNetworkConnected(false)
    await pressButton('Increase In stock')
    await fillField('Price', '900')
    await pressButton('Save changes')
    await screen.findByText('Saved on this phone. Waiting to sync.')
    await sellOut(seller, product.id)
    setNetworkConnected(true)

    await pressButton(/1 change was not saved/)
    expect(await listProducts(seller)).toMatchObject([
      { price: 1_500_00, soldOut: true },
    ])
    await pressButton('Fix')
    await pressButton('Save changes')
    await pressButton('Keep the current stock')
    await screen.findByText('Everything is synced')
    expect(await listProducts(seller)).toMatchObject([
      { price: 900_00, soldOut: true },
    ])
  })

  it('fixes a refused new product with its photo', async () => {
    const seller = await createSeller(server)
    await renderApp('/products', { seller })
    mockPickedPhotos()
    await pressButton('Add from photo')
    await pressButton('Take a photo')
    await screen.findByText('Cover')
    setNetworkConnected(false)
    await fillField('Price', '700')
    await pressButton('Save product')
    await screen.findByText('Waiting to sync')
    await addProducts(seller, 10)
    setNetworkConnected(true)

    await pressButton(/1 change was not saved/)
    await pressButton('Fix')
    await userEvent.press(
      await screen.findByRole('switch', { name: 'Show on my site' }),
    )
    await pressButton('Save product')
    await screen.findByText('Everything is synced')
    expect((await listProducts(seller))[0]).toMatchObject({
      price: 700_00,
      active: false,
      photos: [{}],
    })
  })

  it('opens Plan for the 11th product instead of queueing it', async () => {
    const seller = await createSeller(server)
    await addProducts(seller, 10)
    const { getPathname } = await renderApp('/product/new', { seller })
    await pressButton('Take a photo')
    await screen.findByText('Your Free plan is full')
    setNetworkConnected(false)
    await fillField('Price', '700')
    await pressButton('Save product')
    await waitFor(() => expect(getPathname()).toBe('/plan'))
  })
})
