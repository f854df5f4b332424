import { combineVariants, splitOptions } from '@/lib/products/variant-options'

function createVariant(id: string, size: string | null, color: string | null) {
  return { id, size, color, stock: 5, expectedStock: 5 }
}

describe('combineVariants', () => {
  it('keeps the id and stock of a variant that gains a colour', () => {
    expect(
      combineVariants(
        [createVariant('small', 'S', null)],
        ['S'],
        ['Teal', 'Red'],
      ),
    ).toMatchObject([
      { id: 'small', color: 'Teal', stock: 5 },
      { color: 'Red', stock: 1, expectedStock: null },
    ])
  })

  it('does not give the stock of a removed size to a new size', () => {
    expect(
      combineVariants([createVariant('small', 'S', null)], ['M'], []),
    ).toMatchObject([{ size: 'M', stock: 1, expectedStock: null }])
  })

  it('prefers an exact match to an earlier partial match', () => {
    const variants = [createVariant('teal', 'S', 'Teal')]
    expect(combineVariants(variants, ['S'], ['Red', 'teal'])[1]?.id).toBe(
      'teal',
    )
  })

  it('leaves one plain variant when every option is removed', () => {
    const variants = [
      createVariant('small', 'S', null),
      createVariant('medium', 'M', null),
    ]
    expect(combineVariants(variants, [], [])).toMatchObject([
      { id: 'small', size: null },
    ])
  })
})

describe('splitOptions', () => {
  it('splits cells pasted from a spreadsheet', () => {
    expect(splitOptions('S\tM\r\nL\r\n')).toEqual(['S', 'M', 'L'])
  })

  it('trims, and drops blanks and repeats', () => {
    expect(splitOptions(' 38,, Free size ;free  SIZE,')).toEqual([
      '38',
      'Free size',
    ])
  })
})
