/** Later signals are ignored: under npm, one Ctrl-C arrives twice and would interrupt the drain. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve)
    process.on('SIGINT', resolve)
  })
}
