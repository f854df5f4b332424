import type { TestServer } from './test-server.js'

/** The latest code sent to an E.164 number or an email address. */
export function readOneTimeCode(server: TestServer, identifier: string) {
  const messages = identifier.includes('@')
    ? server.email.messages
    : server.sms.messages
  const message = messages.findLast(
    ({ to, text }) => to === identifier && /^\d{6} /.test(text),
  )
  return message?.text.slice(0, 6) ?? ''
}

/** Keeps cookies and sends our own Origin, as a browser does on our pages. */
export function createSameOriginBrowser(server: TestServer) {
  return server.createBrowser().set('Origin', server.url).type('form')
}

export async function signInToArea(
  server: TestServer,
  areaPath: '/account' | '/operator',
  identifier: string,
) {
  const browser = createSameOriginBrowser(server)
  await browser.post(`${areaPath}/sign-in`).send({ identifier }).expect(303)
  await browser
    .post(`${areaPath}/sign-in/code`)
    .send({ code: readOneTimeCode(server, identifier) })
    .expect(303)
  return browser
}
