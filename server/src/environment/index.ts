import { z } from 'zod'
import type { Config } from '../config.js'
import type { HyperswitchConfig } from '../providers/card/hyperswitch-provider.js'
import type { SmtpConfig } from '../providers/email/smtp-sender.js'
import { findForbiddenUrlWord } from '../providers/mpesa/daraja-format.js'
import type { DarajaConfig } from '../providers/mpesa/daraja-provider.js'
import type { KannelConfig } from '../providers/sms/kannel-sender.js'
import {
  darajaSchema,
  hyperswitchSchema,
  kannelSchema,
  smtpSchema,
} from './provider-variables.js'
import {
  ConfigurationError,
  createIntegerSchema,
  isVariableSet,
  logLevelSchema,
  parseVariables,
  portSchema,
  rateLimitMultiplierSchema,
  secureBaseUrlSchema,
  storageSchema,
  type StoragePaths,
  type Variables,
} from './variables.js'

export interface Environment {
  server: z.output<typeof serverSchema>
  config: Config
  storage: StoragePaths
  daraja: DarajaConfig | null
  hyperswitch: HyperswitchConfig | null
  kannel: KannelConfig
  smtp: SmtpConfig
}

const MIN_SECRET_KEY_LENGTH = 32

const serverSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(4000),
    LOG_LEVEL: logLevelSchema.default('info'),
    RUN_WORKERS: z.stringbool().default(true),
  })
  .transform((variables) => ({
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    runsWorkers: variables.RUN_WORKERS,
  }))

const configSchema = z
  .object({
    PUBLIC_BASE_URL: secureBaseUrlSchema.refine(
      (url) => new URL(url).origin === url,
      'must have no path',
    ),
    SECRET_KEY: z
      .string()
      .min(
        MIN_SECRET_KEY_LENGTH,
        `must have at least ${MIN_SECRET_KEY_LENGTH} characters`,
      ),
    OPERATOR_EMAILS: z
      .string()
      .transform((list) =>
        list
          .toLowerCase()
          .split(/[\s,]+/)
          .filter(Boolean),
      )
      .pipe(
        z
          .array(z.email('must be comma-separated email addresses'))
          .min(1, 'must list an email address'),
      ),
    PRIVACY_POLICY_URL: z.url({
      protocol: /^https$/,
      error: 'must be an https URL',
    }),
    // No default is safe: too low merges every client's rate limit, and too high lets clients forge addresses.
    TRUST_PROXY: createIntegerSchema(0, 5),
    RATE_LIMIT_MULTIPLIER: rateLimitMultiplierSchema,
  })
  .transform((variables): Config => ({
    publicBaseUrl: variables.PUBLIC_BASE_URL,
    secretKey: variables.SECRET_KEY,
    operatorEmails: variables.OPERATOR_EMAILS,
    privacyPolicyUrl: variables.PRIVACY_POLICY_URL,
    trustProxy: variables.TRUST_PROXY,
    rateLimitMultiplier: variables.RATE_LIMIT_MULTIPLIER,
  }))
  .refine(
    ({ publicBaseUrl, privacyPolicyUrl }) =>
      privacyPolicyUrl.replace(/\/$/, '') !== `${publicBaseUrl}/privacy`,
    {
      path: ['PRIVACY_POLICY_URL'],
      error: 'must not be /privacy on PUBLIC_BASE_URL, which redirects to it',
    },
  )

/** Throws ConfigurationError. */
export function parseEnvironment(variables: Variables): Environment {
  const environment = parseVariables(variables, {
    server: serverSchema,
    config: configSchema,
    storage: storageSchema,
    daraja: selectProviderSchema(variables, 'DARAJA_', darajaSchema),
    hyperswitch: selectProviderSchema(
      variables,
      'HYPERSWITCH_',
      hyperswitchSchema,
    ),
    kannel: kannelSchema,
    smtp: smtpSchema,
  })
  const forbiddenWord = findForbiddenUrlWord(environment.config.publicBaseUrl)
  if (environment.daraja && forbiddenWord) {
    throw new ConfigurationError([
      `PUBLIC_BASE_URL: must not contain "${forbiddenWord}", which Daraja refuses in callback URLs`,
    ])
  }
  return environment
}

/** A provider with no variable is disabled. Once any of its variables is set, all of `schema` applies. */
function selectProviderSchema<ProviderConfig>(
  variables: Variables,
  prefix: string,
  schema: z.ZodType<ProviderConfig>,
): z.ZodType<ProviderConfig | null> {
  const isConfigured = Object.keys(variables).some(
    (name) => name.startsWith(prefix) && isVariableSet(variables, name),
  )
  return isConfigured ? schema : z.unknown().transform(() => null)
}
