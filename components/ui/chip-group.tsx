import { useEffect, useRef, useState, type ReactElement } from 'react'
import { ScrollView, View } from 'react-native'

import { Chip } from './chip'
import type { IconName } from './icon'

/** Keeps part of the preceding chip visible when scrolling to the selected one. */
const SCROLL_MARGIN = 72

interface ChipOption<Value> {
  value: Value
  label: string
  count?: number
  icon?: IconName
}

interface ChipGroupProps<Value> {
  options: readonly ChipOption<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
}

/** A wrapping single choice. */
export function ChipGroup<Value extends string | number>({
  options,
  value: selectedValue,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      {options.map(({ value, ...option }) => (
        <Chip
          key={value}
          {...option}
          role="radio"
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  )
}

/** One scrolling row of list filters that extends across the screen's gutters. */
export function FilterChips<Value extends string>({
  options,
  value: selectedValue,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null)
  const [offsets, setOffsets] = useState<Record<string, number>>({})
  const selectedOffset = offsets[selectedValue ?? ''] ?? 0

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SCROLL_MARGIN),
    })
  }, [selectedOffset])

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {options.map(({ value, ...option }) => (
        <View
          key={value}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((previous) => ({ ...previous, [value]: layout.x }))
          }
        >
          <Chip
            {...option}
            role="tab"
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
          />
        </View>
      ))}
    </ScrollView>
  )
}
