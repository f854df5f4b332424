import feather from '@iconify-json/feather/icons.json' with { type: 'json' }
import type { VNode } from 'preact'

export type IconName = keyof typeof feather.icons

interface IconProps {
  name: IconName
  size?: number
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 20 }: IconProps): VNode {
  return (
    <svg
      class="icon"
      width={size}
      height={size}
      viewBox="0 0 24 24"
      aria-hidden="true"
      dangerouslySetInnerHTML={{ __html: feather.icons[name].body }}
    />
  )
}
