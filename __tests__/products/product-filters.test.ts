import type { LocalProduct } from '@/lib/products/local-product'
import { matchesSearch } from '@/lib/products/product-filters'

const product = { name: 'Kiondo', itemNumber: 12 } as LocalProduct

describe('searching cached products', () => {
  it.each(['12', '#12', 'No. 12', 'no12', 'Item 12'])(
    'finds an item number typed as %s',
    (search) => {
      expect(matchesSearch(product, search)).toBe(true)
    },
  )

  it('does not match part of an item number', () => {
    expect(matchesSearch(product, 'No. 1')).toBe(false)
  })
})
