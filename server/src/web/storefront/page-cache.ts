import { LRUCache } from 'lru-cache'
import type { VNode } from 'preact'
import type { Context } from '../../context.js'
import { getLanguage } from '../shared/language.js'
import { renderPage, sendHtml } from '../shared/send-page.js'
import type { ShopRequest } from './shop-handler.js'

const MAX_CACHE_BYTES = 24 * 1024 * 1024

interface CacheablePage {
  /** The page's path with only the parameters that it depends on. */
  url: string
  cartItemCount: number
  render: () => VNode
}

// Keys hold the shop's version, so an entry is never stale. Old versions are evicted as unused.
const pagesByKey = new LRUCache<string, Buffer>({
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: (html, key) => html.length + key.length,
})

/** For a 200 page that depends only on the shop's data, the language and the fields of `page`. */
export function sendCachedPage(
  { config }: Context,
  { request, response, shop }: ShopRequest,
  { url, cartItemCount, render }: CacheablePage,
): void {
  const language = getLanguage(request)
  const key = `${shop.id} ${shop.storefrontVersion} ${language} ${cartItemCount} ${url}`
  let html = pagesByKey.get(key)
  if (!html) {
    html = Buffer.from(renderPage(render(), { config, language, url }))
    pagesByKey.set(key, html)
  }
  sendHtml(response, html)
}
