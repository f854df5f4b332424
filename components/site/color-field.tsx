import type { ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { FieldError } from '@/components/form'
import { Input, Pressable, Text } from '@/components/ui'
import { COLOR_PRESETS } from '@/constants/site.constant'
import { colorSchema, type SiteValues } from '@/schemas/site.schema'
import { cn } from '@/utils/cn'

interface ColorFieldProps {
  control: Control<SiteValues>
  name: keyof typeof COLOR_PRESETS
}

type PresetName =
  keyof typeof COLOR_PRESETS.primary | keyof typeof COLOR_PRESETS.accent

export function ColorField({ control, name }: ColorFieldProps): ReactElement {
  const { t } = useTranslation('site')
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `colors.${name}` })
  const label = t(`colors.${name}`)
  const color = colorSchema.safeParse(value).data
  const presets = Object.entries(COLOR_PRESETS[name]) as [PresetName, string][]

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <Text weight="semibold" className="flex-1">
          {label}
        </Text>
        <Input
          aria-label={label}
          className="w-40"
          maxFontSizeMultiplier={1.2}
          value={value}
          hasError={Boolean(error)}
          autoCapitalize="characters"
          autoCorrect={false}
          suffix={
            <View
              className="h-6 w-6 rounded-md border border-border-strong"
              style={{ backgroundColor: color }}
            />
          }
          onChangeText={onChange}
          onBlur={onBlur}
        />
      </View>
      <FieldError message={error?.message} />
      <ScrollView
        role="radiogroup"
        aria-label={label}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="px-4"
      >
        {presets.map(([presetName, presetColor]) => {
          const isSelected = presetColor.toLowerCase() === color
          return (
            <Pressable
              key={presetName}
              role="radio"
              aria-label={t(`colors.names.${presetName}`)}
              aria-checked={isSelected}
              className={cn(
                'h-11 w-11 rounded-full border-2 p-[3px]',
                isSelected ? 'border-foreground' : 'border-card',
              )}
              onPress={() => onChange(presetColor)}
            >
              <View
                className="flex-1 rounded-full border border-border-strong"
                style={{ backgroundColor: presetColor }}
              />
            </Pressable>
          )
        })}
      </ScrollView>
    </View>
  )
}
