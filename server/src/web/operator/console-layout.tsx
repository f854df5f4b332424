import type { ComponentChildren, VNode } from 'preact'
import type { Context } from '../../context.js'
import {
  idQueue,
  paymentQueue,
  payoutQueue,
  refundQueue,
} from '../../modules/operator/work-queues.js'
import { Icon, type IconName } from '../shared/components/icon.js'
import { RafuLayout } from '../shared/layouts/rafu-layout.js'
import { useTranslator } from '../shared/use-translator.js'
import { SignOutButton } from '../web-session/sign-in-pages.js'
import { OPERATOR_AREA } from './operator-area.js'

const SECTION_ICONS = {
  ids: 'user-check',
  payments: 'help-circle',
  refunds: 'corner-up-left',
  payouts: 'send',
  shops: 'shopping-bag',
  audit: 'list',
} satisfies Record<string, IconName>

export type Section = keyof typeof SECTION_ICONS

export interface Navigation {
  section: Section
  counts: Partial<Record<Section, number>>
}

export function loadNavigation(context: Context, section: Section): Navigation {
  return {
    section,
    counts: {
      ids: idQueue.listRows(context).length,
      payments: paymentQueue.listRows(context).length,
      refunds: refundQueue.listRows(context).length,
      payouts: payoutQueue.listRows(context).length,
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
          {(Object.keys(SECTION_ICONS) as Section[]).map((section) => (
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
        <div class="stack console-content">{children}</div>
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
