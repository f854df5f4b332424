import dayjs, { type Dayjs } from 'dayjs'
import 'dayjs/locale/sw'
import utc from 'dayjs/plugin/utc'
import { t } from 'i18next'

import { getLanguage } from './language'

/** Epoch milliseconds, or a `YYYY-MM-DD` calendar date. */
type DateValue = number | string

dayjs.extend(utc)

interface UtcOffset {
  startsAt: number
  minutes: number
}

let utcOffsets: UtcOffset[] = []

/**
 * Sets the time zone of this module; without one it is the phone's. Its offsets,
 * oldest first, stand in for it, because dayjs's zones need more Intl than Hermes has.
 */
export function setUtcOffsets(offsets: UtcOffset[] = []): void {
  utcOffsets = offsets
}

function getOffsetMinutes(timestamp: number): number {
  const offset =
    utcOffsets.findLast(({ startsAt }) => startsAt <= timestamp) ??
    utcOffsets[0]
  return offset?.minutes ?? dayjs(timestamp).utcOffset()
}

/** A date whose fields read as the business's clock. Compare it only with another one. */
export function createLocalDate(value: DateValue = Date.now()): Dayjs {
  const offsetMinutes = typeof value === 'string' ? 0 : getOffsetMinutes(value)
  return dayjs.utc(value).add(offsetMinutes, 'minute').locale(getLanguage())
}

/** `20 Feb`, with the year when it is not the current one. */
export function formatDate(value: DateValue, now = Date.now()): string {
  const date = createLocalDate(value)
  return date.format(
    date.isSame(createLocalDate(now), 'year') ? 'D MMM' : 'D MMM YYYY',
  )
}

export function formatWeekday(value: DateValue): string {
  return createLocalDate(value).format('dddd')
}

function formatTime(timestamp: number): string {
  return createLocalDate(timestamp).format('HH:mm')
}

/** `14:32` today, otherwise `20 Feb, 14:32`. */
export function formatDateTime(timestamp: number, now = Date.now()): string {
  const time = formatTime(timestamp)
  return createLocalDate(timestamp).isSame(createLocalDate(now), 'day')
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
  const yesterday = createLocalDate(now).subtract(1, 'day')
  if (yesterday.isSame(createLocalDate(timestamp), 'day')) {
    return t('common:time.yesterday')
  }
  return formatDate(timestamp, now)
}

/** The `YYYY-MM-DD` date that is `dayCount` days after today. */
export function getDateFromToday(dayCount: number): string {
  return createLocalDate().add(dayCount, 'day').format('YYYY-MM-DD')
}

/** `0:42` */
export function formatCountdown(secondCount: number): string {
  const seconds = String(secondCount % 60).padStart(2, '0')
  return `${Math.floor(secondCount / 60)}:${seconds}`
}
