/** The default argument of controls that act on the most recent request. */
export function getLatest<Record>(
  records: Record[],
  recordName: string,
): Record {
  const record = records.at(-1)
  if (!record) throw new Error(`The stand-in has received no ${recordName}`)
  return record
}
