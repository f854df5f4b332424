import type { ReactElement, RefObject } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type {
  EnrichedTextInputInstance,
  OnChangeStateEvent,
} from 'react-native-enriched-html'

import { Icon, IconButton, Pressable } from '@/components/ui'
import { cn } from '@/utils/cn'

const FORMATS = [
  { name: 'bold', icon: 'bold', command: 'toggleBold' },
  { name: 'italic', icon: 'italic', command: 'toggleItalic' },
  { name: 'h2', icon: 'type', command: 'toggleH2' },
  { name: 'unorderedList', icon: 'list', command: 'toggleUnorderedList' },
  { name: 'orderedList', icon: 'hash', command: 'toggleOrderedList' },
] as const

interface FormatToolbarProps {
  editorRef: RefObject<EnrichedTextInputInstance | null>
  /** The formats at the cursor. */
  formatState: OnChangeStateEvent | null
  onAddLink: () => void
}

export function FormatToolbar({
  editorRef,
  formatState,
  onAddLink,
}: FormatToolbarProps): ReactElement {
  const { t } = useTranslation('campaigns')
  return (
    <View role="toolbar" className="flex-row justify-between">
      {FORMATS.map(({ name, icon, command }) => {
        const isActive = formatState?.[name].isActive ?? false
        return (
          <Pressable
            key={name}
            role="checkbox"
            aria-label={t(`formats.${name}`)}
            aria-checked={isActive}
            className={cn(
              'h-11 w-11 items-center justify-center rounded-full',
              isActive ? 'bg-foreground' : 'bg-control',
            )}
            onPress={() => editorRef.current?.[command]()}
          >
            <Icon name={icon} color={isActive ? 'card' : 'foreground'} />
          </Pressable>
        )
      })}
      <IconButton icon="link" label={t('link.title')} onPress={onAddLink} />
    </View>
  )
}
