import { hash } from 'node:crypto'
import { gzipSync } from 'node:zlib'
import { LRUCache } from 'lru-cache'
import type { VNode } from 'preact'
import type { Context } from '../../context.js'
import type { DiscountCheck } from '../../modules/discounts/redemption.js'
import { getLanguage } from '../shared/language.js'
import { setQueryParameters } from '../shared/query-string.js'
import { renderPage, sendHtml } from '../shared/send-page.js'
import { countItems, readCart } from './cart-cookie.js'
import { getNoticeKey } from './discount-link.js'
import type { ShopRequest } from './shop-handler.js'

const MAX_CACHE_BYTES = 16 * 1024 * 1024

interface CacheablePage {
  /** The page's path, with only the parameters that it depends on. */
  url: string
  /** May set the response's status. */
  render: () => VNode
  /** The result for the link's `?code=`, which the page shows as a notice. */
  discountCheck: DiscountCheck | undefined
  /** Those that the page shows, since `storefrontVersion` ignores changes between levels above 1. */
  stockLevels?: number[]
}

interface CachedPage {
  version: string
  status: number
  etag: string
  content: Buffer
}

const pagesByKey = new LRUCache<string, CachedPage>({
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: ({ content }, key) => content.length + key.length,
})

/** For a page that depends only on the shop's data, the language and the number of items in the cart. */
export function sendCachedPage(
  { config }: Context,
  { request, response, shop }: ShopRequest,
  { url, render, discountCheck, stockLevels = [] }: CacheablePage,
): void {
  const version = [shop.storefrontVersion, ...stockLevels].join(' ')
  const language = getLanguage(request)
  const acceptsGzip = request.acceptsEncodings('gzip') !== false
  const noticeKey = discountCheck ? getNoticeKey(discountCheck) : ''
  const key = `${shop.id} ${language} ${acceptsGzip} ${countItems(readCart(request))} ${url} ${noticeKey}`
  let page = pagesByKey.get(key)
  if (page?.version !== version) {
    const html = renderPage(render(), {
      config,
      language,
      url: setQueryParameters(url, { code: discountCheck?.discount?.code }),
    })
    const content = acceptsGzip ? compressPage(html) : Buffer.from(html)
    page = {
      version,
      status: response.statusCode,
      etag: `W/"${hash('sha256', content).slice(0, 24)}"`,
      content,
    }
    pagesByKey.set(key, page)
  }
  if (acceptsGzip) response.setHeader('Content-Encoding', 'gzip')
  sendHtml(
    response.status(page.status).setHeader('ETag', page.etag),
    page.content,
  )
}

/** Copies the result, since it is a view of a 16 KiB buffer that the cache would keep alive. */
function compressPage(html: string): Buffer {
  return Buffer.from(new Uint8Array(gzipSync(html)).buffer)
}
