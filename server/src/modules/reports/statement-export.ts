import type { Readable } from 'node:stream'
import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import { getTranslator } from '../../i18n/index.js'
import { getLocalDateTime } from '../../lib/dates.js'
import type { Language } from '../../lib/languages.js'
import { toMajorUnits } from '../../lib/money.js'
import {
  iterateStatementBatches,
  type StatementEntry,
} from '../payouts/statement.js'
import {
  createCsvStream,
  getTimeRange,
  type CsvColumn,
  type DateRange,
} from './csv-export.js'

export function exportStatement(
  context: Context,
  business: Business,
  range: DateRange,
  language: Language,
): Readable {
  const t = getTranslator(language, 'documents')
  const { currency, timeZone } = business
  const columns: CsvColumn<StatementEntry>[] = [
    {
      heading: t('export.statement.date'),
      getCell: ({ createdAt }) => getLocalDateTime(createdAt, timeZone),
    },
    {
      heading: t('export.statement.type'),
      getCell: ({ type }) => t(`export.entryTypes.${type}`),
    },
    {
      heading: t('export.statement.reference'),
      getCell: ({ source }) => source.label,
    },
    {
      heading: t('export.statement.customer'),
      getCell: ({ customerName }) => customerName,
    },
    {
      heading: t('export.statement.receipt'),
      getCell: ({ receipt }) => receipt,
    },
    { heading: t('export.statement.currency'), getCell: () => currency },
    {
      heading: t('export.statement.amount'),
      getCell: ({ amount }) => toMajorUnits(amount, currency),
    },
    {
      heading: t('export.statement.balance'),
      getCell: ({ balanceAfter }) => toMajorUnits(balanceAfter, currency),
    },
  ]
  return createCsvStream(
    columns,
    iterateStatementBatches(
      context,
      business.id,
      getTimeRange(business, range),
    ),
  )
}
