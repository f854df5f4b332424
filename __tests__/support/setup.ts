import '@testing-library/react-native/dont-cleanup-after-each'
import '@/i18n'

import { cleanup } from '@testing-library/react-native'

// The default cleanup is asynchronous, so a response could arrive during it.
afterEach(cleanup)
