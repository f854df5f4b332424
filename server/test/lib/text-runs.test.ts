import { expect, it } from 'vitest'
import { splitTextRuns } from '../../src/lib/text-runs.js'

it('keeps Latin text in one run', () => {
  expect(splitTextRuns("Wanjirũ Ng'ang'a")).toEqual([
    { family: 'latin', text: "Wanjirũ Ng'ang'a" },
  ])
})

it('gives Ethiopic text its own font family', () => {
  expect(splitTextRuns('Abebe አበበ')).toEqual([
    { family: 'latin', text: 'Abebe ' },
    { family: 'ethiopic', text: 'አበበ' },
  ])
})

it('orders Arabic words from the right, and keeps the digits of a number in order', () => {
  expect(splitTextRuns('عباية سوداء 52').map(({ text }) => text)).toEqual([
    '52 ',
    'سوداء',
    ' ',
    'عباية',
  ])
})
