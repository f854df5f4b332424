import type { ReactElement, RefObject } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type {
  EnrichedTextInputInstance,
  OnChangeSelectionEvent,
  OnChangeStateEvent,
} from 'react-native-enriched-html'

import { Icon, IconButton, Pressable, Sheet } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'
import { cn } from '@/utils/cn'

import { BodyLinkForm } from './body-link-form'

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
  /** The text that a link replaces. */
  selection: OnChangeSelectionEvent
}

export function FormatToolbar({
  editorRef,
  formatState,
  selection,
}: FormatToolbarProps): ReactElement {
  const { t } = useTranslation('campaigns')
  const linkSheet = useDisclosure()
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
      <IconButton
        icon="link"
        label={t('link.title')}
        onPress={linkSheet.open}
      />
      <Sheet
        isOpen={linkSheet.isOpen}
        onClose={linkSheet.close}
        title={t('link.title')}
      >
        <BodyLinkForm
          selectedText={selection.text}
          onSubmit={({ text, url }) => {
            linkSheet.close()
            editorRef.current?.setLink(
              selection.start,
              selection.end,
              text,
              url,
            )
          }}
        />
      </Sheet>
    </View>
  )
}
