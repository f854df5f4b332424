import type { ButtonHTMLAttributes, ComponentChildren, VNode } from 'preact'
import { Icon, type IconName } from './icon.js'

interface ButtonStyle {
  variant?: 'primary' | 'secondary' | 'success' | 'danger' | 'text'
  isSmall?: boolean
  icon?: IconName
  children: ComponentChildren
}

interface ButtonLinkProps extends ButtonStyle {
  href: string
  rel?: string
}

function getButtonClass(
  variant: ButtonStyle['variant'] = 'primary',
  isSmall = false,
): string {
  return `button button-${variant}${isSmall ? ' button-small' : ''}`
}

export function Button({
  variant,
  isSmall,
  icon,
  children,
  ...attributes
}: ButtonStyle & ButtonHTMLAttributes<HTMLButtonElement>): VNode {
  return (
    <button
      type="submit"
      class={getButtonClass(variant, isSmall)}
      {...attributes}
    >
      {icon && <Icon name={icon} size={18} />}
      {children}
    </button>
  )
}

export function ButtonLink({
  variant,
  isSmall,
  icon,
  children,
  ...attributes
}: ButtonLinkProps): VNode {
  return (
    <a class={getButtonClass(variant, isSmall)} {...attributes}>
      {icon && <Icon name={icon} size={18} />}
      {children}
    </a>
  )
}
