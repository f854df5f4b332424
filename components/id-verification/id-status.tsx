import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { IdVerification } from '@/api/generated'
import { EmptyState, ListGroup, ListRow } from '@/components/ui'
import { formatDate } from '@/utils/dates'

import { IdBenefits } from './id-benefits'

/** An ID that is pending or approved. */
export function IdStatus({
  verification,
}: {
  verification: IdVerification
}): ReactElement {
  const { t } = useTranslation('id-verification')
  const { submission } = verification
  const isApproved = verification.status === 'approved'
  const status = isApproved ? 'approved' : 'pending'
  return (
    <>
      <EmptyState
        icon={isApproved ? 'check' : 'clock'}
        tone={isApproved ? 'success' : 'warning'}
        title={t(`${status}.title`)}
        message={t(`${status}.message`)}
        className="pb-4 pt-6"
      />
      {submission && (
        <ListGroup>
          <ListRow
            icon="user"
            title={submission.fullName}
            subtitle={t('submitted', {
              document: t(`documents.${submission.documentType}`),
              date: formatDate(submission.submittedAt),
            })}
          />
        </ListGroup>
      )}
      <IdBenefits verification={verification} />
    </>
  )
}
