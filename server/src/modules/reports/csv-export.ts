import { Readable } from 'node:stream'
import { setImmediate } from 'node:timers/promises'
import { stringify, type Options } from 'csv-stringify/sync'
import type { Business } from '../../db/schema/businesses.js'
import { addToDate, getTimestamp } from '../../lib/dates.js'
import { createFieldError } from '../../lib/errors.js'

/** Both dates are inclusive, in the business's time zone. */
export interface DateRange {
  from: string
  to: string
}

/** `toTime` is exclusive. */
export interface TimeRange {
  fromTime: number
  toTime: number
}

export interface CsvColumn<Row> {
  heading: string
  getCell: (row: Row) => string | number | null
}

/** A spreadsheet rewrites these even in quotes: `007` as 7, `12/4` as a date. Date and phone cells contain a space. */
const NUMBER_LIKE_TEXT = /^(?![1-9]\d{0,10}$)\d[\d/:.,e%-]*$/i

// Every text is quoted, so that a semicolon in it starts no cell where that is the list separator.
const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
  cast: { string: (text) => (NUMBER_LIKE_TEXT.test(text) ? `'${text}` : text) },
}

export function getTimeRange(
  { timeZone }: Business,
  { from, to }: DateRange,
): TimeRange {
  if (to < from) throw createFieldError({ to: 'before_start_date' })
  return {
    fromTime: getTimestamp(from, '00:00', timeZone),
    toTime: getTimestamp(addToDate(to, 1, 'day'), '00:00', timeZone),
  }
}

/** Reads the next batch only when the client has taken the last, and lets other requests run in between. */
export function createCsvStream<Row>(
  columns: CsvColumn<Row>[],
  batches: Iterable<Row[]>,
): Readable {
  async function* generateChunks(): AsyncGenerator<string> {
    // Excel reads a file as UTF-8 only when it starts with a byte order mark.
    yield stringify([columns.map(({ heading }) => heading)], {
      ...CSV_OPTIONS,
      bom: true,
    })
    for (const rows of batches) {
      yield stringify(
        rows.map((row) => columns.map(({ getCell }) => getCell(row))),
        CSV_OPTIONS,
      )
      await setImmediate()
    }
  }
  return Readable.from(generateChunks(), { objectMode: false })
}
