import { createLocalDate } from './dates'

export const EXPORT_PERIODS = [
  'thisMonth',
  'lastMonth',
  'last30Days',
  'thisYear',
] as const

export type ExportPeriod = (typeof EXPORT_PERIODS)[number]

export const DEFAULT_EXPORT_PERIOD: ExportPeriod = 'thisMonth'

/** Inclusive `YYYY-MM-DD` dates. */
export function getPeriodDates(period: ExportPeriod): {
  from: string
  to: string
} {
  const today = createLocalDate()
  const lastMonth = today.subtract(1, 'month')
  const ranges = {
    thisMonth: [today.startOf('month'), today],
    lastMonth: [lastMonth.startOf('month'), lastMonth.endOf('month')],
    last30Days: [today.subtract(29, 'day'), today],
    thisYear: [today.startOf('year'), today],
  } as const
  const [from, to] = ranges[period]
  return { from: from.format('YYYY-MM-DD'), to: to.format('YYYY-MM-DD') }
}
