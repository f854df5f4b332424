import { readFileSync } from 'node:fs'
import type { ComponentChildren } from 'preact'
import { renderToString } from 'preact-render-to-string'

const STYLES = readFileSync(new URL('dev-page.css', import.meta.url), 'utf8')

/** The document around the console and the card form. Styles are inline, since they run on different ports. */
export function renderDevPage(
  title: string,
  content: ComponentChildren,
): string {
  return `<!doctype html>${renderToString(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <link rel="icon" href="data:," />
        <style dangerouslySetInnerHTML={{ __html: STYLES }} />
      </head>
      <body>{content}</body>
    </html>,
  )}`
}
