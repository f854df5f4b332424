import { useTranslation } from 'react-i18next'

import type { Language } from '@/api/generated'
import { getLanguage } from '@/utils/language'

/** Like `getLanguage`, and re-renders when the language changes. */
export function useLanguage(): Language {
  useTranslation()
  return getLanguage()
}
