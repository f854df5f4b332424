type QueryParameters = Record<string, string | number | undefined>

/** Returns the same-origin `url` with `parameters` set. An undefined value removes its parameter. */
export function setQueryParameters(
  url: string,
  parameters: QueryParameters,
): string {
  const [path = '', ...queryParts] = url.split('?')
  const query = new URLSearchParams(queryParts.join('?'))
  for (const [name, value] of Object.entries(parameters)) {
    if (value === undefined) query.delete(name)
    else query.set(name, String(value))
  }
  // A browser reads a path that starts with // or /\ as another host.
  const localPath = path.replace(/^[/\\]*/, '/')
  return query.size > 0 ? `${localPath}?${query}` : localPath
}
