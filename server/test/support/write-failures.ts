import type { TestServer } from './test-server.js'

/** Makes matching writes throw, as a defect or a full disk would. `event` is a trigger event such as `insert on payouts`. */
export function failWrites(
  { context }: TestServer,
  event: string,
  condition = 'true',
) {
  context.db.$client.exec(
    `create trigger injected_failure before ${event} when ${condition} begin select raise(abort, 'Injected failure'); end`,
  )
  return () => context.db.$client.exec('drop trigger injected_failure')
}
