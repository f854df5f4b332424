import { colord, extend, type Colord } from 'colord'
import a11yPlugin from 'colord/plugins/a11y'

import { LRUCache } from 'lru-cache'
import type { SiteColors, Theme } from '../../db/schema/businesses.js'
import { getReadableTextColor } from '../../lib/colors.js'

extend([a11yPlugin])

export type PageTheme = Theme | 'rafu'

/** `page` and `subtle` repeat the --page and --subtle of each theme's stylesheet. */
export const THEME_BACKGROUNDS: Record<
  PageTheme,
  { page: string; subtle: string }
> = {
  classic: { page: '#ffffff', subtle: '#f3f4f6' },
  boutique: { page: '#faf7f0', subtle: '#f1ebdf' },
  bold: { page: '#0a0a0a', subtle: '#1c1c1e' },
  market: { page: '#f3f4f6', subtle: '#e8eaee' },
  rafu: { page: '#f0f2f5', subtle: '#e7e9ee' },
}

const MIN_TEXT_CONTRAST = 4.6
/** Below this, a filled button needs an outline to stand out from the page. */
const MIN_FILL_CONTRAST = 1.35
const LIGHTNESS_STEP = 0.02
const MAX_TINT_SATURATION = 45

/** Keeps the hue of `color`, and changes its lightness until it is readable on every background. */
function adjustForText(color: Colord, backgrounds: Colord[]): string {
  const step = backgrounds.some((background) => background.isDark())
    ? LIGHTNESS_STEP
    : -LIGHTNESS_STEP
  const isReadable = (hex: string): boolean =>
    backgrounds.every(
      (background) => background.contrast(hex) >= MIN_TEXT_CONTRAST,
    )
  let amount = 0
  while (!isReadable(color.lighten(amount).toHex())) amount += step
  return color.lighten(amount).toHex()
}

function calculateColorProperties(
  theme: PageTheme,
  colors: SiteColors,
): Record<string, string> {
  const page = colord(THEME_BACKGROUNDS[theme].page)
  const subtle = colord(THEME_BACKGROUNDS[theme].subtle)
  // Bold leads with the accent, because most primary colours are too dark for its black page.
  const primary = colord(theme === 'bold' ? colors.accent : colors.primary)
  const accent = colord(theme === 'bold' ? colors.primary : colors.accent)
  const { h: hue, s: saturation } = primary.toHsl()
  const tint = colord(
    colord({
      h: hue,
      s: Math.min(saturation, MAX_TINT_SATURATION),
      l: page.isDark() ? 11 : 94,
    }).toHex(),
  )
  const getOutline = (fill: Colord): string =>
    fill.contrast(page) < MIN_FILL_CONTRAST
      ? adjustForText(fill, [page])
      : fill.toHex()
  return {
    primary: primary.toHex(),
    'on-primary': getReadableTextColor(primary.toHex()),
    'primary-text': adjustForText(primary, [subtle, tint]),
    'primary-tint': tint.toHex(),
    'primary-line': getOutline(primary),
    accent: accent.toHex(),
    'on-accent': getReadableTextColor(accent.toHex()),
    'accent-line': getOutline(accent),
  }
}

const stylesByColors = new LRUCache<string, string>({ max: 2_000 })

/** CSS custom properties for a style attribute. Every value is hex output of colord, never the seller's text. */
export function getColorStyle(theme: PageTheme, colors: SiteColors): string {
  const cacheKey = `${theme}${colors.primary}${colors.accent}`
  let style = stylesByColors.get(cacheKey)
  if (!style) {
    style = Object.entries(calculateColorProperties(theme, colors))
      .map(([name, value]) => `--${name}:${value}`)
      .join(';')
    stylesByColors.set(cacheKey, style)
  }
  return style
}
