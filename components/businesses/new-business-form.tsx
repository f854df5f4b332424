import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ListCountriesResponse } from '@/api/generated'
import { createBusinessMutation } from '@/api/generated/@tanstack/react-query.gen'
import {
  ChipField,
  PhoneField,
  SelectField,
  TextField,
  UnsavedChangesGuard,
} from '@/components/form'
import { StackScreen } from '@/components/layout'
import { SettingsButton } from '@/components/settings/settings-button'
import { Button, Card, Text } from '@/components/ui'
import { openBusiness, useBusinesses } from '@/hooks/use-businesses'
import { useZodForm } from '@/hooks/use-zod-form'
import { setFieldErrors } from '@/lib/error-message'
import { createNewBusinessSchema } from '@/schemas/business.schema'
import { useSessionStore } from '@/stores/session.store'
import { formatPhone, getPhoneCountry } from '@/utils/phone'
import { suggestSlug } from '@/utils/slug'

import { SlugField } from './slug-field'
import { StaffAccessNotice } from './staff-access-notice'

type Country = ListCountriesResponse['items'][number]

const KENYA: Country = { code: 'KE', currencies: ['KES'] }

export function NewBusinessForm({
  countries,
}: {
  countries: Country[]
}): ReactElement {
  const { t } = useTranslation('businesses')
  const phone = useSessionStore((state) => state.user?.phone)
  const businessesQuery = useBusinesses()
  const businesses = businessesQuery.data?.items
  const [isFirstBusiness] = useState(businesses?.length === 0)
  const staffBusiness = businesses?.find(({ role }) => role !== 'owner')
  const [isSlugEdited, setIsSlugEdited] = useState(false)
  const [country, setCountry] = useState(() =>
    getCountry(phone && getPhoneCountry(phone)),
  )

  const form = useZodForm(createNewBusinessSchema(country.code), {
    name: '',
    slug: '',
    country: country.code,
    currency: country.currencies[0],
    whatsappNumber: phone ? formatPhone(phone) : '',
  })

  const createBusiness = useMutation({
    ...createBusinessMutation(),
    meta: { handledErrorCodes: ['validation_failed'] },
    onSuccess: openBusiness,
    onError: (error) => setFieldErrors(form, error),
  })

  function getCountry(countryCode: string | null | undefined): Country {
    return countries.find(({ code }) => code === countryCode) ?? KENYA
  }

  function changeCountry(countryCode: string): void {
    const nextCountry = getCountry(countryCode)
    setCountry(nextCountry)
    form.setValue('currency', nextCountry.currencies[0] ?? '')
  }

  function updateSuggestedSlug(name: string): void {
    if (isSlugEdited) return
    form.setValue('slug', suggestSlug(name), {
      shouldValidate: form.formState.isSubmitted,
    })
  }

  return (
    <StackScreen
      title={t('create.title')}
      hasBackButton={!isFirstBusiness}
      headerRight={isFirstBusiness && <SettingsButton />}
      onRefresh={isFirstBusiness ? businessesQuery.refetch : undefined}
      footer={
        <Button
          label={t('create.submit')}
          requiresConnection
          isLoading={createBusiness.isPending}
          onPress={form.handleSubmit((body) => createBusiness.mutate({ body }))}
        />
      }
    >
      {isFirstBusiness && staffBusiness && (
        <StaffAccessNotice business={staffBusiness} />
      )}
      <View className="gap-1 px-1 py-2">
        <Text variant="title">{t('create.heading')}</Text>
        <Text color="muted">{t('create.subheading')}</Text>
      </View>
      <Card className="gap-4">
        <TextField
          control={form.control}
          name="name"
          label={t('create.name')}
          placeholder="Zuri Threads"
          autoCapitalize="words"
          onChangeText={updateSuggestedSlug}
          nextFieldName="slug"
        />
        <SlugField
          control={form.control}
          onChangeText={(text) => setIsSlugEdited(text !== '')}
        />
      </Card>
      <Card className="gap-4">
        <SelectField
          control={form.control}
          name="country"
          label={t('create.country')}
          hint={
            country.code === KENYA.code
              ? t('create.kenyaHint')
              : t('create.outsideKenyaHint')
          }
          options={countries.map(({ code }) => ({
            value: code,
            label: t(`countries.${code}`),
          }))}
          onChange={changeCountry}
        />
        <ChipField
          control={form.control}
          name="currency"
          label={t('create.currency')}
          hint={t('create.currencyHint')}
          options={country.currencies.map((currency) => ({
            value: currency,
            label: currency,
          }))}
        />
        <PhoneField
          control={form.control}
          name="whatsappNumber"
          label={t('create.whatsappNumber')}
          hint={t('create.whatsappHint')}
          autoComplete="tel"
        />
      </Card>
      {isFirstBusiness && !staffBusiness && (
        <Text variant="caption" className="px-1">
          {t('staffAccess.hint')}
        </Text>
      )}
      <UnsavedChangesGuard
        hasUnsavedChanges={form.formState.isDirty}
        isSaving={createBusiness.isPending || createBusiness.isSuccess}
      />
    </StackScreen>
  )
}
