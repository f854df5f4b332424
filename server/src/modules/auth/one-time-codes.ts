import { createHmac, randomInt } from 'node:crypto'
import { and, eq, lte, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { oneTimeCodes } from '../../db/schema/users.js'
import { runTransaction } from '../../db/transaction.js'
import { getTranslator } from '../../i18n/index.js'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../lib/dates.js'
import { AppError } from '../../lib/errors.js'
import type { Language } from '../../lib/languages.js'
import { normalizeTypedValue } from '../../lib/typed-value.js'
import { createCodeEmail } from '../notifications/account-emails.js'
import {
  consumeRateLimit,
  deleteCounter,
  findCounter,
  getSecondsUntil,
  saveCounter,
  type RateLimit,
} from '../rate-limits/rate-limits.js'
import { consumeForeignSmsLimit } from './foreign-sms-limit.js'
import type { Identifier } from './identifiers.js'

export const CODE_RESEND_DELAY_SECONDS = 45

const CODE_LIFETIME_MINUTES = 10
const MAX_WRONG_CODES = 5
const LOCKOUT_MS = 15 * MINUTE_MS

// More than one, so that signing in to the app and then to the web account needs no wait.
const CODE_BURST_LIMIT: RateLimit = {
  name: 'code_burst',
  maxCount: 3,
  windowMs: CODE_RESEND_DELAY_SECONDS * SECOND_MS,
}
const CODE_HOURLY_LIMIT: RateLimit = {
  name: 'code_hourly',
  maxCount: 10,
  windowMs: HOUR_MS,
}

type CodePurpose = (typeof oneTimeCodes.$inferSelect)['purpose']

/** Sends directly, not through the outbox, because only the code's hash may be stored. */
export async function sendOneTimeCode(
  context: Context,
  identifier: Identifier,
  purpose: CodePurpose,
  language: Language,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0')
  storeCode(context, identifier, purpose, code)

  const t = getTranslator(language, 'messages')
  const text = t(`code.${purpose}`, { code, minutes: CODE_LIFETIME_MINUTES })
  if (identifier.channel === 'phone') {
    await context.providers.sms.sendSms({ to: identifier.value, text })
  } else {
    await context.providers.email.sendEmail({
      ...createCodeEmail(language, code, text),
      to: identifier.value,
    })
  }
}

/**
 * Consumes the code, or throws. Call it outside any transaction: a rollback
 * would undo the count of wrong codes.
 */
export function verifyOneTimeCode(
  context: Context,
  identifier: Identifier,
  purpose: CodePurpose,
  typedCode: string,
): void {
  assertNotLocked(context, identifier)
  const stored = context.db
    .select()
    .from(oneTimeCodes)
    .where(matchCode(identifier, purpose))
    .get()
  if (!stored || stored.expiresAt <= context.clock.now()) {
    throw new AppError(
      'code_expired',
      `No unexpired ${purpose} code exists for this identifier`,
    )
  }
  if (
    stored.codeHash !==
    hashCode(
      context,
      identifier,
      normalizeTypedValue(typedCode).replace(/[ -]/g, ''),
    )
  ) {
    const remainingAttempts =
      MAX_WRONG_CODES - countWrongCode(context, identifier)
    assertNotLocked(context, identifier)
    throw new AppError('code_incorrect', 'The code does not match', {
      remainingAttempts,
    })
  }
  runTransaction(context, () => {
    context.db.delete(oneTimeCodes).where(matchCode(identifier, purpose)).run()
    deleteCounter(context, getWrongCodeKey(identifier))
  })
}

export function deleteExpiredCodes(context: Context): void {
  context.db
    .delete(oneTimeCodes)
    .where(lte(oneTimeCodes.expiresAt, context.clock.now()))
    .run()
}

function storeCode(
  context: Context,
  identifier: Identifier,
  purpose: CodePurpose,
  code: string,
): void {
  runTransaction(context, () => {
    assertNotLocked(context, identifier)
    consumeRateLimit(context, CODE_BURST_LIMIT, identifier.value)
    consumeRateLimit(context, CODE_HOURLY_LIMIT, identifier.value)
    consumeForeignSmsLimit(context, identifier)
    const now = context.clock.now()
    const values = {
      codeHash: hashCode(context, identifier, code),
      createdAt: now,
      expiresAt: now + CODE_LIFETIME_MINUTES * MINUTE_MS,
    }
    context.db
      .insert(oneTimeCodes)
      .values({ identifier: identifier.value, purpose, ...values })
      .onConflictDoUpdate({
        target: [oneTimeCodes.identifier, oneTimeCodes.purpose],
        set: values,
      })
      .run()
  })
}

function assertNotLocked(context: Context, identifier: Identifier): void {
  const counter = findCounter(context, getWrongCodeKey(identifier))
  if (counter && counter.count >= MAX_WRONG_CODES) {
    throw new AppError(
      'code_locked',
      `The identifier is locked after ${MAX_WRONG_CODES} wrong codes`,
      {
        retryAfterSeconds: getSecondsUntil(context, counter.expiresAt),
      },
    )
  }
}

function countWrongCode(context: Context, identifier: Identifier): number {
  const key = getWrongCodeKey(identifier)
  const count = (findCounter(context, key)?.count ?? 0) + 1
  saveCounter(context, {
    key,
    count,
    expiresAt: context.clock.now() + LOCKOUT_MS,
  })
  return count
}

function getWrongCodeKey(identifier: Identifier): string {
  return `wrong_codes:${identifier.value}`
}

function matchCode(
  identifier: Identifier,
  purpose: CodePurpose,
): SQL | undefined {
  return and(
    eq(oneTimeCodes.identifier, identifier.value),
    eq(oneTimeCodes.purpose, purpose),
  )
}

// An unkeyed hash of six digits could be reversed from a copy of the database.
function hashCode(
  context: Context,
  identifier: Identifier,
  code: string,
): string {
  return createHmac('sha256', context.config.secretKey)
    .update(`${identifier.value}:${code}`)
    .digest('hex')
}
