import type { Tone } from '@/constants/theme.constant'

export const TONE_FILL_CLASSES: Record<Tone, string> = {
  success: 'bg-success-fill',
  warning: 'bg-warning-fill',
  danger: 'bg-danger-fill',
  info: 'bg-info-fill',
  neutral: 'bg-neutral-fill',
}
