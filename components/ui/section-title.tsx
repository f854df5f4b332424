import type { ReactElement } from 'react'

import { Text } from './text'

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="label" className="px-1 pt-2">
      {title}
    </Text>
  )
}
