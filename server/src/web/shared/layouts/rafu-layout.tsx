import type { ComponentChildren, VNode } from 'preact'
import { getAssetUrl } from '../assets.js'
import { Document, type PageOptions } from './document.js'
import { PageFooter, PageMain, type PageWidth } from './page-parts.js'

interface RafuLayoutProps extends PageOptions {
  width?: PageWidth
  homeUrl?: string
  headerActions?: ComponentChildren
}

const RAFU_COLORS = { primary: '#f7a737', accent: '#0a0a0a' }

export function RafuLayout({
  width,
  homeUrl = '/',
  headerActions,
  children,
  ...options
}: RafuLayoutProps): VNode {
  return (
    <Document {...options} siteName="Rafu" theme="rafu" colors={RAFU_COLORS}>
      <header class="container site-header">
        <a class="brand" href={homeUrl}>
          <img
            src={getAssetUrl('rafu-mark.svg')}
            alt=""
            width={36}
            height={36}
          />
          Rafu
        </a>
        <div class="header-actions">{headerActions}</div>
      </header>
      <PageMain width={width}>{children}</PageMain>
      <PageFooter>
        <span>Rafu</span>
      </PageFooter>
    </Document>
  )
}
