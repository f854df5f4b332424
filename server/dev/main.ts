import { businesses } from '../src/db/schema/businesses.js'
import { getSiteUrl } from '../src/lib/urls.js'
import type { RunningServer } from '../src/server.js'
import { waitForShutdownSignal } from '../src/shutdown-signal.js'
import { startDevServer } from './dev-server.js'
import { parseDevVariables } from './environment.js'
import { listTestLogins } from './test-logins.js'

const MAX_LISTED_SHOP_COUNT = 4

function formatSummary({
  port,
  context: { config, db },
}: RunningServer): string {
  const formatRow = (label: string, value: string): string =>
    `  ${label.padEnd(18)}${value}`
  const shops = db
    .select()
    .from(businesses)
    .orderBy(businesses.createdAt)
    .limit(MAX_LISTED_SHOP_COUNT)
    .all()
  return [
    `Rafu server listening on port ${port}`,
    formatRow('API', config.publicBaseUrl),
    formatRow('Dev console', `${config.publicBaseUrl}/dev`),
    formatRow('Owner account', `${config.publicBaseUrl}/account`),
    formatRow('Operator console', `${config.publicBaseUrl}/operator`),
    ...shops.map(({ slug }) => formatRow('Shop', getSiteUrl(config, slug))),
    'Test logins (the dev console shows each sign-in code)',
    ...listTestLogins().map(({ label, identifier }) =>
      formatRow(label, identifier),
    ),
  ].join('\n')
}

const server = await startDevServer(parseDevVariables(process.env))
const shutdownSignal = waitForShutdownSignal()
console.log(formatSummary(server))
await shutdownSignal
await server.close()
