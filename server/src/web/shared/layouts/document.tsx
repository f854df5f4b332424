import type { ComponentChildren, VNode } from 'preact'
import type { SiteColors } from '../../../db/schema/businesses.js'
import { getAssetUrl } from '../assets.js'
import { usePage } from '../page-context.js'
import {
  getColorStyle,
  THEME_BACKGROUNDS,
  type PageTheme,
} from '../theme-colors.js'

export interface LinkPreview {
  description: string
  /** Absolute, without tracking parameters. */
  url: string
  imageUrl?: string
}

export interface LiveUpdate {
  /** The page's own path, which is polled. */
  url: string
  /** The page reloads when a poll returns another value. */
  state: string
  intervalSeconds: number
  /** Without JavaScript the page reloads on a timer, unless that would clear a form. */
  hasOpenForm?: boolean
}

export interface PageOptions {
  title: string
  /** File names without extension, in assets/styles and assets/scripts. */
  stylesheets?: string[]
  scripts?: string[]
  /** Public pages only. A page without it is kept out of search engines. */
  linkPreview?: LinkPreview
  liveUpdate?: LiveUpdate
  children: ComponentChildren
}

interface DocumentProps extends PageOptions {
  siteName: string
  theme: PageTheme
  colors: SiteColors
  iconUrl?: string
}

const NO_SCRIPT_REFRESH_SECONDS = 8
const PRELOADED_FONTS = [
  'be-vietnam-pro-latin-400-normal.woff2',
  'be-vietnam-pro-latin-600-normal.woff2',
]

function LinkPreviewTags({
  title,
  siteName,
  preview,
}: {
  title: string
  siteName: string
  preview: LinkPreview
}): VNode {
  return (
    <>
      <meta name="description" content={preview.description} />
      <link rel="canonical" href={preview.url} />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content={siteName} />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={preview.description} />
      <meta property="og:url" content={preview.url} />
      {preview.imageUrl && (
        <meta property="og:image" content={preview.imageUrl} />
      )}
      <meta name="twitter:card" content="summary_large_image" />
    </>
  )
}

export function Document({
  title,
  siteName,
  theme,
  colors,
  iconUrl,
  stylesheets = [],
  scripts = [],
  linkPreview,
  liveUpdate,
  children,
}: DocumentProps): VNode {
  const { language, isPreview } = usePage()
  const scriptNames = [
    'forms',
    ...scripts,
    ...(liveUpdate ? ['live-update'] : []),
  ]
  return (
    <html
      lang={language}
      class={`theme-${theme}`}
      style={getColorStyle(theme, colors)}
    >
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title === siteName ? title : `${title} · ${siteName}`}</title>
        <meta name="theme-color" content={THEME_BACKGROUNDS[theme].page} />
        {linkPreview ? (
          <LinkPreviewTags
            title={title}
            siteName={siteName}
            preview={linkPreview}
          />
        ) : (
          <meta name="robots" content="noindex" />
        )}
        {['kit', ...stylesheets].map((name) => (
          <link rel="stylesheet" href={getAssetUrl(`${name}.css`)} />
        ))}
        {PRELOADED_FONTS.map((fileName) => (
          <link
            rel="preload"
            as="font"
            href={getAssetUrl(fileName)}
            crossorigin="anonymous"
          />
        ))}
        <link rel="icon" href={iconUrl ?? getAssetUrl('rafu-mark.svg')} />
        {scriptNames.map((name) => (
          <script type="module" src={getAssetUrl(`${name}.js`)} />
        ))}
        {liveUpdate && !liveUpdate.hasOpenForm && (
          <noscript>
            <meta
              http-equiv="refresh"
              content={`${Math.max(NO_SCRIPT_REFRESH_SECONDS, liveUpdate.intervalSeconds)}; url=${liveUpdate.url}`}
            />
          </noscript>
        )}
      </head>
      <body
        inert={isPreview}
        data-live-url={liveUpdate?.url}
        data-live-state={liveUpdate?.state}
        data-live-interval-seconds={liveUpdate?.intervalSeconds}
      >
        {children}
      </body>
    </html>
  )
}
