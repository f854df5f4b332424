import { readdirSync } from 'node:fs'

import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'
import { TextInput } from 'react-native'

import { getBulkDraft } from '@/lib/products/bulk-draft'
import { signOut } from '@/lib/session'

import {
  addProducts,
  createSeller,
  fillField,
  listProducts,
  mockPickedPhotos,
  pressButton,
  renderApp,
  restartApp,
  setUpApp,
} from '../support'

const server = setUpApp()

async function choosePhotos(photoCount: number, existingProductCount = 0) {
  const seller = await createSeller(server)
  await addProducts(seller, existingProductCount)
  const app = await renderApp('/product/bulk', { seller })
  await screen.findByText(
    `${10 - existingProductCount} more products fit on your Free plan.`,
  )
  mockPickedPhotos(photoCount)
  await pressButton('Choose photos')
  await screen.findByRole('button', { name: 'Discard all' })
  return { seller, ...app }
}

describe('bulk add', () => {
  it('takes only as many photos as the Free plan allows', async () => {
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
    await screen.findByText('Your new items are live')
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

  it('leaves a deleted item out of the status images', async () => {
    await choosePhotos(3)
    for (const number of [1, 2, 3])
      await fillField(`Price of item ${number}`, '500')
    await pressButton('Add 3 products')
    await screen.findByText('Your new items are live')

    fireEvent.press(await screen.findByText('Item 2'))
    await pressButton('Delete product')
    await screen.findByText('Delete Item 2?')
    await pressButton('Delete product')
    await pressButton('Share them to your status')

    expect(await screen.findByText('Status image 1 of 2')).toBeOnTheScreen()
  })

  it('moves Next to the following price and keeps the keyboard open', async () => {
    await choosePhotos(2)
    const focusInput = jest.mocked(TextInput.prototype.focus).mockClear()
    const firstPrice = screen.getByLabelText('Price of item 1')

    fireEvent(firstPrice, 'submitEditing')

    expect(focusInput.mock.contexts.at(-1)).toHaveProperty(
      ['props', 'aria-label'],
      'Price of item 2',
    )
    expect(firstPrice).toHaveProp('submitBehavior', 'submit')
  })
})

describe('a bulk draft', () => {
  it('keeps its photos and typed prices through a restart', async () => {
    const { seller } = await choosePhotos(2)
    await fillField('Price of item 1', '1,200')

    await restartApp('/products')
    await pressButton('Finish adding')
    await fillField('Price of item 2', '450')
    await pressButton('Add 2 products')

    await screen.findByText('Your new items are live')
    expect(await listProducts(seller)).toMatchObject([
      { price: 450_00, photos: [expect.anything()] },
      { price: 1_200_00, photos: [expect.anything()] },
    ])
  })

  it('is deleted with its files once its products are uploaded', async () => {
    const { device } = await choosePhotos(1)
    await fillField('Price of item 1', '500')

    await pressButton('Add 1 product')

    await screen.findByText('Your new items are live')
    await waitFor(() =>
      expect(readdirSync(device.durableDirectory)).toEqual([]),
    )
    expect(screen.queryByText('Finish adding')).toBeNull()
  })

  it('leaves no file once it is discarded', async () => {
    const { device } = await choosePhotos(2)

    await pressButton('Discard all')
    await screen.findByText('Discard these 2 photos and their prices?')
    await pressButton('Discard all')

    await screen.findByText('One photo, one price')
    expect(readdirSync(device.durableDirectory)).toEqual([])
  })

  it('is deleted with its files on sign-out', async () => {
    const { seller, device } = await choosePhotos(2)
    await fillField('Price of item 1', '500')

    await signOut()

    await screen.findByRole('button', { name: 'Send code' })
    expect(getBulkDraft(seller.business.id)).toEqual([])
    expect(readdirSync(device.durableDirectory)).toEqual([])
  })

  it('cannot be submitted once it has outgrown the Free plan', async () => {
    const { seller } = await choosePhotos(2, 8)
    // A submission that fails validation does not lift the limit.
    await pressButton('Add 2 products')
    await screen.findAllByText('Fill this in.')

    await addProducts(seller, 1)

    await screen.findByText('1 more product fits on your Free plan.')
    expect(
      screen.getByRole('button', { name: 'Add 2 products' }),
    ).toBeDisabled()
  })
})
