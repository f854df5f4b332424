import * as Sentry from '@sentry/react-native'

import { redactEvent } from '@/lib/crash-redaction'
import { createCrashReporter } from '@/lib/device-services/native/crash-reporter'

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setTag: jest.fn(),
}))

function redactErrorMessage(value) {
  return redactEvent({ type: undefined, exception: { values: [{ value }] } })
    .exception?.values?.[0]?.value
}

it('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined)
  expect(Sentry.init).not.toHaveBeenCalled()
})

it('passes every event through the redaction', () => {
  createCrashReporter('https://key@sentry.example/1')
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ beforeSend: redactEvent }),
  )
})

it('tags events with the business id', () => {
  createCrashReporter('https://key@sentry.example/1').setBusinessId(
    'business-1',
  )
  expect(Sentry.setTag).toHaveBeenCalledWith('business_id', 'business-1')
})

it.each([
  '0712 345 678',
  '+254 712-345-678',
  '%2B254712345678',
  'amina@example.com',
  'Zq3vB8xK-1mN_7pLr5TyWc2dHs9',
])('removes %s from an error message', (secret) => {
  expect(redactErrorMessage(`Cannot open ${secret} now`)).toBe(
    'Cannot open [redacted] now',
  )
})

it('drops the request, the user and the breadcrumbs', () => {
  const event = redactEvent({
    type: undefined,
    request: { headers: { Authorization: 'secret' } },
    user: { username: 'secret' },
    breadcrumbs: [{ message: 'secret' }],
  })
  expect(JSON.stringify(event)).not.toContain('secret')
})
