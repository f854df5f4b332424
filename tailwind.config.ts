import type { Config } from 'tailwindcss'

import {
  FONT_FAMILIES,
  FONT_SIZES,
  THEME_COLORS,
} from './constants/theme.constant'

// ThemeRoot assigns these variables, so no class needs a `dark:` variant.
const colors = Object.fromEntries(
  Object.keys(THEME_COLORS.light).map((name) => [
    name,
    `rgb(var(--color-${name}) / <alpha-value>)`,
  ]),
)

const fontSize = Object.fromEntries(
  Object.entries(FONT_SIZES).map(([name, size]): [string, [string, string]] => [
    name,
    [`${size.fontSize}px`, `${size.lineHeight}px`],
  ]),
)

export default {
  content: {
    relative: true,
    files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}', './dev/*/*.tsx'],
  },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's type declaration is not a module.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...colors },
    fontSize,
    // `font-bold` and its siblings select a font family instead of a weight.
    fontWeight: {},
    extend: { fontFamily: FONT_FAMILIES },
  },
} satisfies Config
