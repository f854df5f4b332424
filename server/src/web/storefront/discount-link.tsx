import type { Request } from 'express'
import type { VNode } from 'preact'
import type { Context } from '../../context.js'
import { DAY_MS } from '../../lib/dates.js'
import { formatMoney } from '../../lib/money.js'
import {
  checkDiscountCode,
  type DiscountCheck,
} from '../../modules/discounts/redemption.js'
import { Notice } from '../shared/components/status.js'
import { getCookieOptions, readCookie } from '../shared/cookies.js'
import { getFormValues } from '../shared/form-state.js'
import { useTranslator } from '../shared/use-translator.js'
import type { ShopRequest } from './shop-handler.js'

const DISCOUNT_COOKIE = 'discount'
const DISCOUNT_MAX_AGE_MS = 7 * DAY_MS

/** Checks the link's `?code=`, if it has one, and keeps a valid code for checkout. */
export function attachLinkDiscount(
  context: Context,
  { request, response, shop }: ShopRequest,
): DiscountCheck | undefined {
  const code = getFormValues(request.query).code?.trim()
  if (!code) return undefined
  const check = checkDiscountCode(context, shop, code)
  if (check.discount) {
    response.cookie(
      DISCOUNT_COOKIE,
      check.discount.code,
      getCookieOptions(context.config, DISCOUNT_MAX_AGE_MS, `/${shop.slug}`),
    )
  }
  return check
}

export function readAttachedDiscountCode(request: Request): string | undefined {
  return readCookie(request, DISCOUNT_COOKIE)
}

/** Checks the link's `?code=`, or else the code that an earlier link attached. */
export function checkAttachedDiscount(
  context: Context,
  shopRequest: ShopRequest,
): DiscountCheck | undefined {
  const code = readAttachedDiscountCode(shopRequest.request)
  return (
    attachLinkDiscount(context, shopRequest) ??
    (code ? checkDiscountCode(context, shopRequest.shop, code) : undefined)
  )
}

export function detachDiscount({ response, shop }: ShopRequest): void {
  response.clearCookie(DISCOUNT_COOKIE, { path: `/${shop.slug}` })
}

/** Holds every value that `DiscountLinkNotice` shows, for the page cache. */
export function getNoticeKey({ discount, refusal }: DiscountCheck): string {
  return discount
    ? `${discount.code} ${discount.kind} ${discount.value}`
    : refusal
}

export function DiscountLinkNotice({
  check: { discount, refusal },
  currency,
}: {
  check: DiscountCheck
  currency: string
}): VNode {
  const t = useTranslator('storefront')
  if (!discount) {
    return (
      <Notice tone="warning">
        {t(`discount.refusals.${refusal}`)} {t('discount.stillOpen')}
      </Notice>
    )
  }
  const value =
    discount.kind === 'percent'
      ? `${discount.value}%`
      : formatMoney(discount.value, currency)
  return (
    <Notice tone="success">
      {t('discount.attached', { code: discount.code, value })}
    </Notice>
  )
}
