import { createFieldError } from '../../lib/errors.js'
import { parsePhone } from '../../lib/phone.js'
import { emailSchema } from '../../lib/validation.js'

/** An E.164 phone number or a lowercase email address. */
export interface Identifier {
  channel: 'phone' | 'email'
  value: string
}

/** Reads a phone or email as typed, or throws a field error for `identifier`. */
export function parseIdentifier(text: string): Identifier {
  if (text.includes('@')) {
    const email = emailSchema.safeParse(text)
    if (!email.success) throw createFieldError({ identifier: 'invalid_email' })
    return { channel: 'email', value: email.data }
  }
  const phone = parsePhone(text, 'KE')
  if (phone) return { channel: 'phone', value: phone }
  if (!text.trim()) throw createFieldError({ identifier: 'required' })
  throw createFieldError({
    identifier: /\p{L}/u.test(text) ? 'invalid_identifier' : 'invalid_phone',
  })
}

/** Prefers the phone. Null for a deleted account. */
export function getUserIdentifier(user: {
  phone: string | null
  email: string | null
}): Identifier | null {
  if (user.phone) return { channel: 'phone', value: user.phone }
  return user.email ? { channel: 'email', value: user.email } : null
}
