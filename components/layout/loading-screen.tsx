import type { ReactElement, ReactNode } from 'react'

import { QueryState, type QueryStatus } from './query-state'
import { StackScreen } from './stack-screen'

interface LoadingScreenProps {
  title: string
  query: QueryStatus<unknown>
  skeleton?: ReactNode
}

/** The loading, error and offline states of a screen whose header or footer needs `query.data`. */
export function LoadingScreen({
  title,
  ...stateProps
}: LoadingScreenProps): ReactElement {
  return (
    <StackScreen title={title}>
      <QueryState {...stateProps}>{() => null}</QueryState>
    </StackScreen>
  )
}
