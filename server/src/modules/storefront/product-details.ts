import { and, eq, isNull, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import {
  products,
  variants,
  type Product,
  type Variant,
} from '../../db/schema/catalog.js'

export interface ProductDetails extends Product {
  variants: Variant[]
}

const isRequestedProduct = and(
  eq(products.businessId, sql.placeholder('businessId')),
  eq(products.itemNumber, sql.placeholder('itemNumber')),
)

const selectProduct = definePreparedQuery((db) =>
  db.select().from(products).where(isRequestedProduct).prepare(),
)

const selectVariants = definePreparedQuery((db) =>
  db
    .select()
    .from(variants)
    .where(
      and(
        eq(variants.productId, sql.placeholder('productId')),
        isNull(variants.archivedAt),
      ),
    )
    .orderBy(variants.position)
    .prepare(),
)

/** Also finds hidden and archived products, whose links stay in old chats. */
export function findProductDetails(
  context: Context,
  businessId: string,
  itemNumber: number,
): ProductDetails | undefined {
  const product = selectProduct(context).get({ businessId, itemNumber })
  return (
    product && {
      ...product,
      variants: selectVariants(context).all({ productId: product.id }),
    }
  )
}

const selectStockLevels = definePreparedQuery((db) =>
  db
    .select({ stock: variants.stock })
    .from(products)
    .innerJoin(variants, eq(variants.productId, products.id))
    .where(and(isRequestedProduct, isNull(variants.archivedAt)))
    .orderBy(variants.position)
    .prepare(),
)

/** The `stock` of each variant that `findProductDetails` returns. */
export function listStockLevels(
  context: Context,
  businessId: string,
  itemNumber: number,
): number[] {
  return selectStockLevels(context)
    .all({ businessId, itemNumber })
    .map((row) => row.stock)
}

export function isForSale(product: Product): boolean {
  return product.active && product.archivedAt === null
}

export function isInStock(product: Product, variant: Variant): boolean {
  return product.unlimited || variant.stock > 0
}
