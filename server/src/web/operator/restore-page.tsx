import type { RequestHandler } from 'express'
import type { VNode } from 'preact'
import type { Context } from '../../context.js'
import { formatDateTime } from '../../lib/dates.js'
import { AppError } from '../../lib/errors.js'
import {
  recordRefund,
  resumeTransfers,
} from '../../modules/operator/reconciliation.js'
import { findPauseTime } from '../../modules/payments/transfer-pause.js'
import { Notice } from '../shared/components/status.js'
import { EMPTY_FORM, handleForm, type FormState } from '../shared/form-state.js'
import { usePage } from '../shared/page-context.js'
import { sendPage } from '../shared/send-page.js'
import { useTranslator } from '../shared/use-translator.js'
import { ActionCard } from './action-card.js'
import { parseActionForm } from './action-form.js'
import { PLATFORM_TIME_ZONE } from './audit-list.js'
import {
  loadNavigation,
  SectionLayout,
  type Navigation,
} from './console-layout.js'
import { getOperatorEmail } from './record-handlers.js'

const RESTORE_PATH = '/operator/restore'

/** The sections to work through, in order. */
const STEPS = ['payments', 'payouts', 'shops', 'refunds'] as const

interface RestorePageProps {
  navigation: Navigation
  pauseTime: number
  hasRecordedRefund: boolean
  form: FormState
}

export function createRestoreHandler(context: Context): RequestHandler {
  return (request, response) => {
    const pauseTime = findPauseTime(context)
    if (pauseTime === null) return response.redirect(303, '/operator/payouts')

    const renderPage = (form: FormState): VNode => (
      <RestorePage
        navigation={loadNavigation(context, 'restore')}
        pauseTime={pauseTime}
        hasRecordedRefund={request.query.outcome === 'refund_recorded'}
        form={form}
      />
    )
    if (request.method !== 'POST')
      return sendPage(context, response, renderPage(EMPTY_FORM))
    return handleForm(context, request, response, {
      submit: () =>
        applyForm(context, getOperatorEmail(response), request.body),
      renderRefusal: renderPage,
    })
  }
}

/** Returns the path to redirect to. */
function applyForm(
  context: Context,
  operatorEmail: string,
  body: unknown,
): string {
  const { action, note } = parseActionForm(body)
  switch (action) {
    case 'refund_recorded':
      recordRefund(context, operatorEmail, note)
      return `${RESTORE_PATH}?outcome=${action}`
    case 'transfers_resumed':
      resumeTransfers(context, operatorEmail, note)
      return `/operator/payouts?outcome=${action}`
    default:
      throw new AppError(
        'action_unavailable',
        `Action ${action} does not apply to a restore`,
      )
  }
}

function RestorePage({
  navigation,
  pauseTime,
  hasRecordedRefund,
  form,
}: RestorePageProps): VNode {
  const t = useTranslator('operator')
  const { language } = usePage()
  const time = formatDateTime(pauseTime, PLATFORM_TIME_ZONE, language)
  return (
    <SectionLayout navigation={navigation}>
      {hasRecordedRefund && (
        <Notice tone="success">{t('actions.refund_recorded.done')}</Notice>
      )}
      <div class="console-record">
        <section class="card stack">
          <h2>{t('restore.stepsTitle', { time })}</h2>
          <ol class="console-steps">
            {STEPS.map((section) => (
              <li>
                <a class="link" href={`/operator/${section}`}>
                  {t(`sections.${section}.title`)}
                </a>
                <p class="muted small">{t(`restore.steps.${section}`)}</p>
              </li>
            ))}
          </ol>
        </section>
        <div class="stack">
          <ActionCard url={RESTORE_PATH} action="refund_recorded" form={form} />
          <ActionCard
            url={RESTORE_PATH}
            action="transfers_resumed"
            form={form}
          />
        </div>
      </div>
    </SectionLayout>
  )
}
