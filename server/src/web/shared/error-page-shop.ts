import type { Response } from 'express'
import type { ShopBrand } from './layouts/shop-layout.js'

/** Makes an error page for this response carry the name, logo and theme of `shop`. */
export function setErrorPageShop(response: Response, shop: ShopBrand): void {
  response.locals.errorPageShop = shop
}

export function getErrorPageShop(response: Response): ShopBrand | undefined {
  return response.locals.errorPageShop
}
