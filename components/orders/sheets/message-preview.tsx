import type { ReactElement } from 'react'

import { Card, Text } from '@/components/ui'

export function MessagePreview({
  label,
  text,
}: {
  label: string
  text: string
}): ReactElement {
  return (
    <Card className="gap-1 p-3.5">
      <Text variant="label">{label}</Text>
      <Text>{text}</Text>
    </Card>
  )
}
