const { withEntitlementsPlist } = require('expo/config-plugins')

/** Notifications are local, and this entitlement needs a paid Apple account. */
function removePushEntitlement(config) {
  delete config.modResults['aps-environment']
  return config
}

module.exports = function extendAppConfig({ config }) {
  // Sentry's plugin uploads source maps and fails a release build that has no
  // credentials, so it applies only when SENTRY_AUTH_TOKEN is set.
  const plugins = process.env.SENTRY_AUTH_TOKEN
    ? [...config.plugins, '@sentry/react-native/expo']
    : config.plugins
  return withEntitlementsPlist({ ...config, plugins }, removePushEntitlement)
}
