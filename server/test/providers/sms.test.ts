import { describe, expect, it } from 'vitest'
import { createKannelSender } from '../../src/providers/sms/kannel-sender.js'
import { encodeSms } from '../../src/providers/sms/sms-encoding.js'
import { startRecordingServer } from '../support/providers.js'

const message = {
  to: '+254712345678',
  text: 'Pay KES 1,500: https://rafu.test/o/a?b=c&d=e+f',
}

describe('encodeSms', () => {
  it.each([
    ['Ng’ang’a said “asante”', `Ng'ang'a said "asante"`],
    ['KES\u00A01,500 — 9:00\u202FAM…', 'KES 1,500 - 9:00 AM...'],
    ['Zuri 👗✨ Threads', 'Zuri Threads'],
    ['🇰🇪 Zuri 👩🏾‍🦱: ready ❤️', 'Zuri: ready'],
    ['Pay👉https://rafu.test/o/a_b-c', 'Pay https://rafu.test/o/a_b-c'],
    ['Size 2️⃣\nCafe\u0301 [new] €5', 'Size 2\nCafé [new] €5'],
  ])('normalizes %j to GSM-7', (text, expectedText) => {
    expect(encodeSms(text)).toEqual({ text: expectedText, encoding: 'gsm7' })
  })

  it.each(['Wanjirũ', 'Zuri™', '₦500', 'ሰላም'])(
    'keeps %s intact in UCS-2',
    (text) => {
      expect(encodeSms(text)).toEqual({ text, encoding: 'ucs2' })
    },
  )

  it.each([
    ['a', 1520],
    ['€', 760],
    ['ũ', 670],
  ])(
    'rejects more than ten segments of %s rather than truncating',
    (character, maxLength) => {
      expect(encodeSms(character.repeat(maxLength)).text).toHaveLength(
        maxLength,
      )
      expect(() => encodeSms(character.repeat(maxLength + 1))).toThrow(
        'needs 11',
      )
    },
  )
})

describe('Kannel sender', () => {
  async function startKannel(answer, timeoutMs = 10_000) {
    const server = await startRecordingServer(() => answer)
    const sender = createKannelSender({
      baseUrl: server.url,
      username: 'rafu',
      password: 'secret&1',
      senderId: 'RAFU',
      timeoutMs,
    })
    return {
      server,
      sender,
      getQuery: () => Object.fromEntries(server.requests[0].url.searchParams),
    }
  }

  it('sends GSM-7 text with coding 0', async () => {
    const { sender, getQuery } = await startKannel({ status: 202 })
    await sender.sendSms(message)

    expect(getQuery()).toEqual({
      ...message,
      username: 'rafu',
      password: 'secret&1',
      from: 'RAFU',
      coding: '0',
      charset: 'UTF-8',
    })
  })

  it('sends other text with coding 2', async () => {
    const { sender, getQuery } = await startKannel({ status: 202 })
    await sender.sendSms({ ...message, text: 'Wanjirũ' })

    expect(getQuery()).toMatchObject({
      text: 'Wanjirũ',
      coding: '2',
      charset: 'UTF-8',
    })
  })

  it('rejects a list of recipients', async () => {
    const { sender } = await startKannel({ status: 202 })

    await expect(
      sender.sendSms({ ...message, to: '+254712345678 +254700000001' }),
    ).rejects.toMatchObject({ kind: 'rejected' })
  })

  it.each([
    [403, 'rejected'],
    [503, 'unavailable'],
    [200, 'unknown_outcome'],
  ])(
    'classifies HTTP %i as %s without quoting the response',
    async (status, kind) => {
      const { sender } = await startKannel({ status, body: 'password=secret' })

      await expect(sender.sendSms(message)).rejects.toMatchObject({
        kind,
        message: `Kannel sendsms returned HTTP ${status}`,
      })
    },
  )

  it('does not follow a redirect', async () => {
    const { sender, server } = await startKannel({
      status: 302,
      headers: { Location: '/other' },
    })

    await expect(sender.sendSms(message)).rejects.toMatchObject({
      kind: 'unknown_outcome',
    })
    expect(server.requests).toHaveLength(1)
  })

  it('treats a timeout as an unknown outcome', async () => {
    const { sender } = await startKannel(null, 20)

    await expect(sender.sendSms(message)).rejects.toMatchObject({
      kind: 'unknown_outcome',
      message: 'Kannel sendsms timed out after 20 ms',
    })
  })

  it('treats a refused connection as unavailable', async () => {
    const { sender, server } = await startKannel({ status: 202 })
    await server.close()

    await expect(sender.sendSms(message)).rejects.toMatchObject({
      kind: 'unavailable',
      message: 'Kannel sendsms failed with a network error (ECONNREFUSED)',
    })
  })
})
