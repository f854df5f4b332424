import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { normalizeSearchText } from '@/utils/text'

import { NoResults } from './empty-state'
import { ListRow } from './list-row'
import { SearchField } from './search-field'
import { Sheet } from './sheet'

const MAX_OPTIONS_WITHOUT_SEARCH = 8
const MAX_RENDERED_OPTIONS = 60

export interface SelectOption<Value> {
  value: Value
  label: string
  description?: string
  /** Shown at the right, for example a fee. */
  detail?: string
}

interface OptionListProps<Value> {
  options: readonly SelectOption<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
}

interface SelectSheetProps<Value> extends OptionListProps<Value> {
  isOpen: boolean
  onClose: () => void
  title: string
}

export function SelectSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      isFullHeight={options.length > MAX_OPTIONS_WITHOUT_SEARCH}
    >
      <OptionList
        options={options}
        value={value}
        onChange={(nextValue) => {
          sheetProps.onClose()
          onChange(nextValue)
        }}
      />
    </Sheet>
  )
}

function OptionList<Value extends string>({
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation('common')
  const [query, setQuery] = useState('')
  const matches = options.filter((option) =>
    normalizeSearchText(option.label).includes(normalizeSearchText(query)),
  )

  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchField
          value={query}
          onChange={setQuery}
          placeholder={t('actions.search')}
        />
      )}
      <View role="radiogroup" className="-my-2">
        {matches.slice(0, MAX_RENDERED_OPTIONS).map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            value={option.detail}
            isSelected={option.value === value}
            className="min-h-[52px] px-0"
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {matches.length > MAX_RENDERED_OPTIONS && (
        <ListRow title={t('searchForMore')} icon="search" className="px-0" />
      )}
      {query !== '' && matches.length === 0 && (
        <NoResults query={query} onClear={() => setQuery('')} />
      )}
    </>
  )
}
