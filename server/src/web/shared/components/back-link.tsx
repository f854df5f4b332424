import type { VNode } from 'preact'
import { Icon } from './icon.js'

export function BackLink({
  href,
  label,
}: {
  href: string
  label: string
}): VNode {
  return (
    <a class="back-link" href={href}>
      <Icon name="chevron-left" size={18} />
      {label}
    </a>
  )
}
