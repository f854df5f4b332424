import { z } from 'zod'
import { findForbiddenUrlWord } from '../../../src/providers/mpesa/daraja-format.js'
import { DARAJA_ACCOUNT } from './state.js'

const MAX_AMOUNT = 250_000
const MIN_B2C_AMOUNT = 10

const scalar = z.union([z.string(), z.number()]).transform(String)
const shortcode = scalar.pipe(z.literal(DARAJA_ACCOUNT.shortcode))
const payoutShortcode = scalar.pipe(z.literal(DARAJA_ACCOUNT.payoutShortcode))
const phone = scalar
  .pipe(z.string().regex(/^254[17]\d{8}$/))
  .transform((msisdn) => `+${msisdn}`)
const amount = z.coerce.number().int().min(1)
const receipt = z.string().regex(/^[A-Z0-9]{10}$/)
const initiator = z.literal(DARAJA_ACCOUNT.initiatorName)
const callbackUrl = z.url().refine((url) => !findForbiddenUrlWord(url))

export const promptCredentialsSchema = z.object({
  BusinessShortCode: shortcode,
  Password: z.base64(),
  Timestamp: z.string().regex(/^\d{14}$/),
})

export const promptRequestSchema = z.object({
  TransactionType: z.literal('CustomerPayBillOnline'),
  Amount: amount.max(MAX_AMOUNT),
  PartyA: phone,
  PartyB: shortcode,
  PhoneNumber: phone,
  CallBackURL: callbackUrl,
  AccountReference: z.string().regex(/^[A-Za-z0-9]{1,12}$/),
  TransactionDesc: z.string().min(1).max(13),
})

const commandSchema = z.object({
  SecurityCredential: z.literal(DARAJA_ACCOUNT.securityCredential),
  Remarks: z.string().min(2).max(100),
  ResultURL: callbackUrl,
  QueueTimeOutURL: callbackUrl,
})

export const statusRequestSchema = commandSchema.extend({
  Initiator: initiator,
  CommandID: z.literal('TransactionStatusQuery'),
  TransactionID: receipt,
  PartyA: shortcode,
  IdentifierType: z.literal('4'),
})

export const reversalRequestSchema = commandSchema.extend({
  Initiator: initiator,
  CommandID: z.literal('TransactionReversal'),
  TransactionID: z.string().min(1),
  Amount: amount,
  ReceiverParty: shortcode,
  RecieverIdentifierType: z.literal('11'),
})

export const b2cRequestSchema = commandSchema.extend({
  OriginatorConversationID: z.string().min(1),
  InitiatorName: initiator,
  CommandID: z.enum(['BusinessPayment', 'SalaryPayment', 'PromotionPayment']),
  Amount: amount.min(MIN_B2C_AMOUNT).max(MAX_AMOUNT),
  PartyA: payoutShortcode,
  PartyB: phone,
})

export const b2bRequestSchema = commandSchema.extend({
  Initiator: initiator,
  CommandID: z.literal('BusinessPayBill'),
  SenderIdentifierType: z.literal('4'),
  RecieverIdentifierType: z.literal('4'),
  Amount: amount,
  PartyA: payoutShortcode,
  PartyB: scalar.pipe(z.string().regex(/^\d{5,7}$/)),
  AccountReference: z.string().min(1).max(13),
})
