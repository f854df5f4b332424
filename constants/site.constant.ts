import type { Theme } from '@/api/generated'

export const SITE_THEMES: Theme[] = ['classic', 'boutique', 'bold', 'market']

/** Colours for the seller's site. They are data, and no part of the app's own theme. */
export const COLOR_PRESETS = {
  primary: {
    teal: '#0F4C4F',
    navy: '#1E3A8A',
    green: '#166534',
    rust: '#B4441A',
    berry: '#9D174D',
    purple: '#5B21B6',
    black: '#171717',
  },
  accent: {
    gold: '#F7B539',
    coral: '#FB7A5B',
    pink: '#F9A8D4',
    lime: '#BEF264',
    mint: '#6EE7B7',
    sky: '#7DD3FC',
    sand: '#E7D3B1',
  },
} as const
