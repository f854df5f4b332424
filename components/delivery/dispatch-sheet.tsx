import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Sheet, Skeleton, SkeletonGroup } from '@/components/ui'
import { useRecentRiders } from '@/hooks/use-delivery'

import { DispatchForm, type DispatchMode } from './dispatch-form'

interface DispatchSheetProps {
  /** Null while the sheet is closed. */
  orderId: string | null
  mode: DispatchMode
  onClose: () => void
}

export function DispatchSheet({
  orderId,
  mode,
  onClose,
}: DispatchSheetProps): ReactElement {
  const { t } = useTranslation('delivery')
  // Loaded before the sheet opens, so that the form starts with the last rider.
  const ridersQuery = useRecentRiders()
  const [hasChanges, setHasChanges] = useState(false)

  function closeSheet(): void {
    setHasChanges(false)
    onClose()
  }

  return (
    <Sheet
      isOpen={orderId !== null}
      onClose={closeSheet}
      hasUnsavedChanges={hasChanges}
      title={t(`dispatch.${mode}.title`)}
      description={
        mode === 'change_rider'
          ? t('dispatch.change_rider.description')
          : undefined
      }
    >
      {orderId === null || ridersQuery.isLoading ? (
        <SkeletonGroup>
          <Skeleton className="h-10 w-2/3 rounded-full" />
          <Skeleton className="h-16" />
          <Skeleton className="h-16" />
          <Skeleton className="h-24" />
        </SkeletonGroup>
      ) : (
        <DispatchForm
          key={orderId}
          orderId={orderId}
          mode={mode}
          recentRiders={ridersQuery.data?.items ?? []}
          onChange={() => setHasChanges(true)}
          onDispatched={closeSheet}
        />
      )}
    </Sheet>
  )
}
