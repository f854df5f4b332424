// Each layer imports only from itself and from the layers after it.
const APP_LAYERS = [
  ['app'],
  ['components', 'providers'],
  ['hooks'],
  ['lib', 'stores', 'schemas'],
  ['api'],
  ['utils', 'constants', 'i18n'],
]

const SERVER_MODULE_TIERS = [
  [
    'checkout',
    'settlement',
    'delivery',
    'reports',
    'pdf-documents',
    'customers',
    'accounts',
    'storefront',
    'operator',
    'inbox',
    'pay-links',
    'status-images',
  ],
  [
    'orders',
    'bills',
    'plan-subscriptions',
    'payouts',
    'campaigns',
    'restock-requests',
    'id-verification',
  ],
  [
    'catalog',
    'inventory',
    'delivery-areas',
    'discounts',
    'tracking-links',
    'email-subscribers',
    'payments',
    'refunds',
  ],
  ['auth', 'businesses', 'members', 'ledger', 'media', 'notifications'],
  ['plans', 'outbox', 'rate-limits'],
]

const SERVER_TRANSPORTS = '^server/src/(api|web|webhooks|jobs|realtime)/'

function createPattern(parent, directories) {
  return `^${parent}(${directories.join('|')})/`
}

function createLayerRules(name, parent, layers) {
  return layers.slice(1).map((directories, index) => ({
    name,
    from: { path: createPattern(parent, directories) },
    to: {
      path: createPattern(parent, layers.slice(0, index + 1).flat()),
      dependencyTypesNot: ['type-only'],
    },
  }))
}

const rules = [
  ...createLayerRules('app-imports-run-downward', '', APP_LAYERS),
  ...createLayerRules(
    'module-imports-run-downward',
    'server/src/modules/',
    SERVER_MODULE_TIERS,
  ),
  {
    name: 'every-module-has-a-tier',
    from: {},
    to: {
      path: '^server/src/modules/',
      pathNot: createPattern('server/src/modules/', SERVER_MODULE_TIERS.flat()),
    },
  },
  {
    name: 'no-cycles',
    // drizzle resolves the foreign keys between schema files lazily.
    from: { pathNot: '^(api/generated|server/src/db/schema)/' },
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
  { name: 'no-unresolved-imports', from: {}, to: { couldNotResolve: true } },
  {
    name: 'app-ships-no-development-code',
    from: { pathNot: '^(dev|e2e|__tests__|server)/' },
    to: { path: '^(dev|e2e|__tests__|server)/' },
  },
  {
    name: 'native-services-enter-through-index',
    from: { pathNot: '^(index\\.tsx|lib/device-services/native/|__tests__/)' },
    to: { path: '^lib/device-services/native/' },
  },
  {
    name: 'server-ships-only-its-source',
    from: { path: '^server/src/' },
    to: {
      pathNot: '^server/(src|node_modules)/',
      dependencyTypesNot: ['core'],
    },
  },
  {
    name: 'modules-know-no-transport',
    from: { path: '^server/src/(modules|providers|db)/' },
    to: { path: [SERVER_TRANSPORTS, 'node_modules/(@types/)?express/'] },
  },
  {
    name: 'transports-run-no-sql',
    from: { path: SERVER_TRANSPORTS },
    to: {
      path: 'node_modules/(drizzle-orm|better-sqlite3)/',
      dependencyTypesNot: ['type-only'],
    },
  },
]

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dev/dist|server/dist|server/data|dist|android|ios)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
}
