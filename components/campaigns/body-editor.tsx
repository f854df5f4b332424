import { useState, type ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { EnrichedTextInputProps } from 'react-native-enriched-html'

import { Field } from '@/components/form'
import { FONT_SIZES } from '@/constants/theme.constant'
import { useDeviceServices } from '@/hooks/use-device-services'
import { useThemeColors } from '@/hooks/use-theme'
import type { CampaignValues } from '@/schemas/campaign.schema'

interface BodyEditorProps extends Pick<
  EnrichedTextInputProps,
  'onChangeState' | 'onChangeSelection'
> {
  control: Control<CampaignValues>
  editorRef: EnrichedTextInputProps['ref']
}

const MIN_HEIGHT = 240

export function BodyEditor({
  control,
  editorRef,
  ...eventHandlers
}: BodyEditorProps): ReactElement {
  const { t } = useTranslation('campaigns')
  const { RichTextEditor } = useDeviceServices()
  const colors = useThemeColors()
  const { field, fieldState } = useController({ control, name: 'bodyHtml' })
  // The editor is uncontrolled, and replaces its content whenever `defaultValue` changes.
  const [initialHtml] = useState(field.value)

  return (
    <Field label={t('composer.body')} error={fieldState.error?.message}>
      <RichTextEditor
        {...eventHandlers}
        ref={editorRef}
        // The editor passes props straight to its native view, which ignores aria-label.
        accessibilityLabel={t('composer.body')}
        defaultValue={initialHtml}
        placeholder={t('composer.bodyPlaceholder')}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.foreground}
        scrollEnabled={false}
        onChangeHtml={(event) => field.onChange(event.nativeEvent.value)}
        htmlStyle={{
          h2: { fontSize: FONT_SIZES.lg.fontSize, bold: true },
          a: { color: colors.link },
          ul: { bulletColor: colors.foreground, bulletSize: 5 },
          ol: { markerColor: colors.foreground },
        }}
        // No fontFamily: the app's font has no italic face, and iOS does not synthesize one.
        style={{
          minHeight: MIN_HEIGHT,
          padding: 14,
          borderWidth: 1,
          borderRadius: 12,
          borderColor: fieldState.invalid
            ? colors.danger
            : colors['border-strong'],
          color: colors.foreground,
          ...FONT_SIZES.base,
        }}
      />
    </Field>
  )
}
