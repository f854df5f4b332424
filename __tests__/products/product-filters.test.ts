import type { Product } from '@/api/generated'
import type { LocalProduct } from '@/lib/products/local-product'
import { matchesSearch } from '@/lib/products/product-filters'

import { addProduct } from '../support/test-products'
import { createSeller, type TestSeller } from '../support/test-seller'
import { startTestServer, type TestServer } from '../support/test-server'

// In the order of their item numbers, from 1.
const NAMES = ['Kiondo bag', 'Ng’ang’a Wanjirũ', '𝓩𝓾𝓻𝓲 hat', 'લાલ', 'લીલો']

let server: TestServer
let seller: TestSeller
const products: Product[] = []

beforeAll(async () => {
  server = await startTestServer()
  seller = await createSeller(server)
  for (const name of NAMES) products.push(await addProduct(seller, { name }))
})

afterAll(() => server.stop())

it.each([
  ['2', [2]],
  ['#2', [2]],
  ['No. 2', [2]],
  ['no2', [2]],
  ['Na. 2', [2]],
  ['Item 02', [2]],
  ['\u200eNo.\u00a0٢', [2]],
  ['＃２', [2]],
  ['No. 22', []],
  ['size 2', []],
  ['BAG  kio', [1]],
  ['\u2068kiondo\u2069', [1]],
  ['ng‘anga wanjiru', [2]],
  ['zuri', [3]],
  ['લાલ', [4]],
])(
  'finds the same products for %j offline and on the server',
  async (search, expectedItemNumbers) => {
    const { items } = await seller.api.get(
      `/products?search=${encodeURIComponent(search)}`,
    )
    const cachedItems = products.filter((product) =>
      matchesSearch(product as LocalProduct, search),
    )

    expect(items.map(({ itemNumber }: Product) => itemNumber)).toEqual(
      expectedItemNumbers,
    )
    expect(cachedItems.map(({ itemNumber }) => itemNumber)).toEqual(
      expectedItemNumbers,
    )
  },
)
