import dayjs, { type Dayjs } from 'dayjs'
import 'dayjs/locale/sw'
import { t } from 'i18next'

import { getLanguage } from './language'

/** Epoch milliseconds, or a `YYYY-MM-DD` calendar date. */
type DateValue = number | string

function createLocalizedDate(value: DateValue): Dayjs {
  return dayjs(value).locale(getLanguage())
}

/** `20 Feb`, with the year when it is not the current one. */
export function formatDate(value: DateValue, now = Date.now()): string {
  const date = createLocalizedDate(value)
  return date.format(date.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY')
}

export function formatWeekday(value: DateValue): string {
  return createLocalizedDate(value).format('dddd')
}

export function formatTime(timestamp: number): string {
  return dayjs(timestamp).format('HH:mm')
}

/** `14:32` today, otherwise `20 Feb, 14:32`. */
export function formatDateTime(timestamp: number, now = Date.now()): string {
  const time = formatTime(timestamp)
  return dayjs(timestamp).isSame(now, 'day')
    ? time
    : `${formatDate(timestamp, now)}, ${time}`
}

/** `Just now`, `12 min ago`, `3 h ago`, `Yesterday`, then the date. */
export function formatRelativeTime(
  timestamp: number,
  now = Date.now(),
): string {
  const minuteCount = dayjs(now).diff(timestamp, 'minute')
  if (minuteCount < 1) return t('common:time.justNow')
  if (minuteCount < 60) return t('common:time.minutesAgo', { minuteCount })

  const hourCount = Math.floor(minuteCount / 60)
  if (hourCount < 24) return t('common:time.hoursAgo', { hourCount })
  if (dayjs(now).subtract(1, 'day').isSame(timestamp, 'day')) {
    return t('common:time.yesterday')
  }
  return formatDate(timestamp, now)
}

/** The `YYYY-MM-DD` date that is `dayCount` days after today. */
export function getDateFromToday(dayCount: number): string {
  return dayjs().add(dayCount, 'day').format('YYYY-MM-DD')
}

/** `0:42` */
export function formatCountdown(secondCount: number): string {
  const seconds = String(secondCount % 60).padStart(2, '0')
  return `${Math.floor(secondCount / 60)}:${seconds}`
}
