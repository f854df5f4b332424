import dayjs from 'dayjs'
import 'dayjs/locale/sw.js'
import timezone from 'dayjs/plugin/timezone.js'
import utc from 'dayjs/plugin/utc.js'
import type { Language } from './languages.js'

dayjs.extend(utc)
dayjs.extend(timezone)

export const SECOND_MS = 1_000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

// dayjs builds a new Intl formatter for every time zone conversion.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>()

/** `YYYY-MM-DD HH:mm:ss` in `timeZone`. */
export function getLocalDateTime(timestamp: number, timeZone: string): string {
  let format = formatsByTimeZone.get(timeZone)
  if (!format) {
    format = new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'medium',
    })
    formatsByTimeZone.set(timeZone, format)
  }
  return format.format(timestamp)
}

/** `YYYY-MM-DD` in `timeZone`. */
export function getLocalDate(timestamp: number, timeZone: string): string {
  return getLocalDateTime(timestamp, timeZone).slice(0, 10)
}

/** The timestamp of `time` (`HH:mm`) on `date` in `timeZone`. */
export function getTimestamp(
  date: string,
  time: string,
  timeZone: string,
): number {
  return dayjs.tz(`${date} ${time}`, timeZone).valueOf()
}

export function addToDate(
  date: string,
  count: number,
  unit: 'day' | 'month',
): string {
  return dayjs.utc(date).add(count, unit).format('YYYY-MM-DD')
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 8)}01`
}

/** `11 Jan 2027`, from `YYYY-MM-DD`. */
export function formatDate(date: string, language: Language): string {
  return dayjs.utc(date).locale(language).format('D MMM YYYY')
}

/** `11 Jan 2027, 14:32`. */
export function formatDateTime(
  timestamp: number,
  timeZone: string,
  language: Language,
): string {
  return dayjs
    .utc(getLocalDateTime(timestamp, timeZone))
    .locale(language)
    .format('D MMM YYYY, HH:mm')
}
