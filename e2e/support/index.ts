export { expect } from '@playwright/test'

export * from '../../__tests__/support/test-seller'
export * from '../../__tests__/support/test-server'
export * from './fixtures'
export * from './page-helpers'
