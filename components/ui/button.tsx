import { useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import Animated from 'react-native-reanimated'

import { useIsOnline } from '@/hooks/use-is-online'
import { useThemeColors } from '@/hooks/use-theme'
import { cn } from '@/utils/cn'

import { Icon, type IconName } from './icon'
import { Pressable } from './pressable'
import { useControlFillClass } from './surface'
import { Text } from './text'
import { usePressScale } from './use-press-scale'

const VARIANT_STYLES = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: { className: '', color: 'foreground' },
  danger: { className: 'bg-danger-fill', color: 'danger' },
  link: { className: 'px-0', color: 'link' },
} as const

interface ButtonProps {
  label: string
  /** While a returned promise is pending, the button shows its spinner. */
  onPress: () => unknown
  variant?: keyof typeof VARIANT_STYLES
  size?: 'large' | 'small'
  icon?: IconName
  isLoading?: boolean
  isDisabled?: boolean
  /** Disables the button and is shown beneath it. */
  disabledReason?: string
  requiresConnection?: boolean
  accessibilityLabel?: string
  className?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'link' ? 'small' : 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  requiresConnection = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { t } = useTranslation('common')
  const colors = useThemeColors()
  const controlFillClass = useControlFillClass()
  const isOnline = useIsOnline()
  const { scaleStyle, pressHandlers } = usePressScale()
  // State lags one render behind, so two taps in one frame need the ref.
  const isLockedRef = useRef(false)
  const [isRunning, setIsRunning] = useState(false)

  const reason =
    requiresConnection && !isOnline
      ? t('offline.needsConnection')
      : disabledReason
  const isUnavailable = isDisabled || Boolean(reason)
  const isBusy = isLoading || isRunning
  const isLarge = size === 'large'
  const { color, className: variantClass } = VARIANT_STYLES[variant]

  // A mutation reports `isPending` from a zero-delay timer, which runs before this one.
  function scheduleUnlock(): void {
    setTimeout(() => (isLockedRef.current = false))
  }

  function handlePress(): void {
    if (isLockedRef.current) return
    const result = onPress()
    isLockedRef.current = true
    if (!(result instanceof Promise)) return scheduleUnlock()

    setIsRunning(true)
    void result.finally(() => {
      scheduleUnlock()
      setIsRunning(false)
    })
  }

  return (
    <View className={cn('gap-1.5', className)}>
      <Animated.View style={scaleStyle}>
        <Pressable
          {...pressHandlers}
          aria-label={accessibilityLabel}
          aria-busy={isBusy}
          disabled={isUnavailable || isBusy}
          onPress={handlePress}
          className={cn(
            'flex-row items-center justify-center gap-2 rounded-full py-2 active:scale-100',
            isLarge ? 'min-h-[52px] px-6' : 'min-h-11 min-w-11 px-4',
            variant === 'secondary' ? controlFillClass : variantClass,
            isUnavailable && 'opacity-50',
          )}
        >
          {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
          {icon && !isBusy && (
            <Icon name={icon} size={isLarge ? 20 : 18} color={color} />
          )}
          <Text
            variant={isLarge ? 'bodyLarge' : 'body'}
            weight={isLarge && variant === 'primary' ? 'bold' : 'semibold'}
            color={color}
            className="shrink text-center"
          >
            {label}
          </Text>
        </Pressable>
      </Animated.View>
      {reason ? (
        <Text variant="caption" className="text-center">
          {reason}
        </Text>
      ) : null}
    </View>
  )
}
