import type { ReactElement } from 'react'
import { View } from 'react-native'

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number
  /** Read by screen readers. */
  label: string
}

export function ProgressBar({
  progress,
  label,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View
        className="h-2 rounded-full bg-primary"
        style={{ width: `${percent}%` }}
      />
    </View>
  )
}
