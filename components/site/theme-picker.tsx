import type { ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card, Pressable, Text } from '@/components/ui'
import { SITE_THEMES } from '@/constants/site.constant'
import type { SiteValues } from '@/schemas/site.schema'
import { cn } from '@/utils/cn'

import { ThemeThumbnail } from './theme-thumbnail'

interface ThemePickerProps {
  control: Control<SiteValues>
  colors: SiteValues['colors']
}

export function ThemePicker({
  control,
  colors,
}: ThemePickerProps): ReactElement {
  const { t } = useTranslation('site')
  const { field } = useController({ control, name: 'theme' })
  return (
    <Card>
      <View
        role="radiogroup"
        aria-label={t('designer.tabs.theme')}
        className="flex-row gap-1.5"
      >
        {SITE_THEMES.map((theme) => {
          const isSelected = theme === field.value
          return (
            <Pressable
              key={theme}
              role="radio"
              aria-checked={isSelected}
              className="flex-1 gap-1"
              onPress={() => field.onChange(theme)}
            >
              <View
                className={cn(
                  'rounded-xl border-2 p-0.5',
                  isSelected ? 'border-primary' : 'border-card',
                )}
              >
                <View className="aspect-[3/4] overflow-hidden rounded-lg border border-border">
                  <ThemeThumbnail theme={theme} colors={colors} />
                </View>
              </View>
              <Text
                variant="caption"
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'foreground' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.15}
                className="text-center"
              >
                {t(`themes.${theme}.name`)}
              </Text>
            </Pressable>
          )
        })}
      </View>
      <Text variant="caption">{t(`themes.${field.value}.description`)}</Text>
    </Card>
  )
}
