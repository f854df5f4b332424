export * from './render-app'
export * from './test-seller'
export * from './test-server'
