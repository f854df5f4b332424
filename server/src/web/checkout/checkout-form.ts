import { z } from 'zod'
import type { Business } from '../../db/schema/businesses.js'
import type { DeliveryArea } from '../../db/schema/catalog.js'
import { PAYMENT_METHODS } from '../../db/schema/orders.js'
import { isInKenya } from '../../lib/countries.js'
import { createFieldError, type FieldErrors } from '../../lib/errors.js'
import { parsePhone } from '../../lib/phone.js'
import { hashText } from '../../lib/tokens.js'
import { normalizeTypedValue } from '../../lib/typed-value.js'
import { emailSchema, getFieldErrors } from '../../lib/validation.js'
import {
  buyerTextSchema,
  type SiteOrderRequest,
} from '../../modules/checkout/place-order.js'
import type { StockLine } from '../../modules/inventory/availability.js'
import type { FormState } from '../shared/form-state.js'

interface CheckoutSubmission {
  shop: Business
  areas: DeliveryArea[]
  lines: StockLine[]
  values: FormState['values']
}

const checkoutSchema = buyerTextSchema.extend({
  buyerEmail: emailSchema.optional(),
  areaId: z.string().max(64).optional(),
  discountCode: z.string().max(100).optional(),
  paymentMethod: z.enum(PAYMENT_METHODS),
  expectedTotal: z.coerce.number().int().optional(),
})

const optInSchema = z.stringbool().catch(false)

/** Consent must be explicit, so `false`, `0` and `off` are not an opt-in. */
function isOptedIn(values: FormState['values']): boolean {
  return optInSchema.parse(values.emailOptIn)
}

/** The rules that depend on the shop or on another field. */
function checkDependentFields(
  values: FormState['values'],
  areas: DeliveryArea[],
  buyerPhone: string | null,
): FieldErrors {
  const errors: FieldErrors = {}
  const area = areas.find(({ id }) => id === values.areaId)
  if (!buyerPhone)
    errors.buyerPhone = values.buyerPhone ? 'invalid_phone' : 'required'
  if (areas.length > 0 && !area)
    errors.areaId = values.areaId ? 'area_unavailable' : 'required'
  // A zero-fee area may be pickup, which needs no address.
  if (!values.address && area?.fee !== 0) errors.address = 'required'
  if (isOptedIn(values) && !values.buyerEmail) errors.buyerEmail = 'required'
  return errors
}

/** Reports every field's error at once. */
export function parseCheckoutForm(
  submission: CheckoutSubmission,
): Omit<SiteOrderRequest, 'language'> {
  const { shop, areas, lines } = submission
  const values = Object.fromEntries(
    Object.entries(submission.values).filter(([, value]) =>
      normalizeTypedValue(value ?? ''),
    ),
  )
  const defaults = {
    address: '',
    note: '',
    ...(!isInKenya(shop) && { paymentMethod: 'cod' }),
  }
  const result = checkoutSchema.safeParse(
    { ...defaults, ...values },
    { reportInput: true },
  )
  const buyerPhone = parsePhone(values.buyerPhone ?? '', shop.country)
  const errors = {
    ...checkDependentFields(values, areas, buyerPhone),
    ...(result.error && getFieldErrors(result.error)),
  }
  if (!result.success || !buyerPhone || Object.keys(errors).length > 0)
    throw createFieldError(errors)

  const { paymentMethod: method, ...fields } = result.data
  return {
    ...fields,
    lines,
    method,
    buyerPhone,
    emailOptIn: isOptedIn(values),
    // With the content in the key, a buyer who goes back and changes the form places a new order.
    idempotencyKey: values.idempotencyKey
      ? hashText(JSON.stringify([values, lines]))
      : null,
  }
}
