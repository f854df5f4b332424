import { useTranslation } from 'react-i18next'

import type { Language } from '@/api/generated'

/** The language in use, after resolving the `system` preference. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'sw' ? 'sw' : 'en'
}
