import { z } from 'zod'
import { SECOND_MS } from '../lib/dates.js'
import type { HyperswitchConfig } from '../providers/card/hyperswitch-provider.js'
import type { SmtpConfig } from '../providers/email/smtp-sender.js'
import type { DarajaConfig } from '../providers/mpesa/daraja-provider.js'
import type { KannelConfig } from '../providers/sms/kannel-sender.js'
import { baseUrlSchema, portSchema, secureBaseUrlSchema } from './variables.js'

const PAYMENT_TIMEOUT_MS = 20 * SECOND_MS
const MESSAGE_TIMEOUT_MS = 10 * SECOND_MS
const DEFAULT_SMTP_PORTS = { tls: 465, starttls: 587, none: 25 }

const shortcodeSchema = z.string().regex(/^\d{5,7}$/, 'must be 5 to 7 digits')

export const darajaSchema = z
  .object({
    DARAJA_URL: secureBaseUrlSchema,
    DARAJA_CONSUMER_KEY: z.string(),
    DARAJA_CONSUMER_SECRET: z.string(),
    DARAJA_SHORTCODE: shortcodeSchema,
    DARAJA_PASSKEY: z.string(),
    DARAJA_PAYOUT_SHORTCODE: shortcodeSchema.optional(),
    DARAJA_INITIATOR_NAME: z.string(),
    DARAJA_SECURITY_CREDENTIAL: z.string(),
  })
  .transform((variables): DarajaConfig => ({
    baseUrl: variables.DARAJA_URL,
    consumerKey: variables.DARAJA_CONSUMER_KEY,
    consumerSecret: variables.DARAJA_CONSUMER_SECRET,
    shortcode: variables.DARAJA_SHORTCODE,
    passkey: variables.DARAJA_PASSKEY,
    payoutShortcode:
      variables.DARAJA_PAYOUT_SHORTCODE ?? variables.DARAJA_SHORTCODE,
    initiatorName: variables.DARAJA_INITIATOR_NAME,
    securityCredential: variables.DARAJA_SECURITY_CREDENTIAL,
    timeoutMs: PAYMENT_TIMEOUT_MS,
  }))

export const hyperswitchSchema = z
  .object({
    HYPERSWITCH_URL: secureBaseUrlSchema,
    HYPERSWITCH_CHECKOUT_URL: secureBaseUrlSchema.optional(),
    HYPERSWITCH_API_KEY: z.string(),
    HYPERSWITCH_WEBHOOK_SECRET: z.string(),
    HYPERSWITCH_PROFILE_ID: z.string().optional(),
  })
  .transform((variables): HyperswitchConfig => ({
    baseUrl: variables.HYPERSWITCH_URL,
    checkoutOrigin: new URL(
      variables.HYPERSWITCH_CHECKOUT_URL ?? variables.HYPERSWITCH_URL,
    ).origin,
    apiKey: variables.HYPERSWITCH_API_KEY,
    webhookSecret: variables.HYPERSWITCH_WEBHOOK_SECRET,
    profileId: variables.HYPERSWITCH_PROFILE_ID,
    timeoutMs: PAYMENT_TIMEOUT_MS,
  }))

export const kannelSchema = z
  .object({
    KANNEL_URL: baseUrlSchema,
    KANNEL_USERNAME: z.string(),
    KANNEL_PASSWORD: z.string(),
    KANNEL_SENDER_ID: z
      .string()
      .regex(
        /^(?:[\w .-]{1,11}|\+?\d{3,15})$/,
        'must be a number or a name of at most 11 characters',
      ),
  })
  .transform((variables): KannelConfig => ({
    baseUrl: variables.KANNEL_URL,
    username: variables.KANNEL_USERNAME,
    password: variables.KANNEL_PASSWORD,
    senderId: variables.KANNEL_SENDER_ID,
    timeoutMs: MESSAGE_TIMEOUT_MS,
  }))

export const smtpSchema = z
  .object({
    SMTP_HOST: z
      .string()
      .regex(/^[^\s/@]+$/, 'must be a host name or an IP address'),
    SMTP_SECURITY: z.enum(['starttls', 'tls', 'none']).default('starttls'),
    SMTP_PORT: portSchema.optional(),
    SMTP_USERNAME: z.string().optional(),
    SMTP_PASSWORD: z.string().optional(),
    SMTP_FROM_ADDRESS: z.email(
      'must be an email address without a display name',
    ),
  })
  .refine((variables) => variables.SMTP_PASSWORD || !variables.SMTP_USERNAME, {
    path: ['SMTP_PASSWORD'],
  })
  .refine((variables) => variables.SMTP_USERNAME || !variables.SMTP_PASSWORD, {
    path: ['SMTP_USERNAME'],
  })
  .transform(
    ({
      SMTP_USERNAME: user,
      SMTP_PASSWORD: pass,
      ...variables
    }): SmtpConfig => ({
      host: variables.SMTP_HOST,
      port: variables.SMTP_PORT ?? DEFAULT_SMTP_PORTS[variables.SMTP_SECURITY],
      security: variables.SMTP_SECURITY,
      credentials: user && pass ? { user, pass } : undefined,
      fromAddress: variables.SMTP_FROM_ADDRESS,
      timeoutMs: MESSAGE_TIMEOUT_MS,
    }),
  )
