import { z } from 'zod'
import type { User } from '../db/schema/users.js'
import { requireFound } from '../lib/errors.js'
import { cursorSchema } from '../lib/pagination.js'
import {
  getUserIdentifier,
  type Identifier,
} from '../modules/auth/identifiers.js'
import {
  sendOneTimeCode,
  verifyOneTimeCode,
} from '../modules/auth/one-time-codes.js'
import {
  parseDestination,
  setPayoutDestination,
} from '../modules/payouts/destination.js'
import { setPayoutSchedule } from '../modules/payouts/payout-settings.js'
import { listPayouts } from '../modules/payouts/payouts.js'
import { requestPayout } from '../modules/payouts/schedule-payouts.js'
import { listStatement } from '../modules/payouts/statement.js'
import { sentCodeSchema, toSentCodeResponse } from './code-response.js'
import { defineBusinessRoute } from './framework/route.js'
import { createPageSchema } from './framework/schemas.js'
import {
  destinationSchema,
  payoutSchema,
  payoutSummarySchema,
  scheduleSchema,
  statementEntrySchema,
  toPayoutResponse,
  toPayoutSummaryResponse,
} from './payout-responses.js'

const pageQuerySchema = z.object({ cursor: cursorSchema })

function getCodeRecipient(user: User): Identifier {
  return requireFound(
    getUserIdentifier(user),
    `A phone or email of user ${user.id}`,
  )
}

export const payoutRoutes = [
  defineBusinessRoute({
    operationId: 'getPayoutSummary',
    summary: 'Get the balance, destination, schedule and next payout',
    method: 'get',
    path: '/payouts/summary',
    permission: 'manage_payouts',
    response: payoutSummarySchema,
    handle: ({ context, business }) =>
      toPayoutSummaryResponse(context, business),
  }),

  defineBusinessRoute({
    operationId: 'listPayouts',
    summary: 'List the payouts, newest first',
    method: 'get',
    path: '/payouts',
    permission: 'manage_payouts',
    query: pageQuerySchema,
    response: createPageSchema(payoutSchema),
    handle: ({ context, business, query }) => {
      const page = listPayouts(context, business.id, query.cursor)
      return {
        ...page,
        items: page.items.map((payout) => toPayoutResponse(context, payout)),
      }
    },
  }),

  defineBusinessRoute({
    operationId: 'requestPayout',
    summary: 'Pay out the balance now',
    method: 'post',
    path: '/payouts',
    permission: 'manage_payouts',
    response: z.object({ payouts: z.array(payoutSchema) }),
    handle: ({ context, business }) => ({
      payouts: requestPayout(context, business).map((payout) =>
        toPayoutResponse(context, payout),
      ),
    }),
  }),

  defineBusinessRoute({
    operationId: 'setPayoutSchedule',
    summary: 'Choose daily, weekly or monthly payouts',
    method: 'put',
    path: '/payouts/schedule',
    permission: 'manage_payouts',
    body: z.object({ schedule: scheduleSchema }),
    handle: ({ context, business, body }) =>
      setPayoutSchedule(context, business, body.schedule),
  }),

  defineBusinessRoute({
    operationId: 'sendPayoutDestinationCode',
    summary:
      'Check a destination, and send the owner the code that confirms it',
    method: 'post',
    path: '/payouts/destination/code',
    permission: 'manage_payouts',
    body: destinationSchema,
    response: sentCodeSchema,
    prepare: async ({ context, business, user, body }) => {
      parseDestination(business, body)
      const recipient = getCodeRecipient(user)
      await sendOneTimeCode(
        context,
        recipient,
        'payout_destination',
        user.language,
      )
      return recipient
    },
    handle: ({ prepared }) => toSentCodeResponse(prepared),
  }),

  defineBusinessRoute({
    operationId: 'setPayoutDestination',
    summary: 'Set the destination. A change delays payouts by 24 hours',
    method: 'put',
    path: '/payouts/destination',
    permission: 'manage_payouts',
    body: z.object({
      destination: destinationSchema,
      code: z.string().max(20),
    }),
    prepare: ({ context, business, user, body }) => {
      const destination = parseDestination(business, body.destination)
      verifyOneTimeCode(
        context,
        getCodeRecipient(user),
        'payout_destination',
        body.code,
      )
      return destination
    },
    handle: ({ context, business, prepared }) =>
      setPayoutDestination(context, business, prepared),
  }),

  defineBusinessRoute({
    operationId: 'listStatementEntries',
    summary: 'List the entries that make up the balance, newest first',
    method: 'get',
    path: '/payouts/statement',
    permission: 'manage_payouts',
    query: pageQuerySchema,
    response: createPageSchema(statementEntrySchema),
    handle: ({ context, business, query }) =>
      listStatement(context, business.id, query.cursor),
  }),
]
