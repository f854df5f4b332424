import { en } from '@/i18n/en'
import { sw } from '@/i18n/sw'
import openapi from '@/server/openapi.json'

function flattenTexts(value, prefix = ''): [string, string][] {
  if (typeof value === 'string') return [[prefix, value]]
  return Object.entries(value).flatMap(([key, child]) =>
    flattenTexts(child, `${prefix}/${key}`),
  )
}

const englishTexts = new Map(flattenTexts(en))
const swahiliTexts = new Map(flattenTexts(sw))

function listVariables(text = '') {
  // Either language may spell out a plural's count.
  return [...new Set(text.match(/{{(?!count}})\w+/g))].sort().join()
}

it('has every English key in Swahili', () => {
  expect(
    [...englishTexts.keys()].filter((key) => !swahiliTexts.get(key)),
  ).toEqual([])
})

it('has every Swahili key in English', () => {
  expect(
    [...swahiliTexts.keys()].filter((key) => !englishTexts.get(key)),
  ).toEqual([])
})

it('uses the same variables in both languages', () => {
  const mismatchedKeys = [...englishTexts.keys()].filter(
    (key) =>
      listVariables(englishTexts.get(key)) !==
      listVariables(swahiliTexts.get(key)),
  )
  expect(mismatchedKeys).toEqual([])
})

it.each([
  ['ErrorCode', en.errors.codes],
  ['FieldErrorCode', en.errors.fields],
])('translates every %s of the API', (schemaName, texts) => {
  const codes = openapi.components.schemas[schemaName].enum
  expect(codes.filter((code) => !(code in texts))).toEqual([])
})
