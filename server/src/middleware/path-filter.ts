import type { RequestHandler } from 'express'

export function getTopLevelName(path: string): string {
  return path.split('/', 2)[1] ?? ''
}

/**
 * Runs `handler` only for paths whose first segment passes `matchesName`.
 * A request that falls through an Express router waits for a turn of the event loop.
 */
export function filterByTopLevelName(
  matchesName: (name: string) => boolean,
  handler: RequestHandler,
): RequestHandler {
  return (request, response, next) =>
    matchesName(getTopLevelName(request.path))
      ? handler(request, response, next)
      : next()
}
