import { readFileSync } from 'node:fs'

import { captureScreen, PHOTO_PATH, test } from '../support'

test('pending edits', async ({ page, openApp, seller, server }) => {
  await openApp('/pending-edits', { seller })
  await page.getByText('Everything is synced').waitFor()
  await captureScreen(page, 'pending-edits-empty')

  const photos = [true, false].map((isUploaded, index) => ({
    id: `photo-${index}`,
    fileName: 'photo.jpg',
    isUploaded,
  }))
  const edits = [
    {
      title: 'Sisal kiondo bag',
      status: 'rejected',
      fixPath: '/product/new',
      failure: { code: 'stock_changed', details: {} },
    },
    { title: 'Kitenge wrap dress', photos },
    { title: 'Delivery to Westlands' },
  ].map((edit) => ({
    id: edit.title,
    userId: seller.user.id,
    businessId: seller.business.id,
    createdAt: Date.now() - 300_000,
    status: 'waiting',
    photos: [],
    method: 'POST',
    url: '/products',
    ...edit,
  }))
  await page.evaluate(
    async ({ state, photoBytes }) => {
      localStorage.setItem(
        'rafu.edit-queue',
        JSON.stringify({ state, version: 0 }),
      )
      const cache = await caches.open('rafu-durable-files')
      await cache.put('/photo.jpg', new Response(new Uint8Array(photoBytes)))
    },
    { state: { edits }, photoBytes: [...readFileSync(PHOTO_PATH)] },
  )
  await page.route(`${server.url}/**`, (route) => route.abort())
  await page.reload()
  await page.getByText("You're offline").filter({ visible: true }).waitFor()
  await captureScreen(page, 'pending-edits')
  await page.getByRole('button', { name: 'Discard Kitenge wrap dress' }).click()
  await captureScreen(page, 'pending-edits-discard')
  await page.goto('/settings')
  await page
    .getByText('1 change was not saved')
    .filter({ visible: true })
    .waitFor()
  await captureScreen(page, 'sync-banners')
})
