import { expect, it } from 'vitest'
import { loadFont } from '../../src/lib/fonts.js'
import { splitTextRuns } from '../../src/lib/text-runs.js'

const MISSING_GLYPH_ID = 0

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

it.each([
  ['bengali', 'মুখার্জি'],
  ['devanagari', 'किशोर'],
  ['gujarati', 'કિરીટ'],
  ['gurmukhi', 'ਸਿੰਘ'],
  ['hebrew', 'שָׂרָה'],
  ['kannada', 'ಕೀರ್ತಿ'],
  ['malayalam', 'കൊച്ചി'],
  ['sinhala', 'ශ්\u200Dරී'],
  ['tamil', 'கோவை'],
  ['telugu', 'రెడ్డి'],
  ['thai', 'น้ำผึ้ง'],
] as const)(
  'keeps a %s word in one run, whose font has its glyphs',
  (family, text) => {
    expect(splitTextRuns(`A ${text}`)).toEqual([
      { family: 'latin', text: 'A ' },
      { family, text },
    ])
    const { glyphs } = loadFont(family, 'bold').layout(text)
    expect(glyphs.map(({ id }) => id)).not.toContain(MISSING_GLYPH_ID)
  },
)

it('orders Hebrew words from the right', () => {
  expect(splitTextRuns('שרה כהן').map(({ text }) => text)).toEqual([
    'כהן',
    ' ',
    'שרה',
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
