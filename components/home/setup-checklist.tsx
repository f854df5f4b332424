import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { SetupStep } from '@/api/generated'
import { ListGroup, ListRow, Text, type IconName } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { cn } from '@/utils/cn'

import { AmberCard } from './amber-card'

interface SetupChecklistProps {
  steps: SetupStep[]
  onShareSite: () => void
}

const STEP_TARGETS: Record<SetupStep['id'], { icon: IconName; path?: string }> =
  {
    add_product: { icon: 'camera', path: '/product/new' },
    add_delivery_areas: { icon: 'map-pin', path: '/delivery-areas' },
    design_site: { icon: 'layout', path: '/site-designer' },
    verify_id: { icon: 'shield', path: '/id-verification' },
    share_site: { icon: 'share-2' },
  }

export function SetupChecklist({
  steps,
  onShareSite,
}: SetupChecklistProps): ReactElement {
  const { t } = useTranslation('home')
  const doneCount = steps.filter(({ isDone }) => isDone).length
  const isIdPending = useActiveBusiness().verified === 'pending'

  function getSubtitle({ id, isDone }: SetupStep): string {
    if (!isDone) return t(`setup.steps.${id}.hint`)
    return t(id === 'verify_id' && isIdPending ? 'setup.idSent' : 'setup.done')
  }

  return (
    <>
      <AmberCard>
        <View className="gap-1 p-4">
          <Text role="heading" variant="title" color="on-primary">
            {t('setup.title')}
          </Text>
          <Text color="on-primary">{t('setup.message')}</Text>
          <View className="mb-1 mt-3 flex-row gap-1.5">
            {steps.map(({ id }, index) => (
              <View
                key={id}
                className={cn(
                  'h-1.5 flex-1 rounded-full',
                  index < doneCount ? 'bg-on-primary' : 'bg-black/15',
                )}
              />
            ))}
          </View>
          <Text variant="label" color="on-primary">
            {t('setup.progress', { doneCount, stepCount: steps.length })}
          </Text>
        </View>
      </AmberCard>
      <ListGroup>
        {steps.map(({ id, isDone }) => {
          const { icon, path } = STEP_TARGETS[id]
          return (
            <ListRow
              key={id}
              icon={isDone ? 'check' : icon}
              tone={isDone ? 'success' : 'warning'}
              title={t(`setup.steps.${id}.title`)}
              subtitle={getSubtitle({ id, isDone })}
              onPress={path ? () => router.push(path) : onShareSite}
            />
          )
        })}
      </ListGroup>
    </>
  )
}
