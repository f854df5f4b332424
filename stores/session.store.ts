import { create } from 'zustand'

import type { User } from '@/api/generated'

export interface Session {
  token: string
  user: User
}

type SessionState = Session | { token: null; user: null }

/** Written only by `lib/session.ts`, which mirrors it to secure storage. */
export const useSessionStore = create<SessionState>(() => ({
  token: null,
  user: null,
}))
