import { defineConfig } from '@hey-api/openapi-ts'

export default defineConfig({
  input: './server/openapi.json',
  // Files are overwritten in place, so a running Metro never finds one missing.
  output: { path: './api/generated', clean: false },
  logs: { file: false, level: 'silent' },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
    '@tanstack/react-query',
  ],
})
