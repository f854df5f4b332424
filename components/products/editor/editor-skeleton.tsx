import type { ReactElement } from 'react'

import { Card, CardSkeleton, Skeleton } from '@/components/ui'

export function EditorSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-40 w-32 rounded-2xl" />
      <Card>
        <Skeleton className="h-3 w-16" />
        <Skeleton className="h-12 rounded-xl" />
        <Skeleton className="h-3 w-16" />
        <Skeleton className="h-12 rounded-xl" />
      </Card>
      <CardSkeleton />
    </>
  )
}
