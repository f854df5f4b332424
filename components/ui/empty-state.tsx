import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getApiFailure } from '@/api/api-failure'
import type { Tone } from '@/constants/theme.constant'
import { getErrorMessage } from '@/lib/error-message'
import { cn } from '@/utils/cn'

import { Button } from './button'
import type { IconName } from './icon'
import { IconTile } from './icon-tile'
import { Text } from './text'

interface EmptyStateProps {
  title: string
  message?: string
  icon?: IconName
  tone?: Tone
  /** Replaces the icon. */
  illustration?: ReactNode
  action?: ComponentProps<typeof Button>
  children?: ReactNode
  className?: string
}

export function EmptyState({
  title,
  message,
  icon = 'inbox',
  tone = 'warning',
  illustration = <IconTile icon={icon} tone={tone} size="large" />,
  action,
  children,
  className,
}: EmptyStateProps): ReactElement {
  return (
    <View className={cn('items-center gap-5 px-6 pb-8 pt-16', className)}>
      {illustration}
      <View className="max-w-xs gap-1.5">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
      {action && <Button className="w-full max-w-xs" {...action} />}
    </View>
  )
}

interface NoResultsProps {
  query: string
  onClear: () => void
}

export function NoResults({ query, onClear }: NoResultsProps): ReactElement {
  const { t } = useTranslation('common')
  return (
    <EmptyState
      icon="search"
      tone="info"
      title={t('noResults.title', { query })}
      message={t('noResults.message')}
      action={{
        label: t('actions.clear'),
        variant: 'secondary',
        onPress: onClear,
      }}
    />
  )
}

interface ErrorStateProps {
  error: unknown
  onRetry: () => unknown
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('common')
  if (getApiFailure(error).code === 'not_found') {
    return (
      <EmptyState
        icon="compass"
        title={t('notFound.title')}
        message={t('notFound.removed')}
      />
    )
  }
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('loadError.title')}
      message={getErrorMessage(error)}
      action={{
        label: t('actions.tryAgain'),
        icon: 'refresh-cw',
        variant: 'secondary',
        onPress: onRetry,
      }}
    />
  )
}
