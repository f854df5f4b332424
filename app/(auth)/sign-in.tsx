import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { sendSignInCodeMutation } from '@/api/generated/@tanstack/react-query.gen'
import { BrandTitle } from '@/components/auth/brand-title'
import { WelcomeIllustration } from '@/components/auth/welcome-illustration'
import { TextField } from '@/components/form'
import { StackScreen } from '@/components/layout'
import { Button, Text } from '@/components/ui'
import { LANGUAGE_NAMES } from '@/constants/language.constant'
import { useLanguage } from '@/hooks/use-language'
import { useZodForm } from '@/hooks/use-zod-form'
import { getErrorMessage, setFieldErrors } from '@/lib/error-message'
import { openPrivacyPolicy } from '@/lib/privacy-policy'
import { signInSchema } from '@/schemas/sign-in.schema'
import { usePreferencesStore } from '@/stores/preferences.store'

const INPUT_PROPS = {
  phone: { inputMode: 'tel', autoComplete: 'tel', placeholder: '0712 345 678' },
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    placeholder: 'amina@example.com',
  },
} as const

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'settings'])
  const language = useLanguage()
  const otherLanguage = language === 'en' ? 'sw' : 'en'
  const setLanguage = usePreferencesStore((state) => state.setLanguage)
  const [channel, setChannel] = useState<'phone' | 'email'>('phone')
  const form = useZodForm(signInSchema, { identifier: '' })

  const sendCode = useMutation({
    ...sendSignInCodeMutation(),
    meta: { handledErrorCodes: 'all', skipInvalidation: true },
    onSuccess: ({ identifier, resendAfterSeconds }) =>
      router.push({
        pathname: '/verify-code',
        params: { identifier, resendAfterSeconds },
      }),
    onError: (error) => {
      form.setError('identifier', { message: getErrorMessage(error) })
      setFieldErrors(form, error)
    },
  })

  const submitForm = form.handleSubmit(({ identifier }) => {
    if (!sendCode.isPending) sendCode.mutate({ body: { identifier, language } })
  })

  function switchChannel(): void {
    setChannel(channel === 'phone' ? 'email' : 'phone')
    form.clearErrors()
  }

  return (
    <StackScreen
      headerLeft={<BrandTitle />}
      headerRight={
        <Button
          variant="secondary"
          size="small"
          icon="globe"
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => setLanguage(otherLanguage)}
        />
      }
      footer={
        <Button
          label={t('signIn.sendCode')}
          isLoading={sendCode.isPending}
          onPress={submitForm}
        />
      }
    >
      <WelcomeIllustration />
      <View className="gap-1.5 px-1 py-3">
        <Text role="heading" variant="title">
          {t('signIn.title')}
        </Text>
        <Text variant="bodyLarge" color="muted">
          {t('signIn.subtitle')}
        </Text>
      </View>
      <View className="px-1">
        <TextField
          control={form.control}
          name="identifier"
          label={t(`signIn.${channel}.label`)}
          hint={t(`signIn.${channel}.hint`)}
          {...INPUT_PROPS[channel]}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => void submitForm()}
        />
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <Button
            variant="link"
            label={t(`signIn.${channel}.switch`)}
            onPress={switchChannel}
          />
          <Button
            variant="link"
            label={t('settings:privacyPolicy')}
            onPress={openPrivacyPolicy}
          />
        </View>
      </View>
    </StackScreen>
  )
}
