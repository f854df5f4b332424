import { afterAll, beforeAll, describe, expect, it } from 'vitest'
import {
  createLocalDeployment,
  type LocalDeployment,
} from '../../dev/local-deployment.js'
import { TEST_PHONES } from '../../dev/test-logins.js'
import { users } from '../../src/db/schema/users.js'

let deployment: LocalDeployment

beforeAll(async () => {
  deployment = await createLocalDeployment(['--import', 'tsx', 'src/main.ts'])
  await deployment.start()
})

afterAll(() => deployment.close())

function postJson(path, body) {
  return fetch(deployment.url + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  })
}

describe('the production server', () => {
  it.each(['/dev', '/dev/messages', '/dev/mpesa/prompts', '/zuri-threads'])(
    'has no %s',
    async (path) => {
      expect((await fetch(deployment.url + path)).status).toBe(404)
    },
  )

  it('starts without any account', () => {
    expect(deployment.context.db.select().from(users).all()).toEqual([])
  })

  it("does not reveal the code of the demo owner's number", async () => {
    const response = await postJson('/auth/code', {
      identifier: TEST_PHONES.owner,
    })
    expect(Object.keys(await response.json())).toEqual([
      'identifier',
      'channel',
      'resendAfterSeconds',
    ])
  })
})
