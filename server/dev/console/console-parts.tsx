import type { ComponentChildren, JSX } from 'preact'
import { getLocalDateTime } from '../../src/lib/dates.js'

const TIME_ZONE = 'Africa/Nairobi'

const STATUS_TONES: Record<string, string> = {
  open: 'warning',
  pending: 'warning',
  timed_out: 'warning',
  paid: 'success',
  completed: 'success',
  succeeded: 'success',
  failed: 'danger',
  expired: 'danger',
}

export function formatNairobiTime(timestamp: number): string {
  return getLocalDateTime(timestamp, TIME_ZONE).slice(0, 16)
}

export function StatusBadge({ status }: { status: string }): JSX.Element {
  return (
    <span class={`badge ${STATUS_TONES[status] ?? ''}`}>
      {status.replaceAll('_', ' ')}
    </span>
  )
}

interface SectionProps {
  /** The page script replaces a section with this id when its content changes. */
  id: string
  title: string
  children: ComponentChildren
}

export function Section({ id, title, children }: SectionProps): JSX.Element {
  return (
    <section id={id} class="card stack">
      <h2>{title}</h2>
      {children}
    </section>
  )
}

interface RecentListProps<Item> {
  items: Item[]
  maxCount: number
  emptyText: string
  renderItem(item: Item): ComponentChildren
}

/** Shows the end of `items`, newest first. */
export function RecentList<Item>({
  items,
  maxCount,
  emptyText,
  renderItem,
}: RecentListProps<Item>): JSX.Element {
  if (items.length === 0) return <p class="muted">{emptyText}</p>
  return (
    <ul class="list">
      {items
        .slice(-maxCount)
        .reverse()
        .map((item) => (
          <li>{renderItem(item)}</li>
        ))}
    </ul>
  )
}
