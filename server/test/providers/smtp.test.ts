import { beforeEach, describe, expect, it, onTestFinished } from 'vitest'
import { createSmtpSender } from '../../src/providers/email/smtp-sender.js'
import { setUpProviders } from '../support/providers.js'

const message = {
  to: 'buyer@example.test',
  subject: 'Karibu, Wanjirũ 👗',
  text: 'New stock is in.',
}

let email, sender

beforeEach(async () => {
  const fixture = await setUpProviders()
  email = fixture.email
  sender = fixture.providers.email
})

describe('SMTP sender', () => {
  it("sends from the platform's address under the shop's name", async () => {
    const shopFields = {
      fromName: `Ng'ang'a, "Wanjirũ" <Ltd>`,
      replyTo: 'shop@example.test',
    }
    await sender.sendEmail({ ...message, ...shopFields })

    expect(email.messages).toMatchObject([
      { ...message, ...shopFields, from: 'hello@rafu.test' },
    ])
  })

  it('adds the one-click unsubscribe headers', async () => {
    const unsubscribeUrl = `https://rafu.test/u/${'a'.repeat(80)}`
    await sender.sendEmail({ ...message, unsubscribeUrl })

    expect(email.messages[0].headers).toMatchObject({
      'list-unsubscribe': `<${unsubscribeUrl}>`,
      'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
    })
  })

  it('keeps a line break in the subject from starting a header', async () => {
    await sender.sendEmail({
      ...message,
      subject: 'Sale\r\nBcc: other@example.test',
    })

    expect(email.messages).toMatchObject([
      { to: message.to, subject: 'Sale Bcc: other@example.test' },
    ])
  })

  it('reports a refused mailbox as rejected', async () => {
    email.rejectRecipient(message.to)

    await expect(sender.sendEmail(message)).rejects.toMatchObject({
      kind: 'rejected',
      message: 'SMTP delivery failed (EENVELOPE 550)',
    })
  })

  it.each([
    ['down', 'unavailable', 0],
    ['slow', 'unknown_outcome', 1],
    ['garbage', 'unknown_outcome', 1],
  ])(
    'in %s mode fails as %s after %i messages',
    async (mode, kind, messageCount) => {
      email.setMode(mode)

      await expect(sender.sendEmail(message)).rejects.toMatchObject({ kind })
      expect(email.messages).toHaveLength(messageCount)
    },
  )

  it('reconnects after a dropped connection', async () => {
    email.setMode('garbage')
    await expect(sender.sendEmail(message)).rejects.toThrow()
    email.setMode('up')
    await sender.sendEmail(message)

    expect(email.messages).toHaveLength(2)
  })

  it('sends nothing in plain text when STARTTLS is required but not offered', async () => {
    const strictSender = createSmtpSender({
      host: '127.0.0.1',
      port: email.port,
      security: 'starttls',
      fromAddress: 'hello@rafu.test',
      timeoutMs: 10_000,
    })
    onTestFinished(strictSender.close)

    await expect(strictSender.sendEmail(message)).rejects.toMatchObject({
      kind: 'unavailable',
    })
    expect(email.messages).toEqual([])
  })
})
