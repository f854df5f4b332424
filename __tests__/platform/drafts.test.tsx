import { readdirSync } from 'node:fs'

import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker'

import { deleteBusinessData, signOut } from '@/lib/session'
import { useDraftStore } from '@/stores/draft.store'

import {
  addProduct,
  addStaffMember,
  createSeller,
  fillField,
  listProducts,
  mockPickedPhotos,
  PHOTO_PATH,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  setNetworkConnected,
  setUpApp,
  waitUntil,
} from '../support'
import { holdNextResponse } from '../support/network-faults'
import { createDraft, editDraft } from '../support/test-marketing'
import { addVariant } from '../support/test-orders'

const server = setUpApp()

beforeEach(() => {
  mockPickedPhotos()
  jest.mocked(getPendingResultAsync).mockResolvedValue(null)
})

async function openCameraWithoutResult() {
  const cameraOpened = new Promise<void>((resolve) =>
    jest.mocked(launchCameraAsync).mockImplementationOnce(() => {
      resolve()
      return new Promise(() => undefined)
    }),
  )
  await pressButton('Take a photo')
  await cameraOpened
}

async function startNewProduct(seller) {
  const { device } = await renderApp('/product/new', { seller })
  await pressButton('Take a photo')
  await screen.findByText('Cover')
  await fillField('Price', '900')
  return device
}

async function waitForNoDrafts(device) {
  await waitFor(() => expect(useDraftStore.getState().drafts).toEqual([]))
  await waitFor(() => expect(readdirSync(device.durableDirectory)).toEqual([]))
}

describe('a restart while the camera is open', () => {
  it('restores the text, the earlier photo and the photo that the camera wrote', async () => {
    const seller = await createSeller(server)
    const device = await startNewProduct(seller)
    await pressButton('Add photo')
    await openCameraWithoutResult()
    device.fileStorage.listPickedFiles.mockReturnValue([PHOTO_PATH])

    await restartApp('/')
    await screen.findByRole('button', { name: 'Photo 2' })
    await screen.findByRole('button', { name: 'Save product', busy: false })
    await pressButton('Save product')

    expect(
      await waitUntil(async () => (await listProducts(seller))[0]),
    ).toMatchObject({ price: 900_00, photos: [{}, {}] })
  })

  it("gives Android's pending result to the field that asked for it", async () => {
    await renderApp('/id-verification', { seller: await createSeller(server) })
    await pressButton('Add photo: Back')
    await openCameraWithoutResult()
    jest.mocked(getPendingResultAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: PHOTO_PATH, width: 3000, height: 4000 }],
    })

    await restartApp('/')

    expect(
      await screen.findByRole('button', { name: 'Change photo: Back' }),
    ).toBeOnTheScreen()
  })

  it('says so when no photo was taken', async () => {
    await renderApp('/site-designer', { seller: await createSeller(server) })
    await pressTab('Images')
    await pressButton(/^Logo/)
    await openCameraWithoutResult()

    await restartApp('/')

    expect(await screen.findByText(/Add it again/)).toBeOnTheScreen()
  })
})

describe('a product draft', () => {
  it('states the stock that the seller saw before the restart', async () => {
    const seller = await createSeller(server)
    const { id } = await addProduct(seller)
    await renderApp(`/product/${id}`, { seller })
    await pressButton('Increase In stock')
    await seller.api.post('/product-actions', {
      action: 'mark_sold_out',
      productIds: [id],
    })

    await restartApp('/')
    await pressButton('Save changes')

    expect(
      await screen.findByText('Was 1, now 0. You entered 2.'),
    ).toBeOnTheScreen()
  })

  it('is deleted with its photo once it is discarded', async () => {
    const device = await startNewProduct(await createSeller(server))
    await restartApp('/')
    await screen.findByDisplayValue('900')

    await pressButton('Back')
    await pressButton('Discard changes')

    await waitForNoDrafts(device)
  })

  it('waits below the screen of a notification that started the app', async () => {
    const seller = await createSeller(server)
    const device = await startNewProduct(seller)
    device.notifications.addPressListener.mockImplementation((listener) => {
      listener({ id: '1', businessId: seller.business.id, path: '/bills' })
      return () => undefined
    })

    const { getPathname } = await restartApp('/')
    await waitFor(() => expect(getPathname()).toBe('/bills'))
    await pressButton('Back')

    expect(await screen.findByDisplayValue('900')).toBeOnTheScreen()
  })

  it('is not restored once it is saved', async () => {
    const seller = await createSeller(server)
    const device = await startNewProduct(seller)
    await pressButton('Save product')
    await screen.findByText("It's on your site")

    await restartApp('/products')

    await waitForNoDrafts(device)
  })

  it.each([
    ['sign-out', () => signOut()],
    ['lost access', ({ business }) => deleteBusinessData(business.id)],
  ])('is deleted with its photo on %s', async (_name, endAccess) => {
    const seller = await createSeller(server)
    const device = await startNewProduct(seller)

    await endAccess(seller)

    await waitForNoDrafts(device)
  })

  it('is not shown to another user of the business', async () => {
    const owner = await createSeller(server, { plan: 'business' })
    const manager = await addStaffMember(owner, 'manager')
    await startNewProduct(owner)

    await restartApp('/product/new', { seller: manager })

    await screen.findByRole('button', { name: 'Take a photo' })
    expect(
      screen.queryByText('Cover', { includeHiddenElements: true }),
    ).toBeNull()
  })
})

describe('campaign text typed offline', () => {
  async function typeOfflineAndRestart() {
    setNetworkConnected(false)
    fireEvent.changeText(screen.getByLabelText('Subject'), 'Typed offline')
    await restartApp('/')
    await screen.findByDisplayValue('Typed offline')
  }

  it('replaces the earlier save of the same new campaign after a restart', async () => {
    const seller = await createSeller(server, { plan: 'business' })
    await renderApp('/campaigns/new', { seller })
    fireEvent.changeText(await screen.findByLabelText('Subject'), 'Big sale')
    await screen.findByText('Draft saved')

    await typeOfflineAndRestart()
    setNetworkConnected(true)

    await screen.findByText('Draft saved')
    expect((await seller.api.get('/campaigns')).items).toMatchObject([
      { subject: 'Typed offline' },
    ])
  })

  it("does not overwrite another phone's save after a restart", async () => {
    const seller = await createSeller(server, { plan: 'business' })
    const draft = await createDraft(seller)
    await renderApp(`/campaigns/${draft.id}`, { seller })
    await screen.findByDisplayValue(draft.subject)

    await typeOfflineAndRestart()
    await editDraft(seller, draft, 'Theirs')
    setNetworkConnected(true)

    expect(
      await screen.findByText(/was changed on another phone/),
    ).toBeOnTheScreen()
  })
})

describe('a restart before the response arrives', () => {
  async function submitBeforeAndAfterRestart(buttonName: string) {
    const response = holdNextResponse()
    await pressButton(buttonName)
    await response.waitUntilHeld()
    await restartApp('/')
    await pressButton(buttonName)
  }

  it('does not add the restored order twice', async () => {
    const seller = await createSeller(server)
    await addVariant(seller)
    await renderApp('/order/new', { seller })
    await pressButton('Choose a product')
    await pressButton(/100 in stock/)
    await fillField('Name', 'Amina Wanjiru')
    await fillField('Phone number', '0712 345 678')

    await submitBeforeAndAfterRestart('Add order · KES 2,000')

    expect(
      await screen.findByText(/your order #1001 comes to/),
    ).toBeOnTheScreen()
  })

  it('does not send the restored bill twice', async () => {
    const seller = await createSeller(server)
    await renderApp('/bills/new', { seller })
    await fillField('Name', 'Amina Wanjiru')
    await fillField('Phone number', '0712 345 678')
    await fillField('Item 1', 'Kikoi scarf')
    await fillField('Price each', '1500')

    await submitBeforeAndAfterRestart('Send bill · KES 1,500')

    await screen.findByText('INV-0001')
    expect((await seller.api.get('/bills')).items).toHaveLength(1)
  })
})
