import * as Sentry from '@sentry/react-native'

import { redactEvent } from '@/lib/crash-redaction'

import type { CrashReporter } from '..'

/** The SDK tags each event with the release, from the native app version. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Native crashes bypass beforeSend, and breadcrumbs hold request URLs
      // with phone numbers and search terms.
      maxBreadcrumbs: 0,
      beforeSend: redactEvent,
    })
  }
  return {
    setBusinessId: (businessId) => Sentry.setTag('business_id', businessId),
    reportError: (error) => void Sentry.captureException(error),
  }
}
