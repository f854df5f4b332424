import type { StatementEntry } from '@/api/generated'
import { groupStatementEntries } from '@/components/payouts/statement-groups'

function createEntries(...types: StatementEntry['type'][]) {
  return types.map((type) => ({ type }) as StatementEntry)
}

it('joins a sale with its fees, oldest fee first', () => {
  const entries = createEntries(
    'payout',
    'platform_fee',
    'processor_fee',
    'sale',
  )
  expect(groupStatementEntries(entries)).toEqual([
    { entry: { type: 'payout' }, fees: [] },
    {
      entry: { type: 'sale' },
      fees: createEntries('processor_fee', 'platform_fee'),
    },
  ])
})

it('omits fees whose sale is on the next page', () => {
  expect(
    groupStatementEntries(createEntries('refund', 'platform_fee')),
  ).toEqual([{ entry: { type: 'refund' }, fees: [] }])
})
