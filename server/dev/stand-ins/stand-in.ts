/** What each stand-in hands to `startStandIns`. */
export interface StandIn<Provider, Controls> {
  provider: Provider
  controls: Controls
  /** Forgets what was recorded. */
  reset(): void
  close?(): Promise<void>
}

export interface LogStamp {
  /** Orders messages across channels, also while a test clock stands still. */
  sequence: number
  sentAt: number
}
