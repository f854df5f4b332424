import { writeFileSync } from 'node:fs'
import { buildOpenApiDocument } from '../src/api/framework/openapi.js'
import { API_ROUTES } from '../src/api/routes.js'

const outputUrl = new URL('../openapi.json', import.meta.url)
writeFileSync(
  outputUrl,
  `${JSON.stringify(buildOpenApiDocument(API_ROUTES), null, 2)}\n`,
)
