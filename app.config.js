module.exports = function extendAppConfig({ config }) {
  // Sentry's plugin uploads source maps and fails a release build that has no
  // credentials, so it applies only when SENTRY_AUTH_TOKEN is set.
  if (!process.env.SENTRY_AUTH_TOKEN) return config
  return {
    ...config,
    plugins: [...config.plugins, '@sentry/react-native/expo'],
  }
}
