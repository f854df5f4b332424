import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { cn } from '@/utils/cn'

import { Icon } from './icon'
import { IconButton } from './icon-button'
import { useControlFillClass } from './surface'
import { TextInput } from './text-input'

const DEBOUNCE_MS = 250
const MAX_QUERY_LENGTH = 100

interface SearchFieldProps {
  /** The applied query. Setting it from outside replaces the typed text. */
  value: string
  /** Receives the trimmed text once typing pauses. */
  onChange: (query: string) => void
  placeholder: string
  autoFocus?: boolean
  className?: string
}

export function SearchField({
  value,
  onChange,
  placeholder,
  autoFocus,
  className,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation('common')
  const [text, setText] = useState(value)
  const [previousValue, setPreviousValue] = useState(value)
  const query = text.trim()

  if (value !== previousValue) {
    setPreviousValue(value)
    if (value !== query) setText(value)
  }

  const applyQuery = useEffectEvent(() => onChange(query))
  useEffect(() => {
    if (query === value) return
    const timeoutId = setTimeout(() => applyQuery(), query ? DEBOUNCE_MS : 0)
    return () => clearTimeout(timeoutId)
  }, [query, value])

  return (
    <View
      className={cn(
        'min-h-11 flex-row items-center gap-2 rounded-full pl-4',
        !text && 'pr-4',
        useControlFillClass(),
        className,
      )}
    >
      <Icon name="search" size={18} color="muted" />
      <TextInput
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {text ? (
        <IconButton
          icon="x"
          color="muted"
          label={t('actions.clearSearch')}
          onPress={() => setText('')}
        />
      ) : null}
    </View>
  )
}
