const expoPreset = require('jest-expo/jest-preset')

// The bottom sheet's worklets need the Babel plugin, as they do in Metro.
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map(
  (pattern) => pattern.replace('(?!(', '(?!(@gorhom|'),
)

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/__tests__'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Metro resolves the package's `react-native` field, which Jest ignores.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    setupFiles: ['<rootDir>/__tests__/support/native-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    transformIgnorePatterns,
    clearMocks: true,
  }
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file starts a server and compiles every route.
  testTimeout: 180_000,
  maxWorkers: '50%',
}
