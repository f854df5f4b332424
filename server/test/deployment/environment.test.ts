import { describe, expect, it } from 'vitest'
import { parseEnvironment } from '../../src/environment/index.js'
import { requiredVariables } from './required-variables.js'

const darajaVariables = {
  DARAJA_URL: 'https://daraja.test',
  DARAJA_CONSUMER_KEY: 'key',
  DARAJA_CONSUMER_SECRET: 'secret',
  DARAJA_SHORTCODE: '600100',
  DARAJA_PASSKEY: 'passkey',
  DARAJA_INITIATOR_NAME: 'rafu',
  DARAJA_SECURITY_CREDENTIAL: 'credential',
}

function parseWith(overrides = {}) {
  return parseEnvironment({ ...requiredVariables, ...overrides })
}

describe('parseEnvironment', () => {
  it('applies safe defaults', () => {
    expect(parseWith()).toMatchObject({
      server: { host: '127.0.0.1', port: 4000, runsWorkers: true },
      config: { rateLimitMultiplier: 1 },
      storage: { filesDirectory: '/var/lib/rafu/files' },
      smtp: { security: 'starttls', port: 587 },
    })
  })

  it('disables a payment provider whose variables are unset or blank', () => {
    expect(parseWith({ DARAJA_URL: ' ' })).toMatchObject({
      daraja: null,
      hyperswitch: null,
    })
  })

  it('normalizes values as people type them', () => {
    const { config } = parseWith({
      PUBLIC_BASE_URL: ' https://Rafu.test/ ',
      OPERATOR_EMAILS: 'Amina@Rafu.test, otieno@rafu.test,',
    })

    expect(config).toMatchObject({
      publicBaseUrl: 'https://rafu.test',
      operatorEmails: ['amina@rafu.test', 'otieno@rafu.test'],
    })
  })

  it('pays out from the collecting shortcode by default', () => {
    expect(parseWith(darajaVariables).daraja.payoutShortcode).toBe('600100')
  })

  it('takes the card checkout origin from HYPERSWITCH_CHECKOUT_URL', () => {
    const { hyperswitch } = parseWith({
      HYPERSWITCH_URL: 'http://127.0.0.1:8080',
      HYPERSWITCH_CHECKOUT_URL: 'https://pay.rafu.test/api',
      HYPERSWITCH_API_KEY: 'key',
      HYPERSWITCH_WEBHOOK_SECRET: 'secret',
    })

    expect(hyperswitch.checkoutOrigin).toBe('https://pay.rafu.test')
  })

  it('names every missing variable at once', () => {
    const expectedLines = Object.keys(requiredVariables).map(
      (name) => `${name}: is required`,
    )

    expect(() => parseEnvironment({})).toThrow(expectedLines.join('\n  '))
  })

  it.each([
    [{ ...darajaVariables, DARAJA_PASSKEY: '' }, 'DARAJA_PASSKEY: is required'],
    [{ HYPERSWITCH_API_KEY: 'key' }, 'HYPERSWITCH_WEBHOOK_SECRET: is required'],
    [{ SMTP_USERNAME: 'rafu' }, 'SMTP_PASSWORD: is required'],
  ])(
    'refuses the half-configured provider %#',
    (overrides, expectedMessage) => {
      expect(() => parseWith(overrides)).toThrow(expectedMessage)
    },
  )

  it.each([
    ['PUBLIC_BASE_URL', 'rafu.test'],
    ['PUBLIC_BASE_URL', 'http://rafu.test'],
    ['PUBLIC_BASE_URL', 'https://rafu.test/shop'],
    ['PRIVACY_POLICY_URL', 'legal.rafu.test'],
    ['PRIVACY_POLICY_URL', 'https://rafu.test/privacy/'],
    ['DATABASE_PATH', ':memory:'],
    ['TRUST_PROXY', 'true'],
    ['PORT', '70000'],
    ['OPERATOR_EMAILS', 'operator'],
    ['KANNEL_URL', 'http://rafu:password@127.0.0.1:13013'],
    ['SMTP_HOST', 'smtp://mail.rafu.test'],
    ['DARAJA_URL', 'daraja.test'],
    ['DARAJA_SHORTCODE', '600 100'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => parseWith({ ...darajaVariables, [name]: value })).toThrow(
      `${name}: must`,
    )
  })

  it('does not quote an invalid secret', () => {
    expect(() => parseWith({ SECRET_KEY: 'hunter2' })).toThrow(
      /^Invalid configuration:\s+SECRET_KEY: must have at least 32 characters$/,
    )
  })

  it('refuses a host that Daraja would not call back', () => {
    expect(() =>
      parseWith({
        ...darajaVariables,
        PUBLIC_BASE_URL: 'https://M-Pesa.rafu.test',
      }),
    ).toThrow('PUBLIC_BASE_URL: must not contain "m-pesa"')
  })

  it('accepts that host while M-Pesa is disabled', () => {
    expect(
      parseWith({ PUBLIC_BASE_URL: 'https://m-pesa.rafu.test' }).daraja,
    ).toBeNull()
  })
})
