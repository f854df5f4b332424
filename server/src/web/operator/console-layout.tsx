import type { ComponentChildren, VNode } from 'preact'
import type { Context } from '../../context.js'
import { countQueueRows } from '../../modules/operator/work-queue.js'
import {
  disputeQueue,
  idQueue,
  paymentQueue,
  payoutQueue,
  refundQueue,
} from '../../modules/operator/work-queues.js'
import { areTransfersPaused } from '../../modules/payments/transfer-pause.js'
import { Icon, type IconName } from '../shared/components/icon.js'
import { Notice } from '../shared/components/status.js'
import { RafuLayout } from '../shared/layouts/rafu-layout.js'
import { useTranslator } from '../shared/use-translator.js'
import { SignOutButton } from '../web-session/sign-in-pages.js'
import { OPERATOR_AREA } from './operator-area.js'

const SECTION_ICONS = {
  ids: 'user-check',
  payments: 'help-circle',
  refunds: 'corner-up-left',
  disputes: 'credit-card',
  payouts: 'send',
  shops: 'shopping-bag',
  audit: 'list',
} satisfies Record<string, IconName>

type MenuSection = keyof typeof SECTION_ICONS

/** `restore` exists only while transfers are paused, and a banner links to it. */
export type Section = MenuSection | 'restore'

export interface Navigation {
  section: Section
  counts: Partial<Record<Section, number>>
  areTransfersPaused: boolean
}

export function loadNavigation(context: Context, section: Section): Navigation {
  return {
    section,
    areTransfersPaused: areTransfersPaused(context),
    counts: {
      ids: countQueueRows(context, idQueue),
      payments: countQueueRows(context, paymentQueue),
      refunds: countQueueRows(context, refundQueue),
      disputes: countQueueRows(context, disputeQueue),
      payouts: countQueueRows(context, payoutQueue),
    },
  }
}

interface ConsoleLayoutProps {
  navigation: Navigation
  title: string
  children: ComponentChildren
}

export function ConsoleLayout({
  navigation,
  title,
  children,
}: ConsoleLayoutProps): VNode {
  const t = useTranslator('operator')
  return (
    <RafuLayout
      title={title}
      width="wide"
      homeUrl="/operator"
      stylesheets={['operator']}
      headerActions={<SignOutButton area={OPERATOR_AREA} />}
    >
      <div class="console">
        <nav class="console-navigation" aria-label={t('title')}>
          {(Object.keys(SECTION_ICONS) as MenuSection[]).map((section) => (
            <a
              href={`/operator/${section}`}
              aria-current={section === navigation.section ? 'page' : undefined}
            >
              <Icon name={SECTION_ICONS[section]} size={18} />
              {t(`sections.${section}.name`)}
              {Boolean(navigation.counts[section]) && (
                <span class="console-count">{navigation.counts[section]}</span>
              )}
            </a>
          ))}
        </nav>
        <div class="stack">
          {navigation.areTransfersPaused &&
            navigation.section !== 'restore' && (
              <Notice tone="warning">
                {t('restore.banner')}{' '}
                <a href="/operator/restore">{t('restore.bannerLink')}</a>
              </Notice>
            )}
          {children}
        </div>
      </div>
    </RafuLayout>
  )
}

/** The first page of a section, under its title and description. */
export function SectionLayout({
  navigation,
  children,
}: Omit<ConsoleLayoutProps, 'title'>): VNode {
  const t = useTranslator('operator')
  const title = t(`sections.${navigation.section}.title`)
  return (
    <ConsoleLayout navigation={navigation} title={title}>
      <header class="stack stack-tight">
        <h1>{title}</h1>
        <p class="muted">{t(`sections.${navigation.section}.description`)}</p>
      </header>
      {children}
    </ConsoleLayout>
  )
}
