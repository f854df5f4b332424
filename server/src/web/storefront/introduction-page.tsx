import type { VNode } from 'preact'
import { PLANS } from '../../modules/plans/plans.js'
import { ButtonLink } from '../shared/components/button.js'
import { Icon, type IconName } from '../shared/components/icon.js'
import { RafuLayout } from '../shared/layouts/rafu-layout.js'
import { usePage } from '../shared/page-context.js'
import { useTranslator } from '../shared/use-translator.js'

const STEPS = [
  ['share', 'share-2'],
  ['pay', 'smartphone'],
  ['payout', 'check'],
] as const satisfies [string, IconName][]

const FEATURES = [
  ['photo', 'camera'],
  ['payment', 'shield'],
  ['inbox', 'inbox'],
  ['delivery', 'truck'],
] as const satisfies [string, IconName][]

export function IntroductionPage(): VNode {
  const { config } = usePage()
  const t = useTranslator('storefront')
  return (
    <RafuLayout
      title={t('introduction.title')}
      width="wide"
      stylesheets={['introduction']}
      linkPreview={{
        url: config.publicBaseUrl,
        description: t('introduction.lead'),
      }}
      headerActions={
        <ButtonLink variant="secondary" isSmall href="/account">
          {t('introduction.account')}
        </ButtonLink>
      }
    >
      <div class="introduction">
        <div class="stack">
          <h1>{t('introduction.title')}</h1>
          <p class="introduction-lead">{t('introduction.lead')}</p>
          <strong>
            {t('introduction.start', { limit: PLANS.free.activeProductLimit })}
          </strong>
        </div>
        <ol class="introduction-steps">
          {STEPS.map(([step, icon]) => (
            <li class="item-row">
              <span class="feature-icon">
                <Icon name={icon} />
              </span>
              <span class="item-text">
                <strong>{t(`introduction.steps.${step}`)}</strong>
                <span class="muted small">
                  {t(`introduction.steps.${step}Text`)}
                </span>
              </span>
            </li>
          ))}
        </ol>
      </div>
      <div class="columns">
        {FEATURES.map(([feature, icon]) => (
          <section class="card stack stack-tight">
            <span class="feature-icon">
              <Icon name={icon} />
            </span>
            <h2>{t(`introduction.features.${feature}.title`)}</h2>
            <p class="muted small">
              {t(`introduction.features.${feature}.text`)}
            </p>
          </section>
        ))}
      </div>
    </RafuLayout>
  )
}
