import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import type { DaySales } from '@/api/generated'
import { useMoney } from '@/hooks/use-money'
import { useThemeColors } from '@/hooks/use-theme'
import { formatDate } from '@/utils/dates'

interface SalesChartProps {
  days: DaySales[]
  /** With none, the last day is highlighted. */
  selectedDate: string | null
  onSelect: (date: string | null) => void
}

const CHART_HEIGHT = 100
const MIN_BAR_HEIGHT = 3
const BAR_WIDTH_RATIO = 0.66
const BAR_RADIUS = 3
const INACTIVE_OPACITY = 0.4
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** One touch target, since a bar is too narrow for a thumb. A screen reader steps through the days. */
export function SalesChart({
  days,
  selectedDate,
  onSelect,
}: SalesChartProps): ReactElement {
  const { t } = useTranslation('home')
  const { formatMoney } = useMoney()
  const colors = useThemeColors()
  const [width, setWidth] = useState(0)

  const lastIndex = days.length - 1
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate)
  const activeIndex = selectedIndex === -1 ? lastIndex : selectedIndex
  const activeDay = days[activeIndex]
  const maxAmount = Math.max(1, ...days.map(({ netAmount }) => netAmount))
  // The first and last bars touch the chart's edges.
  const barPitch = width / (lastIndex + BAR_WIDTH_RATIO)

  function selectDay(index: number): void {
    const day = days[Math.min(lastIndex, Math.max(0, index))]
    onSelect(day && day.date !== selectedDate ? day.date : null)
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('chart.label')}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={activeIndex}
      aria-valuetext={
        activeDay &&
        `${formatDate(activeDay.date)}: ${formatMoney(activeDay.netAmount)}`
      }
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onSelect(
          days[activeIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)]
            ?.date ?? selectedDate,
        )
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      // A scroll takes the touch over, so only a tap is released here.
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        selectDay(Math.floor(nativeEvent.locationX / barPitch))
      }
      style={styles.chart}
    >
      <Svg width={width} height={CHART_HEIGHT} style={styles.bars}>
        {days.map(({ date, netAmount }, index) => {
          const height = Math.max(
            MIN_BAR_HEIGHT,
            (CHART_HEIGHT * netAmount) / maxAmount,
          )
          return (
            <Rect
              key={date}
              x={index * barPitch}
              y={CHART_HEIGHT - height}
              width={barPitch * BAR_WIDTH_RATIO}
              height={height}
              rx={BAR_RADIUS}
              fill={netAmount < 0 ? colors.danger : colors.primary}
              opacity={index === activeIndex ? 1 : INACTIVE_OPACITY}
            />
          )
        })}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  // Makes `locationX` relative to the chart, not to the touched bar.
  bars: { pointerEvents: 'none' },
})
