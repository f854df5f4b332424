const { getSentryExpoConfig } = require('@sentry/react-native/metro')

const { applySharedConfig } = require('./metro.shared')

module.exports = applySharedConfig(
  getSentryExpoConfig(__dirname, { includeWebReplay: false }),
)
