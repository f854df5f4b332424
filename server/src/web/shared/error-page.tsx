import type { VNode } from 'preact'
import { ButtonLink } from './components/button.js'
import type { IconName } from './components/icon.js'
import { StatusHero } from './components/status.js'
import { RafuLayout } from './layouts/rafu-layout.js'
import { ShopLayout, type ShopBrand } from './layouts/shop-layout.js'
import { usePage } from './page-context.js'
import { setQueryParameters } from './query-string.js'
import { useTranslator } from './use-translator.js'

interface ErrorPageProps {
  status: number
  shop?: ShopBrand
}

const ERROR_ICONS = {
  notFound: 'search',
  gone: 'clock',
  forbidden: 'lock',
  tooLarge: 'file',
  rateLimited: 'clock',
  badRequest: 'alert-circle',
  serverError: 'tool',
} satisfies Record<string, IconName>

type ErrorKind = keyof typeof ERROR_ICONS

const ERROR_KINDS_BY_STATUS: Record<number, ErrorKind> = {
  401: 'forbidden',
  403: 'forbidden',
  404: 'notFound',
  410: 'gone',
  413: 'tooLarge',
  429: 'rateLimited',
}

export function ErrorPage({ status, shop }: ErrorPageProps): VNode {
  const t = useTranslator('web')
  const { url } = usePage()
  const kind =
    ERROR_KINDS_BY_STATUS[status] ??
    (status < 500 ? 'badRequest' : 'serverError')
  const title = t(`errorPages.${kind}.title`)
  const isTemporary = kind === 'rateLimited' || kind === 'serverError'
  const retryUrl = isTemporary && url && setQueryParameters(url, {})
  const content = (
    <>
      <StatusHero tone="brand" icon={ERROR_ICONS[kind]} title={title}>
        {t(`errorPages.${kind}.message`)}
      </StatusHero>

      {retryUrl && (
        <ButtonLink href={retryUrl} icon="refresh-cw">
          {t('errorPages.retry')}
        </ButtonLink>
      )}
      <ButtonLink
        variant={retryUrl ? 'text' : 'primary'}
        href={`/${shop?.slug ?? ''}`}
      >
        {t(shop ? 'errorPages.backToShop' : 'errorPages.home')}
      </ButtonLink>
    </>
  )
  return shop ? (
    <ShopLayout shop={shop} title={title}>
      {content}
    </ShopLayout>
  ) : (
    <RafuLayout title={title}>{content}</RafuLayout>
  )
}
