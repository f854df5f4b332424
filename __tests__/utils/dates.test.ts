import { changeLanguage } from 'i18next'

import '@/i18n'
import {
  formatCountdown,
  formatDate,
  formatDateTime,
  formatRelativeTime,
  formatWeekday,
  setUtcOffsets,
} from '@/utils/dates'

function createTimestamp(localTime: string) {
  return new Date(localTime).getTime()
}

const NOW = createTimestamp('2027-03-21T15:00')

beforeEach(() => changeLanguage('en'))

describe('formatRelativeTime', () => {
  it.each([
    ['2027-03-21T15:02', 'Just now'],
    ['2027-03-21T14:48', '12 min ago'],
    ['2027-03-21T11:30', '3 h ago'],
    ['2027-03-20T09:00', 'Yesterday'],
    ['2027-02-20T09:00', '20 Feb'],
    ['2026-12-31T09:00', '31 Dec 2026'],
  ])('formats %s as %s', (localTime, expectedText) => {
    expect(formatRelativeTime(createTimestamp(localTime), NOW)).toBe(
      expectedText,
    )
  })
})

it('formats a calendar date without a time zone shift', () => {
  expect(formatDate('2027-03-01', NOW)).toBe('1 Mar')
})

it.each([
  ['2027-03-21T14:32', '14:32'],
  ['2027-03-20T14:32', '20 Mar, 14:32'],
])('formats the date and time %s as %s', (localTime, expectedText) => {
  expect(formatDateTime(createTimestamp(localTime), NOW)).toBe(expectedText)
})

describe("with the business's UTC offset", () => {
  const now = Date.parse('2027-03-21T22:00Z')
  beforeEach(() => setUtcOffsets([{ startsAt: 0, minutes: 180 }]))
  afterEach(() => setUtcOffsets())

  it.each([
    ['2027-03-21T21:30Z', '00:30'],
    ['2027-03-21T20:30Z', '21 Mar, 23:30'],
  ])('formats %s as %s', (time, expectedText) => {
    expect(formatDateTime(Date.parse(time), now)).toBe(expectedText)
  })

  it.each([
    ['2026-10-25T00:59Z', '25 Oct 2026, 01:59'],
    ['2026-10-25T01:00Z', '25 Oct 2026, 01:00'],
  ])(
    'formats %s as %s at the end of daylight saving time',
    (time, expectedText) => {
      setUtcOffsets([
        { startsAt: Date.parse('2026-03-29T01:00Z'), minutes: 60 },
        { startsAt: Date.parse('2026-10-25T01:00Z'), minutes: 0 },
      ])
      expect(formatDateTime(Date.parse(time), now)).toBe(expectedText)
    },
  )

  it('leaves a calendar date as it is', () => {
    setUtcOffsets([{ startsAt: 0, minutes: -300 }])
    expect(formatDate('2027-03-01', now)).toBe('1 Mar')
  })
})

it('names weekdays in the current language', async () => {
  await changeLanguage('sw')
  expect(formatWeekday('2027-03-22')).toBe('Jumatatu')
})

it('pads the seconds of a countdown', () => {
  expect(formatCountdown(842)).toBe('14:02')
})
