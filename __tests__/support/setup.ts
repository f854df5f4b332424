import '@testing-library/react-native/dont-cleanup-after-each'
import '@/i18n'

import { unmountScreen } from './unmount-screen'

afterEach(unmountScreen)
