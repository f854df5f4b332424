import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker'

import {
  addProduct,
  createSeller,
  fillField,
  listProducts,
  mockPickedPhotos,
  PHOTO_PATH,
  pressButton,
  renderApp,
  restartApp,
  setUpApp,
  waitUntil,
} from '../support'

const server = setUpApp()

beforeEach(() => {
  jest.mocked(launchCameraAsync).mockReturnValue(new Promise(() => undefined))
  jest
    .mocked(getPendingResultAsync)
    .mockClear()
    .mockResolvedValue({
      canceled: false,
      assets: [{ uri: PHOTO_PATH, width: 3000, height: 4000 }],
    })
})

async function openCamera() {
  await pressButton('Take a photo')
  await waitUntil(async () =>
    (await AsyncStorage.getItem('rafu.camera-request'))?.includes('/product/'),
  )
}

function waitForProductWithPhoto(seller) {
  return waitUntil(async () =>
    (await listProducts(seller)).find(({ photos }) => photos.length > 0),
  )
}

describe('a restart while the camera is open', () => {
  it('opens a new product with the photo', async () => {
    const seller = await createSeller(server)
    await renderApp('/product/new', { seller })
    await openCamera()
    await restartApp('/')
    await screen.findByText('Cover')
    await fillField('Price', '900')
    await pressButton('Save product')

    expect((await waitForProductWithPhoto(seller)).photos).toHaveLength(1)
  })

  it('adds the photo to the product that was being edited', async () => {
    const seller = await createSeller(server)
    const { id } = await addProduct(seller)
    await renderApp(`/product/${id}`, { seller })
    await pressButton('Add photo')
    await openCamera()
    await restartApp('/')
    await screen.findByText('Cover')
    await pressButton('Save changes')

    expect(await waitForProductWithPhoto(seller)).toMatchObject({ id })
  })

  it('reports the loss when Android has no pending result', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(null)
    await renderApp('/product/new', { seller: await createSeller(server) })
    await openCamera()
    await restartApp('/')

    expect(await screen.findByText(/the photo was lost/)).toBeOnTheScreen()
  })
})

it('ignores a pending result that no product editor requested, such as an ID photo', async () => {
  mockPickedPhotos()
  await renderApp('/product/new', { seller: await createSeller(server) })
  await pressButton('Take a photo')
  await screen.findByText('Cover')
  await restartApp('/products')
  await screen.findByText('Add your first product')

  expect(getPendingResultAsync).not.toHaveBeenCalled()
})
