import { existsSync } from 'node:fs'
import { networkInterfaces } from 'node:os'

import concurrently from 'concurrently'

const SERVER_PORT = process.env.PORT ?? '4000'
const METRO_PORT = process.env.METRO_PORT ?? '8081'
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082'

/** A phone on the same network cannot reach this machine through loopback. */
function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)
  return lanInterface?.address ?? 'localhost'
}

if (!existsSync('server/node_modules')) {
  console.error('The server has no packages. Run: npm ci --prefix server')
  process.exit(1)
}

const serverUrl =
  process.env.PUBLIC_BASE_URL ?? `http://${getLanAddress()}:${SERVER_PORT}`
const { hostname } = new URL(serverUrl)
const expoEnvironment = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: serverUrl,
}

console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Phone (Metro)     http://${hostname}:${METRO_PORT}
  Server            ${serverUrl}
  Demo shop         ${serverUrl}/zuri-threads
  Sign-in codes     ${serverUrl}/dev
`)

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'npm run dev --silent --prefix server',
      env: { PORT: SERVER_PORT, PUBLIC_BASE_URL: serverUrl },
    },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: expoEnvironment,
    },
    {
      name: 'preview',
      command: `expo start dev --port ${PREVIEW_PORT}`,
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
)
result.catch(() => (process.exitCode = 1))
