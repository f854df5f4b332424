function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/__tests__'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['<rootDir>/__tests__/support/native-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    clearMocks: true,
  }
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file starts a server and compiles every route.
  testTimeout: 180_000,
  maxWorkers: '50%',
}
