import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'

import {
  addProduct,
  addProducts,
  createSeller,
  fillField,
  listProducts,
  mockPickedPhotos,
  pressButton,
  renderApp,
  setNetworkConnected,
  setUpApp,
} from '../support'

const server = setUpApp()

async function openList() {
  const seller = await createSeller(server)
  for (const name of ['Kikoi', 'Kiondo', 'Sandals'])
    await addProduct(seller, { name })
  const app = await renderApp('/products', { seller })
  await screen.findByText('Sandals')
  return { seller, ...app }
}

async function selectTwoProducts() {
  await userEvent.longPress(screen.getByRole('button', { name: 'Kikoi' }))
  await userEvent.press(screen.getByRole('checkbox', { name: 'Kiondo' }))
}

describe('products list', () => {
  it('searches the cached list while offline', async () => {
    await openList()
    setNetworkConnected(false)
    await pressButton('Search')
    await fillField('Name or item number', 'KIONDO')
    await waitFor(() => expect(screen.queryByText('Sandals')).toBeNull())
    expect(screen.getByText('Kiondo')).toBeOnTheScreen()
  })

  it('changes a price in a sheet', async () => {
    const { seller } = await openList()
    await pressButton(/^Change the price of Sandals/)
    await fillField('Price', '1200/=')
    await pressButton('Save price')
    await screen.findByText('Saved')
    expect(screen.getByText('KES 1,200')).toBeOnTheScreen()
    expect((await listProducts(seller))[0]).toMatchObject({ price: 1_200_00 })
  })

  it('marks the selected products sold out', async () => {
    const { seller } = await openList()
    await selectTwoProducts()
    await pressButton('Mark sold out')
    await pressButton('Set stock to 0')
    await screen.findByText('Saved')
    expect((await listProducts(seller)).map(({ soldOut }) => soldOut)).toEqual([
      false,
      true,
      true,
    ])
  })

  it('counts products that were hidden offline at once', async () => {
    await openList()
    setNetworkConnected(false)
    await selectTwoProducts()
    await pressButton('Hide')
    await userEvent.press(await screen.findByRole('tab', { name: 'Hidden 2' }))
    expect(screen.getAllByText('Waiting to sync')).toHaveLength(2)
    expect(screen.queryByText('Sandals')).toBeNull()
  })

  it("copies the site's link", async () => {
    const { seller } = await openList()
    await pressButton('More actions')
    await pressButton('Share your site')
    await pressButton('Copy link')
    expect(setStringAsync).toHaveBeenLastCalledWith(seller.business.siteUrl)
  })
})

describe('bulk add', () => {
  async function choosePhotos(photoCount: number, existingProductCount = 0) {
    const seller = await createSeller(server)
    await addProducts(seller, existingProductCount)
    const app = await renderApp('/product/bulk', { seller })
    await screen.findByText(
      `${10 - existingProductCount} more products fit on your Free plan.`,
    )
    mockPickedPhotos(photoCount)
    await pressButton('Choose photos')
    await screen.findByLabelText('Price of item 1')
    return { seller, ...app }
  }

  it('takes only as many photos as the Free plan has room for', async () => {
    await choosePhotos(5, 8)
    expect(
      screen.getByRole('button', { name: 'Add 2 products' }),
    ).toBeOnTheScreen()
  })

  it('queues nothing while a price is missing', async () => {
    const { seller } = await choosePhotos(2)
    await fillField('Price of item 1', '500')
    await pressButton('Add 2 products')
    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen()
    expect(await listProducts(seller)).toEqual([])
  })

  it('keeps each price with its photo when a row is removed', async () => {
    const { seller } = await choosePhotos(3)
    for (const number of [1, 2, 3])
      await fillField(`Price of item ${number}`, `${number}00`)
    await fillField('Size of item 3', 'XL')
    await pressButton('Remove item 2')
    await pressButton('Add 2 products')
    await screen.findByText('Your new items are on your site')
    expect(await listProducts(seller)).toMatchObject([
      { name: 'Item 2', price: 300_00, variants: [{ size: 'XL', stock: 1 }] },
      { name: 'Item 1', price: 100_00 },
    ])
  })

  it('shares a status image with its caption, then steps to the next item', async () => {
    const { device } = await choosePhotos(2)
    for (const number of [1, 2])
      await fillField(`Price of item ${number}`, '500')
    await pressButton('Add 2 products')
    await pressButton('Share them to your status')
    await screen.findByLabelText('Preview of the status image')
    await pressButton('Share image')

    await screen.findByText('Status image 2 of 2')
    expect(setStringAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Item 1, KES 500\. .*\/t\/\w+$/),
    )
    expect(device.shareSheet.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ mimeType: 'image/jpeg' }),
    )
  })
})
