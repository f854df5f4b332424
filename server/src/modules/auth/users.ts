import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { users, type User } from '../../db/schema/users.js'
import { requireFound } from '../../lib/errors.js'
import type { Language } from '../../lib/languages.js'
import type { Identifier } from './identifiers.js'

export function getUser(context: Context, userId: string): User {
  return requireFound(
    context.db.select().from(users).where(eq(users.id, userId)).get(),
    `User ${userId}`,
  )
}

export function findUser(
  context: Context,
  { channel, value }: Identifier,
): User | undefined {
  return context.db.select().from(users).where(eq(users[channel], value)).get()
}

export function findOrCreateUser(
  context: Context,
  identifier: Identifier,
  language: Language = 'en',
): User {
  return (
    findUser(context, identifier) ??
    context.db
      .insert(users)
      .values({
        id: randomUUID(),
        [identifier.channel]: identifier.value,
        language,
        createdAt: context.clock.now(),
      })
      .returning()
      .get()
  )
}

export function updateUserPreferences(
  context: Context,
  user: User,
  preferences: Partial<Pick<User, 'language' | 'receivesOrderTexts'>>,
): User {
  const {
    language = user.language,
    receivesOrderTexts = user.receivesOrderTexts,
  } = preferences
  return context.db
    .update(users)
    .set({ language, receivesOrderTexts })
    .where(eq(users.id, user.id))
    .returning()
    .get()
}
