import { randomUUID } from 'node:crypto'

import { screen } from '@testing-library/react-native'

import { submitEdit } from '@/lib/edit-queue/edit-actions'
import { getEdits } from '@/lib/edit-queue/queue-storage'
import { createProductEdit, updateProductEdit } from '@/lib/edits/product.edit'

import { PHOTO_PATH, renderApp } from './render-app'
import { createSeller } from './test-seller'
import { waitUntil } from './test-server'

export const PENDING_EDITS_ROUTE = '/pending-edits'

export async function renderQueue(server) {
  const seller = await createSeller(server)
  const app = await renderApp(PENDING_EDITS_ROUTE, { seller })
  await screen.findByText('Everything is synced')
  return { seller, ...app }
}

export function submitNewProduct(
  seller,
  {
    id = randomUUID(),
    photoCount = 0,
    isBackground = false,
    price = 150000,
  } = {},
) {
  const photos = Array.from({ length: photoCount }, () => ({
    id: randomUUID(),
    uri: PHOTO_PATH,
  }))
  return submitEdit(createProductEdit, {
    path: { businessId: seller.business.id },
    body: { id, price, imageIds: photos.map((photo) => photo.id) },
    resourceId: id,
    title: 'New kiondo',
    fixPath: '/product/new',
    photos,
    isBackground,
  })
}

export function submitProductChange(seller, productId, body) {
  const path = { businessId: seller.business.id, productId }
  return submitEdit(updateProductEdit, {
    path,
    body,
    resourceId: productId,
    title: 'Kiondo change',
  })
}

export function waitForEmptyQueue(timeoutMs?: number) {
  return waitUntil(() => getEdits().length === 0, timeoutMs)
}
