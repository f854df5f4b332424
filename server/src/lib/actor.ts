/** Who caused a change, for timelines and the audit log. */
export type Actor =
  | { type: 'member' | 'operator'; userId: string }
  | { type: 'buyer' | 'rider' | 'system' }
