import { formatPhone } from '../src/lib/phone.js'

export const TEST_PHONES = {
  owner: '+254700000001',
  manager: '+254700000002',
  orders: '+254700000003',
} as const

export const OPERATOR_EMAIL = 'operator@rafu.test'

/** Each signs in with an ordinary one-time code, which the dev console shows. */
export function listTestLogins(): { label: string; identifier: string }[] {
  return [
    { label: 'Owner', identifier: formatPhone(TEST_PHONES.owner) },
    { label: 'Manager', identifier: formatPhone(TEST_PHONES.manager) },
    { label: 'Orders staff', identifier: formatPhone(TEST_PHONES.orders) },
    { label: 'Operator', identifier: OPERATOR_EMAIL },
  ]
}
