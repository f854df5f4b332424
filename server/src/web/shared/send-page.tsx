import type { Response } from 'express'
import type { VNode } from 'preact'
import { renderToString } from 'preact-render-to-string'
import type { Context } from '../../context.js'
import { getLanguage } from './language.js'
import { PageContext, type PageContextValue } from './page-context.js'

export function renderPage(page: VNode, pageContext: PageContextValue): string {
  return `<!doctype html>${renderToString(<PageContext.Provider value={pageContext}>{page}</PageContext.Provider>)}`
}

export function sendHtml(response: Response, html: string | Buffer): void {
  if (!response.hasHeader('Cache-Control'))
    response.setHeader('Cache-Control', 'private, no-cache')
  response.setHeader('Content-Type', 'text/html; charset=utf-8').send(html)
}

/** Sends `page` in the request's language, with the status that `response` already has. */
export function sendPage(
  context: Context,
  response: Response,
  page: VNode,
): void {
  const request = response.req
  const url = request.method === 'POST' ? null : request.originalUrl
  sendHtml(
    response,
    renderPage(page, {
      config: context.config,
      language: getLanguage(request),
      url,
    }),
  )
}
