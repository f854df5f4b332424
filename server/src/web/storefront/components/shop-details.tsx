import type { VNode } from 'preact'
import type { Business } from '../../../db/schema/businesses.js'
import { getWhatsAppUrl } from '../../../lib/urls.js'
import { AmountRow } from '../../shared/components/amount-list.js'
import { Button, ButtonLink } from '../../shared/components/button.js'
import { EmailField } from '../../shared/components/fields.js'
import { Form } from '../../shared/components/form.js'
import { Notice } from '../../shared/components/status.js'
import { formatDeliveryFee } from '../../shared/delivery-fee.js'
import type { FormState } from '../../shared/form-state.js'
import { useTranslator } from '../../shared/use-translator.js'
import type { ShopProfile } from '../shop-profile.js'

/** A one-field email form is blank, refused with its input, or done. */
export type EmailFormState = FormState | 'done' | undefined

function About({ shop }: { shop: Business }): VNode {
  const t = useTranslator('storefront')
  return (
    <section>
      <h2>{t('about.title', { shopName: shop.name })}</h2>
      <p class="muted multiline">{shop.about || t('about.questions')}</p>
      <ButtonLink
        variant="secondary"
        isSmall
        icon="message-circle"
        href={getWhatsAppUrl(
          shop.whatsappNumber,
          t('about.whatsappMessage', { shopName: shop.name }),
        )}
      >
        {t('about.ask')}
      </ButtonLink>
    </section>
  )
}

function DeliveryPrices({
  profile: { shop, areas },
}: {
  profile: ShopProfile
}): VNode {
  const t = useTranslator('web')
  return (
    <section>
      <h2>{t('amounts.delivery')}</h2>
      <dl class="amount-list delivery-prices">
        {areas.map((area) => (
          <AmountRow label={area.name}>
            {formatDeliveryFee(t, area.fee, shop.currency)}
          </AmountRow>
        ))}
      </dl>
    </section>
  )
}

function Subscribe({
  shop,
  form,
}: {
  shop: Business
  form: EmailFormState
}): VNode {
  const t = useTranslator('storefront')
  return (
    <section class="subscribe" id="subscribe">
      <h2>{t('subscribe.title')}</h2>
      {form === 'done' ? (
        <Notice tone="success">{t('subscribe.done')}</Notice>
      ) : (
        <Form action={`/${shop.slug}/subscribe#subscribe`} state={form}>
          <EmailField
            name="email"
            label={t('subscribe.email')}
            hint={t('subscribe.consent', { shopName: shop.name })}
            button={<Button>{t('subscribe.submit')}</Button>}
          />
        </Form>
      )}
    </section>
  )
}

export function ShopDetails({
  profile,
  subscribeForm,
}: {
  profile: ShopProfile
  subscribeForm: EmailFormState
}): VNode {
  return (
    <div class="shop-details">
      <div class="container">
        <About shop={profile.shop} />
        {profile.areas.length > 0 && <DeliveryPrices profile={profile} />}
        <Subscribe shop={profile.shop} form={subscribeForm} />
      </div>
    </div>
  )
}
