const { getSentryExpoConfig } = require('@sentry/react-native/metro')

const { applySharedConfig } = require('./metro.shared')

// Gradle and Xcode bundle with `export:embed`. Without a URL their release build
// crashes at launch, and it refuses cleartext HTTP.
if (
  process.argv.includes('export:embed') &&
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
