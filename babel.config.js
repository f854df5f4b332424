module.exports = function configureBabel(api) {
  api.cache(true)
  return {
    presets: [
      [
        'babel-preset-expo',
        {
          jsxImportSource: 'nativewind',
          // The ES module build of zustand/middleware reads import.meta.
          unstable_transformImportMeta: true,
        },
      ],
      'nativewind/babel',
    ],
  }
}
