import supertest from 'supertest'
import type { TestServer } from './test-server.js'
import { readOneTimeCode } from './web-session.js'

/** Signs in over HTTP with the code that the SMS stand-in received. */
export async function signInByPhone(server: TestServer, phone: string) {
  await server.http.post('/auth/code').send({ identifier: phone }).expect(200)
  const code = readOneTimeCode(server, phone)
  const { body } = await server.http
    .post('/auth/verify')
    .send({ identifier: phone, code })
    .expect(200)
  return {
    user: body.user,
    api: supertest
      .agent(server.url)
      .set('Authorization', `Bearer ${body.token}`),
  }
}
