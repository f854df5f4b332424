import { createHash, randomBytes } from 'node:crypto'

/** 128 random bits as hex. Base64 could spell a word that Daraja forbids in callback URLs. */
export function createToken(): string {
  return randomBytes(16).toString('hex')
}

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex')
}
