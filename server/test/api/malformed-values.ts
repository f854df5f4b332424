export const MALFORMED_TEXTS = [
  ' ',
  '\0',
  '\ud83d',
  '"\'%_*(^\\ OR 1=1 --',
  '<b>{{name}} $t(code)</b>\r\nBcc: a@example.com',
  '__proto__',
  '9'.repeat(30),
  '-1',
  '0000-01-01',
  '9999-12-31',
  'x'.repeat(3_000),
]

export const MALFORMED_VALUES = [
  ...MALFORMED_TEXTS,
  '',
  undefined,
  null,
  true,
  -1,
  0,
  0.5,
  Number.MAX_SAFE_INTEGER,
  1e308,
  [],
  {},
]
