import type { ComponentChildren, VNode } from 'preact'

interface AmountRowProps {
  label: string
  isTotal?: boolean
  children: ComponentChildren
}

export function AmountList({
  children,
}: {
  children: ComponentChildren
}): VNode {
  return <dl class="amount-list">{children}</dl>
}

export function AmountRow({ label, isTotal, children }: AmountRowProps): VNode {
  return (
    <div class={isTotal ? 'amount-total' : undefined}>
      <dt>{label}</dt>
      <dd>{children}</dd>
    </div>
  )
}
