import {
  acceptInvitations,
  inviteStaffMember,
} from '../../src/modules/accounts/invitations.js'
import { findOrCreateUser } from '../../src/modules/auth/users.js'
import { TEST_PHONES } from '../test-logins.js'
import { getDemoShop, type Demo, type DemoStep } from './demo-step.js'

const STAFF = [
  { name: 'Wanjirũ Kamau', phone: TEST_PHONES.manager, role: 'manager' },
  { name: 'Brian Otieno', phone: TEST_PHONES.orders, role: 'orders' },
] as const

function addStaff({ context }: Demo): void {
  for (const member of STAFF) {
    inviteStaffMember(context, getDemoShop(context, 'savanna-home'), member)
    acceptInvitations(
      context,
      findOrCreateUser(context, { channel: 'phone', value: member.phone }),
    )
  }
}

function addOpenInvitation({ context }: Demo): void {
  inviteStaffMember(context, getDemoShop(context, 'savanna-home'), {
    name: 'Halima Yusuf',
    phone: '+254700000004',
    role: 'orders',
  })
}

export const staffSteps: DemoStep[] = [
  { daysAgo: 58, run: addStaff },
  { daysAgo: 2, run: addOpenInvitation },
]
