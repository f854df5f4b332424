import { setImmediate as waitForNextTurn } from 'node:timers/promises'
import { expect, it } from 'vitest'
import { runInBatches } from '../../src/db/batches.js'
import { createTestServer } from '../support/test-server.js'

const ROWS = Array.from({ length: 50 }, (_row, index) => index)

it('yields to the event loop between commits', async () => {
  const { context } = await createTestServer()
  const handledRows: number[] = []

  const run = runInBatches(context, ROWS, (row) => handledRows.push(row))
  while (handledRows.length === 0) await waitForNextTurn()
  expect(handledRows.length).toBeLessThan(ROWS.length)

  await run
  expect(handledRows).toEqual(ROWS)
})

it('handles the remaining rows before it throws the error of one', async () => {
  const { context } = await createTestServer()
  const handledRows: number[] = []

  const run = runInBatches(context, ROWS, (row) => {
    if (row === 0) throw new Error('Row 0 is invalid')
    handledRows.push(row)
  })

  await expect(run).rejects.toThrow('1 of 50 rows failed')
  expect(handledRows).toEqual(ROWS.slice(1))
})
