import dayjs from 'dayjs'
import { DAY_MS, getLocalDateTime, MINUTE_MS } from './dates.js'

interface UtcOffset {
  startsAt: number
  minutes: number
}

// No supported time zone changes its offset twice within this interval.
const SCAN_INTERVAL_MS = 30 * DAY_MS

const offsetsByRange = new Map<string, UtcOffset[]>()

/** `timestamp` must be a whole minute. */
function getOffsetMinutes(timestamp: number, timeZone: string): number {
  const localTime = dayjs.utc(getLocalDateTime(timestamp, timeZone))
  return localTime.diff(timestamp, 'minute')
}

/** Binary search for the first minute that has the offset of `end`. */
function findTransition(start: number, end: number, timeZone: string): number {
  if (end - start === MINUTE_MS) return end
  const middle = start + Math.floor((end - start) / MINUTE_MS / 2) * MINUTE_MS
  return getOffsetMinutes(middle, timeZone) === getOffsetMinutes(end, timeZone)
    ? findTransition(start, middle, timeZone)
    : findTransition(middle, end, timeZone)
}

function scanOffsets(
  timeZone: string,
  start: number,
  end: number,
): UtcOffset[] {
  const offsets = [
    { startsAt: start, minutes: getOffsetMinutes(start, timeZone) },
  ]
  for (let time = start; time < end; time += SCAN_INTERVAL_MS) {
    const nextTime = time + SCAN_INTERVAL_MS
    const minutes = getOffsetMinutes(nextTime, timeZone)
    if (minutes !== offsets.at(-1)?.minutes) {
      offsets.push({
        startsAt: findTransition(time, nextTime, timeZone),
        minutes,
      })
    }
  }
  return offsets
}

/** The offsets of `timeZone`, oldest first, from the year of `since` through the year after `now`. */
export function listUtcOffsets(
  timeZone: string,
  since: number,
  now: number,
): UtcOffset[] {
  const start = Date.UTC(new Date(since).getUTCFullYear())
  const end = Date.UTC(new Date(now).getUTCFullYear() + 2)
  const key = `${timeZone} ${start} ${end}`
  const offsets = offsetsByRange.get(key) ?? scanOffsets(timeZone, start, end)
  offsetsByRange.set(key, offsets)
  return offsets
}
