import type { ComponentChildren, VNode } from 'preact'
import { RAFU_COLORS } from '../../../lib/brand.js'
import { getAssetUrl } from '../assets.js'
import { Document, type PageOptions } from './document.js'
import { PageFooter, PageMain, type PageWidth } from './page-parts.js'

interface RafuLayoutProps extends PageOptions {
  width?: PageWidth
  homeUrl?: string
  headerActions?: ComponentChildren
}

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
