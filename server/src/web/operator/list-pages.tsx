import type { VNode } from 'preact'
import type { Business } from '../../db/schema/businesses.js'
import { formatDateTime } from '../../lib/dates.js'
import type { Page } from '../../lib/pagination.js'
import type { AuditRow } from '../../modules/operator/audit-log.js'
import { MAX_SEARCH_RESULTS } from '../../modules/operator/shops.js'
import type { OperatorAction } from '../../modules/operator/work-queue.js'
import { Button, ButtonLink } from '../shared/components/button.js'
import { TextField } from '../shared/components/fields.js'
import { Icon, type IconName } from '../shared/components/icon.js'
import { Badge, Notice } from '../shared/components/status.js'
import { usePage } from '../shared/page-context.js'
import { setQueryParameters } from '../shared/query-string.js'
import { useTranslator } from '../shared/use-translator.js'
import { AuditList } from './audit-list.js'
import {
  SectionLayout,
  type Navigation,
  type Section,
} from './console-layout.js'
import type { RecordView } from './record-view.js'

export interface ListedRecord {
  id: string
  business: Business
  view: RecordView
}

interface RecordListProps {
  navigation: Navigation
  records: ListedRecord[]
}

/** `outcome` is the action that led here, or `gone` for a record that has left the queue. */
export function QueuePage({
  outcome,
  nextCursor,
  ...list
}: RecordListProps & {
  outcome?: OperatorAction | 'gone'
  nextCursor: string | null
}): VNode {
  const t = useTranslator('operator')
  return (
    <SectionLayout navigation={list.navigation}>
      {outcome === 'gone' && <Notice tone="warning">{t('recordGone')}</Notice>}
      {outcome && outcome !== 'gone' && (
        <Notice tone="success">{t(`actions.${outcome}.done`)}</Notice>
      )}
      {list.records.length > 0 ? (
        <RecordList {...list} />
      ) : (
        <EmptyCard icon="check" text={t('emptyQueue')} />
      )}
      <NextPageLink
        section={list.navigation.section}
        cursor={nextCursor}
        label={t('nextPage')}
      />
    </SectionLayout>
  )
}

export function ShopsPage({
  searchText,
  ...list
}: RecordListProps & { searchText: string }): VNode {
  const t = useTranslator('operator')
  const resultCount = list.records.length
  return (
    <SectionLayout navigation={list.navigation}>
      <form role="search" class="card" action="/operator/shops">
        <TextField
          name="search"
          label={t('search.label')}
          defaultValue={searchText}
          required={false}
          button={<Button>{t('search.submit')}</Button>}
        />
      </form>
      {resultCount > 0 ? (
        <RecordList {...list} />
      ) : (
        <EmptyCard
          icon="search"
          text={
            searchText
              ? t('search.noResults', { searchText })
              : t('search.noShops')
          }
        />
      )}
      {resultCount === MAX_SEARCH_RESULTS && (
        <p class="muted small centered">
          {t('search.truncated', { resultCount })}
        </p>
      )}
    </SectionLayout>
  )
}

export function AuditPage({
  navigation,
  page,
}: {
  navigation: Navigation
  page: Page<AuditRow>
}): VNode {
  const t = useTranslator('operator')
  return (
    <SectionLayout navigation={navigation}>
      {page.items.length > 0 ? (
        <AuditList entries={page.items} showsShop />
      ) : (
        <EmptyCard icon="list" text={t('audit.empty')} />
      )}
      <NextPageLink
        section="audit"
        cursor={page.nextCursor}
        label={t('audit.older')}
      />
    </SectionLayout>
  )
}

function NextPageLink({
  section,
  cursor,
  label,
}: {
  section: Section
  cursor: string | null
  label: string
}): VNode | null {
  if (!cursor) return null
  return (
    <ButtonLink
      variant="secondary"
      href={setQueryParameters(`/operator/${section}`, { cursor })}
    >
      {label}
    </ButtonLink>
  )
}

function RecordList({
  navigation: { section },
  records,
}: RecordListProps): VNode {
  const { language } = usePage()
  return (
    <ul class="card console-list">
      {records.map(({ id, business, view }) => (
        <li>
          <a class="console-row" href={`/operator/${section}/${id}`}>
            <span class="item-body">
              <span class="item-text">
                <span class="item-title">{view.title}</span>
                <span class="muted small console-details">
                  <span>
                    {section === 'shops' ? `/${business.slug}` : business.name}
                  </span>
                  <time>
                    {formatDateTime(
                      view.createdAt,
                      business.timeZone,
                      language,
                    )}
                  </time>
                </span>
              </span>
              <Badge tone={view.status.tone}>{view.status.label}</Badge>
            </span>
            <Icon name="chevron-right" />
          </a>
        </li>
      ))}
    </ul>
  )
}

function EmptyCard({ icon, text }: { icon: IconName; text: string }): VNode {
  return (
    <div class="card console-empty">
      <Icon name={icon} size={28} />
      <p>{text}</p>
    </div>
  )
}
