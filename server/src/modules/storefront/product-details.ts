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

const selectProduct = definePreparedQuery((db) =>
  db
    .select()
    .from(products)
    .where(
      and(
        eq(products.businessId, sql.placeholder('businessId')),
        eq(products.itemNumber, sql.placeholder('itemNumber')),
      ),
    )
    .prepare(),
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

export function isForSale(product: Product): boolean {
  return product.active && product.archivedAt === null
}

export function isInStock(product: Product, variant: Variant): boolean {
  return product.unlimited || variant.stock > 0
}
