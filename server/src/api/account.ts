import { z } from 'zod'
import { getCurrencyExponent } from '../lib/money.js'
import {
  checkAccountDeletion,
  deleteAccount,
} from '../modules/accounts/account-deletion.js'
import { getBusinessOverview } from '../modules/accounts/business-overview.js'
import { DELETION_BLOCKERS } from '../modules/accounts/deletion-blockers.js'
import { deleteUserSessions } from '../modules/auth/sessions.js'
import { businessSchema } from './business-response.js'
import { defineBusinessRoute, defineUserRoute } from './framework/route.js'

const deletionCheckSchema = z
  .object({
    canDelete: z.boolean(),
    businesses: z.array(
      businessSchema
        .pick({ id: true, name: true, currency: true, currencyExponent: true })
        .extend({
          balance: z.int(),
          blockers: z.array(
            z.enum(DELETION_BLOCKERS).meta({ id: 'DeletionBlocker' }),
          ),
        }),
    ),
  })
  .meta({ id: 'AccountDeletionCheck' })

export const accountRoutes = [
  defineUserRoute({
    operationId: 'signOutEverywhere',
    summary: "End all of the user's app and web sessions",
    method: 'post',
    path: '/auth/sign-out-everywhere',
    handle: ({ context, user }) => deleteUserSessions(context, user.id),
  }),

  defineUserRoute({
    operationId: 'checkAccountDeletion',
    summary:
      'List the businesses that would close with the account, and what prevents it',
    method: 'get',
    path: '/me/deletion',
    response: deletionCheckSchema,
    handle: ({ context, user }) => {
      const { canDelete, businesses } = checkAccountDeletion(context, user)
      return {
        canDelete,
        businesses: businesses.map((business) => ({
          ...business,
          currencyExponent: getCurrencyExponent(business.currency),
        })),
      }
    },
  }),

  defineUserRoute({
    operationId: 'deleteAccount',
    summary: 'Delete the account and close the businesses that it owns',
    method: 'delete',
    path: '/me',
    handle: ({ context, user }) => deleteAccount(context, user),
  }),

  defineBusinessRoute({
    operationId: 'getBusinessOverview',
    summary:
      'Get the figures beside the rows of the More screen; null where the role may not see one',
    method: 'get',
    path: '/overview',
    permission: 'view_business',
    response: z.object({
      balance: z.int().nullable(),
      overdueBillCount: z.int(),
      deliveryAreaCount: z.int(),
      customerCount: z.int(),
      activeDiscountCount: z.int().nullable(),
      staffCount: z.int().nullable(),
      maxCount: z.int().describe('Counting stops at this value'),
    }),
    handle: ({ context, business, role }) =>
      getBusinessOverview(context, { business, role }),
  }),
]
