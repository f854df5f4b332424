import { isAxiosError } from 'axios'
import { randomUUID } from 'expo-crypto'

import { client } from '@/api/generated/client.gen'
import { getApiUrl } from '@/api/http-client'
import { IDEMPOTENCY_HEADER } from '@/api/idempotency'

import { getDeviceServices, type LocalFile } from './device-services'

const TRANSFER_TIMEOUT_MS = 120_000

interface UploadOptions {
  /** An API path, such as `/businesses/…/images`. */
  url: string
  /** Text fields are sent before the photos. */
  fields?: Record<string, string>
  /** The local URI of each photo, by multipart field name. */
  photoUris: Record<string, string>
  onProgress?: (fraction: number) => void
}

/** The generated client would serialize React Native's file parts as JSON. */
export async function uploadPhotos<Result>({
  url,
  fields = {},
  photoUris,
  onProgress,
}: UploadOptions): Promise<Result> {
  const { fileStorage } = getDeviceServices()
  const formData = new FormData()
  for (const [name, value] of Object.entries(fields))
    formData.append(name, value)
  for (const [name, uri] of Object.entries(photoUris)) {
    formData.append(name, await fileStorage.createUploadPart(uri))
  }

  const response = await client.instance.post<Result>(
    getApiUrl() + url,
    formData,
    {
      headers: {
        'Content-Type': 'multipart/form-data',
        [IDEMPOTENCY_HEADER]: randomUUID(),
      },
      timeout: TRANSFER_TIMEOUT_MS,
      onUploadProgress:
        onProgress && (({ progress }) => onProgress(progress ?? 0)),
    },
  )
  return response.data
}

/** With `responseType: 'arraybuffer'`, axios leaves a JSON error undecoded. */
function rethrowWithDecodedBody(error: unknown): never {
  const response = isAxiosError(error) ? error.response : undefined
  if (response && String(response.headers['content-type']).includes('json')) {
    response.data = JSON.parse(new TextDecoder().decode(response.data))
  }
  throw error
}

/**
 * Saves a PDF, CSV or image from Rafu's server as a temporary file. The origin
 * of `url` is ignored, so a crafted link cannot send the token elsewhere.
 */
export async function downloadFile(
  url: string,
  fileName: string,
): Promise<LocalFile> {
  const path = url.replace(/^(\w+:\/\/[^/]*)?\/*/, '/')
  const response = await client.instance
    .get<ArrayBuffer>(getApiUrl() + path, {
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    })
    .catch(rethrowWithDecodedBody)

  const mimeType = String(response.headers['content-type']).replace(/;.*/, '')
  const uri = getDeviceServices().fileStorage.writeTemporaryFile(
    fileName.replace(/[^\w.-]+/g, '-'),
    new Uint8Array(response.data),
    mimeType,
  )
  return { uri, mimeType }
}
