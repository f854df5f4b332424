import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import { addToDate, getLocalDate, getMonthStart } from '../../lib/dates.js'
import {
  listDailySales,
  sumNetSales,
  type DailySales,
} from '../ledger/daily-sales.js'

const CHART_DAY_COUNT = 30

type DayFigures = Omit<DailySales, 'businessId'>

interface SalesSummary {
  today: DayFigures & { orderCountChange: number }
  month: { netAmount: number; changePercent: number | null }
  days: DayFigures[]
}

/** The month so far is compared with the same days of the previous month. */
export function getSalesSummary(
  context: Context,
  business: Business,
): SalesSummary {
  const today = getLocalDate(context.clock.now(), business.timeZone)
  const monthAgo = addToDate(today, -1, 'month')
  const chartStart = addToDate(today, 1 - CHART_DAY_COUNT, 'day')
  // On 1 March the chart starts before the previous month does.
  const previousMonthStart = getMonthStart(monthAgo)
  const rows = listDailySales(
    context,
    business.id,
    chartStart < previousMonthStart ? chartStart : previousMonthStart,
    today,
  )

  function getDay(daysAgo: number): DayFigures {
    const date = addToDate(today, -daysAgo, 'day')
    return (
      rows.find((row) => row.date === date) ?? {
        date,
        netAmount: 0,
        orderCount: 0,
      }
    )
  }

  function sumMonthThrough(lastDate: string): number {
    const firstDate = getMonthStart(lastDate)
    return sumNetSales(
      rows.filter(({ date }) => date >= firstDate && date <= lastDate),
    )
  }

  const todayFigures = getDay(0)
  const netAmount = sumMonthThrough(today)
  const previousAmount = sumMonthThrough(monthAgo)
  return {
    today: {
      ...todayFigures,
      orderCountChange: todayFigures.orderCount - getDay(1).orderCount,
    },
    month: {
      netAmount,
      // Every shop would otherwise start each month at -100%.
      changePercent:
        previousAmount > 0 && netAmount !== 0
          ? Math.round((100 * (netAmount - previousAmount)) / previousAmount)
          : null,
    },
    days: Array.from({ length: CHART_DAY_COUNT }, (_day, index) =>
      getDay(CHART_DAY_COUNT - 1 - index),
    ),
  }
}
