import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/cn'

import { Card } from './card'
import { Divider } from './divider'
import { SectionTitle } from './section-title'
import { Text } from './text'

interface ListGroupProps {
  title?: string
  footnote?: string
  children: ReactNode
}

/** A card of rows with dividers. Renders nothing when it has no rows. */
export function ListGroup({
  title,
  footnote,
  children,
}: ListGroupProps): ReactElement | null {
  const rows = Children.toArray(children).filter((child) =>
    isValidElement<{ icon?: string }>(child),
  )
  if (rows.length === 0) return null

  return (
    <View className="gap-2">
      {title ? <SectionTitle title={title} /> : null}
      <Card className="gap-0 px-0 py-0.5">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && (
              <Divider className={cn('mx-4', row.props.icon && 'ml-16')} />
            )}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <Text variant="caption" className="px-1">
          {footnote}
        </Text>
      ) : null}
    </View>
  )
}
