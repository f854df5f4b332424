import { z } from 'zod'
import { STAFF_ROLES } from '../db/schema/invitations.js'
import { createTextSchema } from '../lib/validation.js'
import {
  cancelInvitation,
  inviteStaffMember,
  listInvitations,
} from '../modules/accounts/invitations.js'
import {
  listStaffMembers,
  removeStaffMember,
  setStaffRole,
} from '../modules/accounts/staff.js'
import { defineBusinessRoute } from './framework/route.js'
import { typedPhoneSchema } from './framework/schemas.js'

const MAX_NAME_LENGTH = 60

const staffRoleSchema = z.enum(STAFF_ROLES).meta({ id: 'StaffRole' })

const personFields = {
  name: z.string(),
  phone: z.string(),
  role: staffRoleSchema,
}

const staffMemberSchema = z
  .object({ userId: z.string(), ...personFields, joinedAt: z.int() })
  .meta({ id: 'StaffMember' })

const invitationSchema = z
  .object({ id: z.string(), ...personFields, expiresAt: z.int() })
  .meta({ id: 'Invitation' })

const memberParamsSchema = z.object({ userId: z.string() })

export const staffRoutes = [
  defineBusinessRoute({
    operationId: 'listStaff',
    summary: 'List the staff and the open invitations',
    method: 'get',
    path: '/staff',
    permission: 'manage_staff',
    response: z.object({
      members: z.array(staffMemberSchema),
      invitations: z.array(invitationSchema),
    }),
    handle: ({ context, business }) => ({
      members: listStaffMembers(context, business.id),
      invitations: listInvitations(context, business.id),
    }),
  }),

  defineBusinessRoute({
    operationId: 'setStaffRole',
    summary: "Change a staff member's role",
    method: 'patch',
    path: '/staff/:userId',
    permission: 'manage_staff',
    params: memberParamsSchema,
    body: z.object({ role: staffRoleSchema }),
    handle: ({ context, business, params, body }) =>
      setStaffRole(context, business, params.userId, body.role),
  }),

  defineBusinessRoute({
    operationId: 'removeStaffMember',
    summary: "End a staff member's access",
    method: 'delete',
    path: '/staff/:userId',
    permission: 'manage_staff',
    params: memberParamsSchema,
    handle: ({ context, business, params }) =>
      removeStaffMember(context, business.id, params.userId),
  }),

  defineBusinessRoute({
    operationId: 'inviteStaffMember',
    summary:
      'Invite a phone number, which joins when it next signs in or lists its businesses',
    method: 'post',
    path: '/invitations',
    permission: 'manage_staff',
    body: z.object({
      name: createTextSchema(MAX_NAME_LENGTH).min(1),
      phone: typedPhoneSchema,
      role: staffRoleSchema,
    }),
    response: invitationSchema,
    handle: ({ context, business, body }) =>
      inviteStaffMember(context, business, body),
  }),

  defineBusinessRoute({
    operationId: 'cancelInvitation',
    summary: 'Cancel an open invitation',
    method: 'delete',
    path: '/invitations/:invitationId',
    permission: 'manage_staff',
    params: z.object({ invitationId: z.string() }),
    handle: ({ context, business, params }) =>
      cancelInvitation(context, business.id, params.invitationId),
  }),
]
