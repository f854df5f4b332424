import { ImageManipulator } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

import { registerDeviceServices } from '@/lib/device-services'
import { pickPhotos } from '@/lib/photo-picker'
import { useToastStore } from '@/stores/toast.store'

const fileStorage = { deletePickedFile: jest.fn() }
registerDeviceServices({ fileStorage } as never)

function mockLibraryPhotos(...sizes) {
  const assets = sizes.map(([width, height, mimeType], index) => ({
    uri: `photo-${index}`,
    width,
    height,
    mimeType,
  }))
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValueOnce({ canceled: false, assets })
}

it('falls back to the library when the camera is denied', async () => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValueOnce({ granted: false } as never)
  mockLibraryPhotos([800, 600])

  expect(await pickPhotos('camera')).toMatchObject([{ uri: 'photo-0' }])
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled()
})

it.each([
  [[4000, 3000], [[{ width: 1600 }]]],
  [[3000, 4000], [[{ height: 1600 }]]],
  [[800, 600], []],
])(
  'limits the longest side of a %j photo to 1,600 pixels',
  async (size, expectedCalls) => {
    mockLibraryPhotos(size)
    await pickPhotos('library')

    const context = jest.mocked(ImageManipulator.manipulate).mock.results[0]
      ?.value
    expect(context.resize.mock.calls).toEqual(expectedCalls)
  },
)

it.each([
  ['image/heic', 'jpeg'],
  ['image/png', 'webp'],
])('saves %s as %s', async (mimeType, format) => {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'saved-photo' })
  jest.mocked(ImageManipulator.manipulate).mockReturnValueOnce({
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    release: jest.fn(),
  } as never)
  mockLibraryPhotos([800, 600, mimeType])
  await pickPhotos('library')

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }))
})

it("deletes the picker's full-size copy", async () => {
  mockLibraryPhotos([4000, 3000])
  await pickPhotos('library')
  expect(fileStorage.deletePickedFile).toHaveBeenCalledWith('photo-0')
})

it('reports an unreadable photo and keeps the others', async () => {
  mockLibraryPhotos([800, 600], [800, 600])
  jest.mocked(ImageManipulator.manipulate).mockImplementationOnce(() => {
    throw new Error('Cannot decode the image')
  })

  expect(await pickPhotos('library', 2)).toMatchObject([{ uri: 'photo-1' }])
  expect(useToastStore.getState().toast?.message).toMatch(
    /couldn't open that photo/,
  )
})

it('returns no photos when the user cancels', async () => {
  expect(await pickPhotos('library')).toEqual([])
})
