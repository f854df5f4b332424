import type { VNode } from 'preact'
import { formatDateTime } from '../../lib/dates.js'
import type { AuditRow } from '../../modules/operator/audit-log.js'
import type { OperatorAction } from '../../modules/operator/work-queue.js'
import { AmountList, AmountRow } from '../shared/components/amount-list.js'
import { BackLink } from '../shared/components/back-link.js'
import { getErrorMessage } from '../shared/components/form.js'
import { Badge, Notice } from '../shared/components/status.js'
import type { FormState } from '../shared/form-state.js'
import { usePage } from '../shared/page-context.js'
import { useTranslator } from '../shared/use-translator.js'
import { ActionCard } from './action-card.js'
import { AuditList, shortenId } from './audit-list.js'
import { ConsoleLayout, type Navigation } from './console-layout.js'
import type { ListedRecord } from './list-pages.js'

interface RecordPageProps extends ListedRecord {
  navigation: Navigation
  actions: OperatorAction[]
  history: AuditRow[]
  /** The action that led here. */
  outcome: OperatorAction | undefined
  form: FormState
}

export function RecordPage({
  navigation,
  id,
  business,
  view,
  actions,
  history,
  outcome,
  form,
}: RecordPageProps): VNode {
  const t = useTranslator('operator')
  const tWeb = useTranslator('web')
  const { language } = usePage()
  const { section } = navigation
  const hasSubmittedCard = actions.some(
    (action) => action === form.values.action,
  )
  return (
    <ConsoleLayout navigation={navigation} title={view.title}>
      <header class="stack">
        <BackLink
          href={`/operator/${section}`}
          label={t(`sections.${section}.title`)}
        />
        <div class="row">
          <h1>{view.title}</h1>
          <Badge tone={view.status.tone}>{view.status.label}</Badge>
        </div>
      </header>
      {form.error && !hasSubmittedCard && (
        <Notice tone="danger">{getErrorMessage(tWeb, form.error)}</Notice>
      )}
      {outcome && (
        <Notice tone="success">{t(`actions.${outcome}.done`)}</Notice>
      )}
      <Notice tone={view.status.tone === 'danger' ? 'warning' : 'info'}>
        {view.guidance}
      </Notice>
      <div class="console-record">
        <div class="stack">
          {view.images?.map(({ label, url }) => (
            <a class="card console-document" href={url} target="_blank">
              <img src={url} alt={label} />
            </a>
          ))}
          <div class="card">
            <AmountList>
              {section !== 'shops' && (
                <AmountRow label={t('facts.shop')}>
                  <a class="link" href={`/operator/shops/${business.id}`}>
                    {business.name}
                  </a>
                </AmountRow>
              )}
              <AmountRow label={t('facts.created')}>
                {formatDateTime(view.createdAt, business.timeZone, language)}
              </AmountRow>
              {view.facts.map(
                ([label, value]) =>
                  value && <AmountRow label={label}>{value}</AmountRow>,
              )}
              <AmountRow label={t('facts.recordId')}>{shortenId(id)}</AmountRow>
            </AmountList>
          </div>
        </div>
        <div class="stack">
          {actions.map((action) => (
            <ActionCard
              url={`/operator/${section}/${id}`}
              action={action}
              form={form}
            />
          ))}
        </div>
      </div>
      {history.length > 0 && (
        <section class="stack stack-tight">
          <h2>{t('history')}</h2>
          <AuditList entries={history} />
        </section>
      )}
    </ConsoleLayout>
  )
}
