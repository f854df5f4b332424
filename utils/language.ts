import i18next from 'i18next'

/** The language in use, after resolving the `system` preference. */
export function getLanguage(): 'en' | 'sw' {
  return i18next.language === 'sw' ? 'sw' : 'en'
}
