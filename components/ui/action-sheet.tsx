import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Tone } from '@/constants/theme.constant'
import { useIsOnline } from '@/hooks/use-is-online'

import type { IconName } from './icon'
import { ListRow } from './list-row'
import { Sheet } from './sheet'

export interface SheetAction {
  label: string
  icon: IconName
  onPress: () => void
  description?: string
  tone?: Tone
  isDestructive?: boolean
  requiresConnection?: boolean
}

interface ActionSheetProps {
  isOpen: boolean
  onClose: () => void
  title: string
  description?: string
  /** `false` entries are skipped. The sheet closes before an action runs. */
  actions: readonly (SheetAction | false)[]
}

export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  const { t } = useTranslation('common')
  const isOnline = useIsOnline()

  function renderAction(action: SheetAction): ReactElement {
    const isDisabled = action.requiresConnection && !isOnline
    return (
      <ListRow
        key={action.label}
        title={action.label}
        subtitle={
          isDisabled ? t('offline.needsConnection') : action.description
        }
        icon={action.icon}
        tone={action.tone}
        isDestructive={action.isDestructive}
        isDisabled={isDisabled}
        hasChevron={false}
        className="px-0"
        onPress={() => {
          sheetProps.onClose()
          action.onPress()
        }}
      />
    )
  }

  return (
    <Sheet {...sheetProps}>
      <View className="-my-2">
        {actions.map((action) => action && renderAction(action))}
      </View>
    </Sheet>
  )
}
