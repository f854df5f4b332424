import { randomUUID } from 'expo-crypto'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import { t } from 'i18next'

import { getDeviceServices } from './device-services'
import { showToast } from './toast'

const MAX_SIDE_PIXELS = 1600
const COMPRESSION_QUALITY = 0.75
const MIME_TYPES_WITH_ALPHA = ['image/png', 'image/webp']

export type PhotoSource = 'camera' | 'library'

export interface LocalPhoto {
  /** The id that the image keeps on the server. */
  id: string
  uri: string
}

function launchLibrary(
  maxCount: number,
): Promise<ImagePicker.ImagePickerResult> {
  return ImagePicker.launchImageLibraryAsync({
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  })
}

async function launchPicker(
  source: PhotoSource,
  maxCount: number,
): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'library') return launchLibrary(maxCount)
  const { granted } = await ImagePicker.requestCameraPermissionsAsync()
  if (granted) return ImagePicker.launchCameraAsync()

  const result = await launchLibrary(maxCount)
  // The system's picker would cover an earlier toast.
  showToast(t('errors:cameraDenied'), 'info')
  return result
}

async function compressPhoto({
  uri,
  width,
  height,
  mimeType = '',
}: ImagePicker.ImagePickerAsset): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri)
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(
      width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS },
    )
  }
  const image = await context.renderAsync()
  const result = await image.saveAsync({
    // JPEG would turn a logo's transparent pixels black. The server puts them on white.
    format: MIME_TYPES_WITH_ALPHA.includes(mimeType)
      ? SaveFormat.WEBP
      : SaveFormat.JPEG,
    compress: COMPRESSION_QUALITY,
  })
  image.release()
  context.release()
  // A bulk add would otherwise leave over 100 MB on the phone.
  getDeviceServices().fileStorage.deletePickedFile(uri)
  return { id: randomUUID(), uri: result.uri }
}

function reportFailure(): void {
  showToast(t('errors:photoUnreadable'), 'error')
}

async function compressPhotos(
  assets: ImagePicker.ImagePickerAsset[],
  onPhoto?: (photo: LocalPhoto) => Promise<void>,
): Promise<LocalPhoto[]> {
  const photos: LocalPhoto[] = []
  // Sequential, because several decoded photos exhaust a small phone's memory.
  for (const asset of assets) {
    const photo = await compressPhoto(asset).catch(reportFailure)
    if (!photo) continue
    photos.push(photo)
    await onPhoto?.(photo).catch(reportFailure)
  }
  return photos
}

/**
 * Returns resized photos, or none when the user cancels. A denied camera falls
 * back to the library, and a photo that cannot be read is reported in a toast.
 * `onPhoto` receives each photo as soon as it is resized.
 */
export async function pickPhotos(
  source: PhotoSource,
  maxCount = 1,
  onPhoto?: (photo: LocalPhoto) => Promise<void>,
): Promise<LocalPhoto[]> {
  const result = await launchPicker(source, maxCount).catch(reportFailure)
  return compressPhotos(result?.assets?.slice(0, maxCount) ?? [], onPhoto)
}

async function readAsset(uri: string): Promise<ImagePicker.ImagePickerAsset> {
  const context = ImageManipulator.manipulate(uri)
  const image = await context.renderAsync()
  const asset = { uri, width: image.width, height: image.height }
  image.release()
  context.release()
  return asset
}

/**
 * Expo has a pending result only if Android destroyed the activity. If it killed
 * the process, the camera has still written its photo to the picker's directory.
 */
async function findInterruptedAssets(
  startedAt: number,
): Promise<ImagePicker.ImagePickerAsset[]> {
  const result = await ImagePicker.getPendingResultAsync().catch(() => null)
  if (result && 'assets' in result && result.assets) return result.assets

  const assets: ImagePicker.ImagePickerAsset[] = []
  for (const uri of getDeviceServices().fileStorage.listPickedFiles(
    startedAt,
  )) {
    const asset = await readAsset(uri).catch(reportFailure)
    if (asset) assets.push(asset)
  }
  return assets
}

/** Like `pickPhotos`, for a picker that opened at `startedAt` and outlived the app. */
export async function recoverPhotos(
  startedAt: number,
  onPhoto: (photo: LocalPhoto) => Promise<void>,
): Promise<void> {
  const assets = await findInterruptedAssets(startedAt)
  if (assets.length === 0) showToast(t('errors:photoInterrupted'), 'info')
  await compressPhotos(assets, onPhoto)
}
