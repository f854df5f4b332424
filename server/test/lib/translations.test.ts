import { describe, expect, it } from 'vitest'
import { en } from '../../src/i18n/en/index.js'
import { getTranslator } from '../../src/i18n/index.js'
import { sw } from '../../src/i18n/sw/index.js'

/** One `key {{variable}}…` line per string. */
function listKeysWithVariables(value, path = '') {
  if (typeof value === 'string') {
    const variables = new Set(value.match(/{{(?!count}})\w+/g))
    return [[path, ...[...variables].sort()].join(' ')]
  }
  return Object.entries(value)
    .flatMap(([key, child]) => listKeysWithVariables(child, `${path}.${key}`))
    .sort()
}

describe('server translations', () => {
  it.each(['{{total}}', '{{- total}}', '$t(code.subject)', '$& $1'])(
    'keeps the typed name %s as text',
    (buyer) => {
      expect(
        getTranslator('en', 'messages')('orderNotification.paid.body', {
          buyer,
          total: 'KES 5',
        }),
      ).toBe(`${buyer} paid KES 5.`)
    },
  )

  it.each(Object.keys(en))(
    'has the same keys and variables in English and Swahili for %s',
    (namespace) => {
      expect(listKeysWithVariables(sw[namespace])).toEqual(
        listKeysWithVariables(en[namespace]),
      )
    },
  )
})
