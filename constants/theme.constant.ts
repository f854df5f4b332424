const LIGHT_COLORS = {
  background: '#F0F2F5',
  card: '#FFFFFF',
  /** Fill of a control that is placed on a card or in a sheet. */
  control: '#F0F2F5',
  border: '#E5E7EB',
  'border-strong': '#D1D5DB',
  foreground: '#0A0A0A',
  muted: '#4B5563',
  placeholder: '#646B78',
  primary: '#F7A737',
  'primary-light': '#FBBF5B',
  'primary-dark': '#EE9A22',
  'on-primary': '#0A0A0A',
  link: '#92400E',
  success: '#166534',
  'success-fill': '#DCFCE7',
  warning: '#92400E',
  'warning-fill': '#FEF3C7',
  danger: '#B91C1C',
  'danger-fill': '#FEE2E2',
  info: '#1D4ED8',
  'info-fill': '#DBEAFE',
  neutral: '#374151',
  'neutral-fill': '#F3F4F6',
  alert: '#DC2626',
  white: '#FFFFFF',
  black: '#000000',
}

export type ColorName = keyof typeof LIGHT_COLORS
export type ThemeColors = Record<ColorName, string>
export type ThemeName = 'light' | 'dark'
export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'neutral'

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#000000',
  card: '#1C1C1E',
  control: '#2B2B2C',
  border: '#38383A',
  'border-strong': '#4A4A4D',
  foreground: '#FAFAFA',
  muted: '#9CA3AF',
  placeholder: '#949AA5',
  primary: '#E99A22',
  link: '#FCD34D',
  success: '#86EFAC',
  'success-fill': '#10301C',
  warning: '#FCD34D',
  'warning-fill': '#3A2A0E',
  danger: '#FCA5A5',
  'danger-fill': '#3F1515',
  info: '#93C5FD',
  'info-fill': '#14254A',
  neutral: '#D1D5DB',
  'neutral-fill': '#2B2B2C',
}

export const THEME_COLORS: Record<ThemeName, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
}

/** Each weight is a separate font family on iOS and Android. */
export const FONT_FAMILIES = {
  normal: 'BeVietnamPro_400Regular',
  medium: 'BeVietnamPro_500Medium',
  semibold: 'BeVietnamPro_600SemiBold',
  bold: 'BeVietnamPro_700Bold',
} as const

export const FONT_SIZES = {
  '2xs': { fontSize: 11, lineHeight: 14 },
  xs: { fontSize: 12, lineHeight: 17 },
  sm: { fontSize: 14, lineHeight: 20 },
  base: { fontSize: 16, lineHeight: 22 },
  header: { fontSize: 17, lineHeight: 24 },
  lg: { fontSize: 18, lineHeight: 25 },
  '2xl': { fontSize: 24, lineHeight: 32 },
  '3xl': { fontSize: 32, lineHeight: 42 },
} as const

export const SPACING = { gutter: 16, cardGap: 12 } as const
export const SHEET_CORNER_RADIUS = 24
export const TAB_BAR_HEIGHT = 64

export const SHADOWS = {
  floating: { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.12)' },
  primary: { boxShadow: '0 6px 18px rgba(238, 154, 34, 0.4)' },
} as const
