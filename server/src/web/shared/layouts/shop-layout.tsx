import type { ComponentChildren, VNode } from 'preact'
import type { Business } from '../../../db/schema/businesses.js'
import { getImageUrl } from '../../../modules/media/image-urls.js'
import { usePage } from '../page-context.js'
import { useTranslator } from '../use-translator.js'
import { Document, type PageOptions } from './document.js'
import { PageFooter, PageMain, type PageWidth } from './page-parts.js'

export type ShopBrand = Pick<
  Business,
  'name' | 'slug' | 'theme' | 'colors' | 'logoImageId'
>

export interface ShopLayoutProps extends PageOptions {
  shop: ShopBrand
  width?: PageWidth
  /** Shown at the right of the default header. */
  headerActions?: ComponentChildren
  /** Replaces the default header; null leaves it out. */
  header?: VNode | null
}

function getInitials(name: string): string {
  const initials =
    name.match(/(?<=^|\s)[\p{L}\p{N}]/gu) ?? [...name].slice(0, 1)
  return initials.slice(0, 2).join('').toUpperCase()
}

export function ShopLogo({ shop }: { shop: ShopBrand }): VNode {
  const { config } = usePage()
  if (!shop.logoImageId) {
    return (
      <span class="logo" aria-hidden="true">
        {getInitials(shop.name)}
      </span>
    )
  }
  return (
    <img
      class="logo"
      src={getImageUrl(config, shop.logoImageId, 160)}
      alt=""
      width={38}
      height={38}
    />
  )
}

export function ShopBrandLink({ shop }: { shop: ShopBrand }): VNode {
  return (
    <a class="brand" href={`/${shop.slug}`}>
      <ShopLogo shop={shop} />
      <span class="brand-name">{shop.name}</span>
    </a>
  )
}

export function ShopLayout({
  shop,
  width,
  header,
  headerActions,
  stylesheets = [],
  children,
  ...options
}: ShopLayoutProps): VNode {
  const { config } = usePage()
  const t = useTranslator('web')
  return (
    <Document
      {...options}
      siteName={shop.name}
      theme={shop.theme}
      colors={shop.colors}
      iconUrl={
        shop.logoImageId
          ? getImageUrl(config, shop.logoImageId, 160)
          : undefined
      }
      stylesheets={[...stylesheets, `theme-${shop.theme}`]}
    >
      {header === undefined ? (
        <header class="container site-header">
          <ShopBrandLink shop={shop} />
          <div class="header-actions">{headerActions}</div>
        </header>
      ) : (
        header
      )}
      <PageMain width={width}>{children}</PageMain>
      <PageFooter>
        <a href="/">{t('poweredBy')}</a>
      </PageFooter>
    </Document>
  )
}
