/** The default argument of controls that act on the most recent request. */
export function getLatest<Item>(records: Item[], recordName: string): Item {
  const record = records.at(-1)
  if (!record) throw new Error(`The stand-in has received no ${recordName}`)
  return record
}
