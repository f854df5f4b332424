import type { VNode } from 'preact'
import { formatDateTime } from '../../lib/dates.js'
import type { AuditRow } from '../../modules/operator/audit-log.js'
import { usePage } from '../shared/page-context.js'
import { useTranslator } from '../shared/use-translator.js'

/** For times that belong to no shop. M-Pesa statements use it too. */
export const PLATFORM_TIME_ZONE = 'Africa/Nairobi'

export function shortenId(id: string): string {
  return id.slice(0, 8)
}

export function AuditList({
  entries,
  showsShop,
}: {
  entries: AuditRow[]
  showsShop?: boolean
}): VNode {
  const t = useTranslator('operator')
  const { language } = usePage()
  return (
    <ol class="card console-list">
      {entries.map(
        ({ action, note, targetId, operatorEmail, createdAt, business }) => (
          <li class="console-row console-entry">
            <span class="item-text">
              <span class="item-title">{t(`actions.${action}.logged`)}</span>
              {note && <span class="small">{note}</span>}
              <span class="muted small console-details">
                <span>{operatorEmail}</span>
                <span>
                  <time>
                    {formatDateTime(
                      createdAt,
                      business?.timeZone ?? PLATFORM_TIME_ZONE,
                      language,
                    )}
                  </time>
                  {targetId && ` · ${shortenId(targetId)}`}
                </span>
              </span>
            </span>
            {showsShop && business && (
              <a class="link small" href={`/operator/shops/${business.id}`}>
                {business.name}
              </a>
            )}
          </li>
        ),
      )}
    </ol>
  )
}
