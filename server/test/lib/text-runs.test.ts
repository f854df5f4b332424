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

it('keeps Han, kana and their punctuation in one run, apart from Hangul', () => {
  expect(splitTextRuns('田中さくら（大）김 · 2')).toEqual([
    { family: 'han', text: '田中さくら（大）' },
    { family: 'hangul', text: '김' },
    { family: 'latin', text: ' · 2' },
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
