import { expect, it } from 'vitest'
import { createTestServer } from '../support/test-server.js'

it('redirects /privacy to the configured policy', async () => {
  const privacyPolicyUrl = 'https://legal.rafu.test/policy?language=en'
  const server = await createTestServer({ privacyPolicyUrl })

  const { status, headers } = await server.http.get('/privacy')

  expect([status, headers.location]).toEqual([302, privacyPolicyUrl])
})
