import { screen } from '@testing-library/react-native'

import {
  createSeller,
  fillField,
  listProducts,
  mockPickedPhotos,
  pressButton,
  renderApp,
  setUpApp,
} from '../support'

const server = setUpApp()

it('publishes a product from a photo at KES 1,500 and shares its link', async () => {
  const seller = await createSeller(server)
  const { device } = await renderApp('/products', { seller })
  mockPickedPhotos()

  await pressButton('Add from photo')
  await pressButton('Take a photo')
  await screen.findByText('Cover')
  await fillField('Price', '1,500')
  await pressButton('Save product')
  await pressButton('Share link')

  const { siteUrl, slug } = seller.business
  expect(device.shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`${siteUrl}/p/1`),
  )
  const [product] = await listProducts(seller)
  const storefrontHtml = await server.api.get(`/${slug}`)
  expect(storefrontHtml).toContain('KES 1,500')
  expect(storefrontHtml).toContain(`/media/${product!.photos[0]!.id}/`)
})
