/** What each stand-in returns to `startStandIns`. */
export interface StandIn<Provider, Controls> {
  provider: Provider
  controls: Controls
  /** Clears the recorded requests. */
  reset(): void
  close?(): Promise<void>
}

export interface LogStamp {
  /** Orders messages across channels, also while a test clock is fixed. */
  sequence: number
  sentAt: number
}
