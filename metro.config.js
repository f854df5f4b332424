const { getSentryExpoConfig } = require('@sentry/react-native/metro')

const { applySharedConfig } = require('./metro.shared')

// Without a URL the app crashes at launch, and a release build refuses cleartext HTTP.
if (
  process.env.NODE_ENV === 'production' &&
  !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')
) {
  throw new Error(
    'A release build needs an https:// URL in EXPO_PUBLIC_API_URL',
  )
}

module.exports = applySharedConfig(
  getSentryExpoConfig(__dirname, { includeWebReplay: false }),
)
