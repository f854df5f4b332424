import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { Language } from '../../lib/languages.js'
import { renderPage } from '../shared/send-page.js'
import { FIRST_PAGE_QUERY } from './catalog-query.js'
import { getStorefrontView, StorefrontPage } from './storefront-page.js'

/** The storefront of `draftShop`, which need not be saved. Asset URLs are relative to the server's origin. */
export function renderSitePreview(
  context: Context,
  draftShop: Business,
  language: Language,
): string {
  const view = getStorefrontView(context, draftShop, FIRST_PAGE_QUERY)
  return renderPage(<StorefrontPage view={view} cartItemCount={0} />, {
    config: context.config,
    language,
    url: null,
    isPreview: true,
  })
}
