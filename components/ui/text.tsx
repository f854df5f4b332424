import { cva, type VariantProps } from 'class-variance-authority'
import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'

import { cn } from '@/utils/cn'

export const MAX_FONT_SCALE = 1.6
/** Text that is already large grows less, so that an amount still fits on its line. */
const MAX_HEADLINE_FONT_SCALE = 1.25

/** The space of `KES 3,500` inside a sentence. An amount that stands alone may still wrap in a narrow column. */
const CURRENCY_SPACE = /( [A-Z]{3}) (?=\d)/g

const getTextClasses = cva('', {
  variants: {
    variant: {
      display: 'font-bold text-3xl',
      title: 'font-bold text-2xl',
      heading: 'font-bold text-lg',
      subheading: 'font-semibold text-base',
      bodyLarge: 'font-normal text-base',
      body: 'font-normal text-sm',
      label: 'font-semibold text-xs text-muted',
      caption: 'font-normal text-xs text-muted',
    },
    weight: {
      normal: 'font-normal',
      medium: 'font-medium',
      semibold: 'font-semibold',
      bold: 'font-bold',
    },
    color: {
      foreground: 'text-foreground',
      muted: 'text-muted',
      link: 'text-link',
      'on-primary': 'text-on-primary',
      white: 'text-white',
      success: 'text-success',
      warning: 'text-warning',
      danger: 'text-danger',
      info: 'text-info',
      neutral: 'text-neutral',
    },
  },
  defaultVariants: { variant: 'body' },
})

type TextVariants = VariantProps<typeof getTextClasses>

export function Text({
  variant,
  weight,
  color,
  className,
  children,
  ...props
}: TextProps & TextVariants): ReactElement {
  const isHeadline = variant === 'display' || variant === 'title'
  return (
    <NativeText
      maxFontSizeMultiplier={
        isHeadline ? MAX_HEADLINE_FONT_SCALE : MAX_FONT_SCALE
      }
      className={cn(
        'text-foreground',
        getTextClasses({ variant, weight, color }),
        className,
      )}
      {...props}
    >
      {typeof children === 'string'
        ? children.replace(CURRENCY_SPACE, '$1\u00A0')
        : children}
    </NativeText>
  )
}
