interface NamedItem {
  name: string
  size: string | null
  color: string | null
}

/** `Kitenge wrap dress, M, Gold`. */
export function getItemName({ name, size, color }: NamedItem): string {
  return [name, size, color].filter(Boolean).join(', ')
}
