import { getLocales } from 'expo-localization'
import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'

import { en } from './en'
import { sw } from './sw'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof en
  }
}

export type LanguagePreference = 'system' | 'en' | 'sw'

function getDeviceLanguage(): 'en' | 'sw' {
  return getLocales()[0].languageCode === 'sw' ? 'sw' : 'en'
}

export function applyLanguage(preference: LanguagePreference): void {
  void i18next.changeLanguage(
    preference === 'system' ? getDeviceLanguage() : preference,
  )
}

void i18next.use(initReactI18next).init({
  resources: { en, sw },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would be visible.
  interpolation: { escapeValue: false },
})
