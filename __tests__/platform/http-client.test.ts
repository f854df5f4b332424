import { AxiosError } from 'axios'

import { client } from '@/api/generated/client.gen'
import { configureHttpClient, setApiUrl } from '@/api/http-client'
import { registerDeviceServices } from '@/lib/device-services'
import { fileStorage } from '@/lib/device-services/native/file-storage'
import { downloadFile, uploadPhotos } from '@/lib/file-transfer'

// axios reads the global FormData as it loads, which on a phone is React Native's.
jest.mock('axios', () => {
  globalThis.FormData = jest.requireActual(
    'react-native/Libraries/Network/FormData',
  ).default
  return jest.requireActual('axios')
})
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ exists: true })),
}))

const API_URL = 'https://api.rafu.example'
const handlers = {
  getToken: () => 'token-1',
  onUnauthorized: jest.fn(),
  onConnectionError: jest.fn(),
}
let requests
let statuses

beforeEach(() => {
  requests = []
  statuses = []
  setApiUrl(API_URL)
  configureHttpClient(handlers)
  registerDeviceServices({
    fileStorage: { ...fileStorage, writeTemporaryFile: (fileName) => fileName },
  } as never)
  client.instance.interceptors.request.use((request) =>
    Object.assign(request, { adapter: recordRequest }),
  )
})

/** Answers with the next of `statuses`, where null is a lost response. */
async function recordRequest(config) {
  requests.push(config)
  const [status = 200] = statuses.splice(0, 1)
  const response = { status, config, headers: {}, data: {} }
  if (status === 200) return response
  throw new AxiosError(
    'Failed',
    'ERR_NETWORK',
    config,
    {},
    status ? (response as never) : undefined,
  )
}

async function postOrders(...bodies) {
  for (const body of bodies)
    await client.post({ url: '/orders', body, throwOnError: false })
  return new Set(requests.map(({ headers }) => headers['Idempotency-Key']))
}

describe('idempotency keys', () => {
  it.each([null, 500, 504])(
    'repeats the key after a response with status %s',
    async (status) => {
      statuses = [status]
      expect((await postOrders({ total: 1 }, { total: 1 })).size).toBe(1)
    },
  )

  it.each([200, 409])(
    'uses a new key after a response with status %s',
    async (status) => {
      statuses = [status]
      expect((await postOrders({ total: 1 }, { total: 1 })).size).toBe(2)
    },
  )

  describe('a day after a lost response', () => {
    afterEach(() => jest.useRealTimers())

    async function repeatOrderNextDay({ hasReconnected }) {
      statuses = [null]
      await postOrders({ total: 1 })
      if (hasReconnected) await client.get({ url: '/me' })
      jest.useFakeTimers({ now: Date.now() + 86_400_000 })
      await postOrders({ total: 1 })
      return [requests[0], requests.at(-1)].map(
        ({ headers }) => headers['Idempotency-Key'],
      )
    }

    it('repeats the key if the phone stayed offline', async () => {
      const [firstKey, lastKey] = await repeatOrderNextDay({
        hasReconnected: false,
      })
      expect(lastKey).toBe(firstKey)
    })

    it('uses a new key if the phone reconnected', async () => {
      const [firstKey, lastKey] = await repeatOrderNextDay({
        hasReconnected: true,
      })
      expect(lastKey).not.toBe(firstKey)
    })
  })

  it('uses a new key when the body changes after a lost response', async () => {
    statuses = [null]
    expect((await postOrders({ total: 1 }, { total: 2 })).size).toBe(2)
  })
})

it('reports a gateway error as a connection error', async () => {
  statuses = [502]
  await client.get({ url: '/me', throwOnError: false })
  expect(handlers.onConnectionError).toHaveBeenCalled()
})

it("ignores a 401 for a previous session's token", async () => {
  const getToken = jest
    .spyOn(handlers, 'getToken')
    .mockReturnValueOnce('token-0')
  statuses = [401]
  await client.get({ url: '/me', throwOnError: false })
  getToken.mockRestore()
  expect(handlers.onUnauthorized).not.toHaveBeenCalled()
})

it("uploads a photo as a file part of React Native's FormData", async () => {
  await uploadPhotos({
    url: '/images',
    fields: { id: 'image-1' },
    photoUris: { file: 'file:///photo.jpg' },
  })

  expect(requests[0].headers['Content-Type']).toBe('multipart/form-data')
  expect(requests[0].data.getParts()).toMatchObject([
    { fieldName: 'id', string: 'image-1' },
    { fieldName: 'file', uri: 'file:///photo.jpg', type: 'image/jpeg' },
  ])
})

it.each(['https://other.example/a.pdf', '//a.pdf', '/a.pdf', 'a.pdf'])(
  'downloads %s from the API origin',
  async (url) => {
    await downloadFile(url, 'a.pdf')
    expect(requests[0].url).toBe(`${API_URL}/a.pdf`)
  },
)
