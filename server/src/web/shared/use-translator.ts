import type { CustomTypeOptions, TFunction } from 'i18next'
import { getTranslator } from '../../i18n/index.js'
import { usePage } from './page-context.js'

export function useTranslator<
  Namespace extends keyof CustomTypeOptions['resources'],
>(namespace: Namespace): TFunction<Namespace> {
  return getTranslator(usePage().language, namespace)
}
