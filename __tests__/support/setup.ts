import '@testing-library/react-native/dont-cleanup-after-each'
// It keeps a reference to process.nextTick, so it must load before renderRouter fakes the timers.
import 'socket.io-client'
import '@/i18n'

import { timeoutManager } from '@tanstack/react-query'

import { unmountScreen } from './unmount-screen'

// The cache's expiry and throttle timers must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
})

afterEach(unmountScreen)
