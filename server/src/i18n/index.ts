import { createInstance, type TFunction } from 'i18next'
import { LRUCache } from 'lru-cache'
import type { Language } from '../lib/languages.js'
import { en } from './en/index.js'
import { sw } from './sw/index.js'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en
  }
}

const MAX_CACHED_TEXT_COUNT = 5_000

const i18n = createInstance()

// Preact escapes pages, and texts and PDFs are not HTML.
await i18n.init({
  resources: { en, sw },
  lng: 'en',
  interpolation: { escapeValue: false },
})

const textsByKey = new LRUCache<string, string>({ max: MAX_CACHED_TEXT_COUNT })

/**
 * Like `getFixedT`, which is slower because it copies all of i18next's settings on each lookup.
 * A key without options always has the same text, so that text is cached.
 */
export function getTranslator<Namespace extends keyof typeof en>(
  language: Language,
  namespace: Namespace,
): TFunction<Namespace> {
  function lookUpText(key: string, options?: object): string {
    return i18n.t(key as never, { ...options, lng: language, ns: namespace })
  }
  function translate(key: string, options?: object): string {
    if (options) return lookUpText(key, options)
    const cacheKey = `${language}:${namespace}:${key}`
    let text = textsByKey.get(cacheKey)
    if (text === undefined) {
      text = lookUpText(key)
      textsByKey.set(cacheKey, text)
    }
    return text
  }
  return translate as TFunction<Namespace>
}
