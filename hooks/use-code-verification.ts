import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getApiFailure } from '@/api/api-failure'
import { verifySignInCode } from '@/api/generated'
import { sendSignInCodeMutation } from '@/api/generated/@tanstack/react-query.gen'
import { getErrorMessage } from '@/lib/error-message'
import { signIn } from '@/lib/session'
import { showToast } from '@/lib/toast'

import { useCountdown } from './use-countdown'
import { useLanguage } from './use-language'

interface CodeVerification {
  code: string
  errorMessage: string | undefined
  isVerifying: boolean
  isResending: boolean
  resendSeconds: number
  lockoutSeconds: number
  changeCode: (code: string) => void
  verifyCode: (code: string) => void
  resendCode: () => void
}

export function useCodeVerification(
  identifier: string,
  resendAfterSeconds: number,
): CodeVerification {
  const { t } = useTranslation('auth')
  const language = useLanguage()
  const [code, setCode] = useState('')
  const [errorMessage, setErrorMessage] = useState<string>()
  const resendCountdown = useCountdown(resendAfterSeconds)
  const lockoutCountdown = useCountdown()

  function changeCode(nextCode: string): void {
    setCode(nextCode)
    setErrorMessage(undefined)
  }

  function handleError(error: unknown): void {
    const failure = getApiFailure(error)
    const retryAfterSeconds = Number(failure.details.retryAfterSeconds ?? 0)
    if (failure.code === 'code_locked') {
      changeCode('')
      lockoutCountdown.start(retryAfterSeconds)
    } else if (failure.code === 'code_incorrect') {
      setCode('')
      setErrorMessage(
        t('code.incorrect', {
          count: Number(failure.details.remainingAttempts),
        }),
      )
    } else {
      if (failure.code === 'rate_limited')
        resendCountdown.start(retryAfterSeconds)
      setErrorMessage(getErrorMessage(error))
    }
  }

  const verification = useMutation({
    mutationFn: async (typedCode: string) => {
      const { data } = await verifySignInCode({
        body: { identifier, code: typedCode, language },
        throwOnError: true,
      })
      await signIn(data)
    },
    meta: { handledErrorCodes: 'all', skipInvalidation: true },
    onError: handleError,
  })

  const resend = useMutation({
    ...sendSignInCodeMutation(),
    meta: { handledErrorCodes: 'all', skipInvalidation: true },
    onSuccess: (response) => {
      changeCode('')
      resendCountdown.start(response.resendAfterSeconds)
      showToast(t('code.resent'))
    },
    onError: handleError,
  })

  return {
    code,
    errorMessage,
    isVerifying: verification.isPending,
    isResending: resend.isPending,
    resendSeconds: resendCountdown.remainingSeconds,
    lockoutSeconds: lockoutCountdown.remainingSeconds,
    changeCode,
    verifyCode: (typedCode) => {
      if (!verification.isPending) verification.mutate(typedCode)
    },
    resendCode: () => resend.mutate({ body: { identifier, language } }),
  }
}
