import type { VNode } from 'preact'
import type { Business, Theme } from '../../../db/schema/businesses.js'
import { isInKenya } from '../../../lib/countries.js'
import { Icon, type IconName } from '../../shared/components/icon.js'
import { ShopLogo } from '../../shared/layouts/shop-layout.js'
import { useTranslator } from '../../shared/use-translator.js'
import { describeDelivery, type ShopProfile } from '../shop-profile.js'
import { Photo } from './photo.js'
import { SearchForm } from './search-form.js'
import { CartLink } from './store-layout.js'

interface HeroProps {
  profile: ShopProfile
  cartItemCount: number
}

/** A banner is decoration, so phones get it at two thirds of their pixel density. */
const BANNER_SIZES = '(min-width:600px) 100vw, 66vw'
const MAX_TAGLINE_LENGTH = 60
const MAX_LARGE_HEADLINE_LENGTH = 40

/** The about text's first sentence, when it is short enough to sit under the headline. */
function getTagline(about: string): string | undefined {
  const [firstSentence = ''] = about.split(/\.(?:\s|$)|(?<=[!?])\s|\n/)
  return firstSentence.length <= MAX_TAGLINE_LENGTH ? firstSentence : undefined
}

/** Splits after the first punctuation mark, or else in the middle of the words. */
function splitHeadline(headline: string): [string, string] {
  const words = headline.split(' ')
  const clauseLength =
    words.slice(0, -1).findIndex((word) => /[,.:!?]$/.test(word)) + 1
  const index = clauseLength || Math.floor(words.length / 2)
  return [words.slice(0, index).join(' '), words.slice(index).join(' ')]
}

function Banner({ shop }: { shop: Business }): VNode {
  if (!shop.bannerImageId) return <div class="hero-media hero-pattern" />
  return (
    <div class="hero-media">
      <Photo
        imageId={shop.bannerImageId}
        sizes={BANNER_SIZES}
        priority={shop.theme === 'bold' ? 'eager' : 'high'}
      />
    </div>
  )
}

function Tagline({ text }: { text: string | undefined }): VNode | null {
  return text ? <p class="hero-tagline">{text}</p> : null
}

function Highlights({ profile }: { profile: ShopProfile }): VNode | null {
  const t = useTranslator('storefront')
  const { shop, methods, areas } = profile
  // Without a delivery price, the row has room for the other payment methods.
  const showsAllMethods = areas.length === 0
  const candidates: [IconName, string | false | undefined][] = [
    ['check-circle', shop.verified === 'approved' && t('highlights.verified')],
    ['smartphone', methods.includes('mpesa') && t('methods.mpesa')],
    [
      'credit-card',
      showsAllMethods && methods.includes('card') && t('highlights.card'),
    ],
    ['package', showsAllMethods && isInKenya(shop) && t('highlights.cash')],
    ['message-circle', !isInKenya(shop) && t('methods.whatsapp')],
    ['truck', describeDelivery(t, profile)],
  ]
  const highlights = candidates.filter(([, text]) => text)
  if (highlights.length === 0) return null
  return (
    <ul class="highlights">
      {highlights.map(([icon, text]) => (
        <li>
          <Icon name={icon} size={15} />
          {text}
        </li>
      ))}
    </ul>
  )
}

function ClassicHero({ profile }: HeroProps): VNode {
  const { shop } = profile
  return (
    <div class="container">
      <div class={shop.bannerImageId ? 'hero hero-with-banner' : 'hero'}>
        <Banner shop={shop} />
        <div class="hero-text">
          <h1>{shop.headline || shop.name}</h1>
          <Tagline text={getTagline(shop.about)} />
        </div>
      </div>
      <Highlights profile={profile} />
    </div>
  )
}

function BoutiqueHero({ profile: { shop } }: HeroProps): VNode {
  return (
    <div class="hero">
      <Banner shop={shop} />
      <div class="container hero-text">
        <h1>{shop.headline || shop.name}</h1>
        <Tagline text={getTagline(shop.about)} />
      </div>
    </div>
  )
}

function BoldHero({ profile: { shop } }: HeroProps): VNode {
  const headline = shop.headline || shop.name
  const [opening, ending] = splitHeadline(headline)
  return (
    <div class="container hero">
      <h1
        class={
          headline.length > MAX_LARGE_HEADLINE_LENGTH
            ? 'long-headline'
            : undefined
        }
      >
        {opening} <span>{ending}</span>
      </h1>
      <Banner shop={shop} />
    </div>
  )
}

/** Takes the place of the header. */
function MarketHero({ profile, cartItemCount }: HeroProps): VNode {
  const { shop } = profile
  return (
    <div class="hero">
      <Banner shop={shop} />
      <div class="container">
        <div class="market-card">
          <div class="market-identity">
            <ShopLogo shop={shop} />
            <div class="hero-text">
              <h1>{shop.name}</h1>
              <Tagline text={shop.headline} />
            </div>
          </div>
          <CartLink shop={shop} cartItemCount={cartItemCount} />
          <SearchForm slug={shop.slug} />
          <Highlights profile={profile} />
        </div>
      </div>
    </div>
  )
}

const HEROES: Record<Theme, (props: HeroProps) => VNode> = {
  classic: ClassicHero,
  boutique: BoutiqueHero,
  bold: BoldHero,
  market: MarketHero,
}

export function Hero(props: HeroProps): VNode {
  const ThemeHero = HEROES[props.profile.shop.theme]
  return <ThemeHero {...props} />
}
