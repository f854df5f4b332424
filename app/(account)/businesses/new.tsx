import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { listCountriesOptions } from '@/api/generated/@tanstack/react-query.gen'
import { NewBusinessForm } from '@/components/businesses/new-business-form'
import { LoadingScreen } from '@/components/layout'

export default function NewBusinessScreen(): ReactElement {
  const { t } = useTranslation('businesses')
  const query = useQuery(listCountriesOptions())

  if (query.data) return <NewBusinessForm countries={query.data.items} />
  return <LoadingScreen title={t('create.title')} query={query} />
}
