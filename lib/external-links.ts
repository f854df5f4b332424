import { openURL } from 'expo-linking'
import { t } from 'i18next'

import { showToast } from './toast'

/** Opening fails on a device with no app for the URL, such as a tablet without a dialler. */
export function openExternalUrl(url: string): void {
  openURL(url).catch(() => showToast(t('orders:contact.cannotOpen'), 'error'))
}
