import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import {
  quoteOrder,
  type Quote,
  type QuoteLine,
  type QuoteRequest,
} from '../checkout/quote.js'
import type { StockLine } from '../inventory/availability.js'

export interface OrderReview {
  /** Of the lines that remain. A line that someone else is paying for stays, with its shortage. */
  quote: Quote
  lines: StockLine[]
  /** The requested lines that were reduced or dropped, as they were quoted before. */
  adjustedLines: QuoteLine[]
}

function getOrderableQuantity({
  shortage,
  quantity,
  variant,
}: QuoteLine): number {
  if (shortage === 'removed') return 0
  return shortage === 'out_of_stock' ? variant.stock : quantity
}

/** Quotes a buyer's lines after fitting them to the stock that is left. */
export function reviewOrder(
  context: Context,
  business: Business,
  request: QuoteRequest,
): OrderReview {
  const requestedQuote = quoteOrder(context, business, request)
  const adjustedLines = requestedQuote.lines.filter(
    (line) => getOrderableQuantity(line) < line.quantity,
  )
  const lines = requestedQuote.lines
    .map((line) => ({
      variantId: line.variant.id,
      quantity: getOrderableQuantity(line),
    }))
    .filter((line) => line.quantity > 0)
  const quote =
    adjustedLines.length > 0
      ? quoteOrder(context, business, { ...request, lines })
      : requestedQuote
  return { quote, lines, adjustedLines }
}
