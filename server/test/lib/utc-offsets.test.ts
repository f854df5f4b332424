import { expect, it } from 'vitest'
import { listUtcOffsets } from '../../src/lib/utc-offsets.js'

const NOW = Date.parse('2027-06-15T09:30:12Z')

it('lists one offset for a time zone without daylight saving time', () => {
  expect(listUtcOffsets('Africa/Nairobi', NOW, NOW)).toEqual([
    { startsAt: Date.parse('2027-01-01T00:00Z'), minutes: 180 },
  ])
})

it('lists every transition through the next year', () => {
  expect(listUtcOffsets('Europe/London', NOW, NOW)).toEqual([
    { startsAt: Date.parse('2027-01-01T00:00Z'), minutes: 0 },
    { startsAt: Date.parse('2027-03-28T01:00Z'), minutes: 60 },
    { startsAt: Date.parse('2027-10-31T01:00Z'), minutes: 0 },
    { startsAt: Date.parse('2028-03-26T01:00Z'), minutes: 60 },
    { startsAt: Date.parse('2028-10-29T01:00Z'), minutes: 0 },
  ])
})
