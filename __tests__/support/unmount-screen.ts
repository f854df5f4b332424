import { cleanupAsync, screen } from '@testing-library/react-native'

/** The library's own cleanup is asynchronous, so a response could arrive during it. */
export async function unmountScreen() {
  if (!screen.isDetached) screen.unmount()
  await cleanupAsync()
}
