import type { ComponentChildren, VNode } from 'preact'
import { Icon, type IconName } from './icon.js'

export type Tone =
  'brand' | 'neutral' | 'success' | 'warning' | 'danger' | 'info'

interface ToneProps {
  tone: Tone
  children: ComponentChildren
}

interface StatusHeroProps {
  tone: Tone
  icon: IconName
  title: string
  isPulsing?: boolean
  children?: ComponentChildren
}

const NOTICE_ICONS: Record<Tone, IconName> = {
  brand: 'info',
  neutral: 'info',
  info: 'info',
  success: 'check-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
}

export function Notice({ tone, children }: ToneProps): VNode {
  return (
    <div
      class={`notice tone-${tone}`}
      role={tone === 'danger' ? 'alert' : 'status'}
    >
      <Icon name={NOTICE_ICONS[tone]} size={18} />
      <div>{children}</div>
    </div>
  )
}

export function Badge({ tone, children }: ToneProps): VNode {
  return <span class={`badge tone-${tone}`}>{children}</span>
}

/** Holds the page's h1. */
export function StatusHero({
  tone,
  icon,
  title,
  isPulsing,
  children,
}: StatusHeroProps): VNode {
  return (
    <div class={`status-hero tone-${tone}`}>
      <div
        class={isPulsing ? 'status-icon status-icon-pulsing' : 'status-icon'}
      >
        <Icon name={icon} size={36} />
      </div>
      <h1>{title}</h1>
      {children && <p>{children}</p>}
    </div>
  )
}
