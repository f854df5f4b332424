import type { VNode } from 'preact'

/** Renders the `<b>…</b>` spans of a translation in bold. Everything else stays text. */
export function RichText({ text }: { text: string }): VNode {
  const parts = text.split(/<b>(.*?)<\/b>/)
  return (
    <>
      {parts.map((part, index) =>
        index % 2 === 1 ? <strong>{part}</strong> : part,
      )}
    </>
  )
}
