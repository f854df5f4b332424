import { getApiUrl } from '@/api/http-client'

import { openExternalUrl } from './external-links'

/** The server redirects to the deploying company's policy. */
export function openPrivacyPolicy(): void {
  openExternalUrl(`${getApiUrl()}/privacy`)
}
