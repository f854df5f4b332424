import { createInstance, type TFunction } from 'i18next'
import type { Language } from '../lib/languages.js'
import { en } from './en/index.js'
import { sw } from './sw/index.js'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en
  }
}

const i18n = createInstance()

// Preact escapes pages, and texts and PDFs are not HTML.
await i18n.init({
  resources: { en, sw },
  lng: 'en',
  interpolation: { escapeValue: false },
})

export function getTranslator<Namespace extends keyof typeof en>(
  language: Language,
  namespace: Namespace,
): TFunction<Namespace> {
  return i18n.getFixedT(language, namespace)
}
