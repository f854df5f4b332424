import type { Payout } from '@/api/generated'
import type { Tone } from '@/constants/theme.constant'

export const PAYOUT_TONES: Record<Payout['stage'], Tone> = {
  held: 'warning',
  sending: 'info',
  bank_transfer: 'info',
  checking: 'warning',
  sent: 'success',
  sent_late: 'success',
  failed: 'danger',
  cancelled: 'neutral',
}
