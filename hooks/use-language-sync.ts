import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'

import { updateCurrentUserMutation } from '@/api/generated/@tanstack/react-query.gen'
import { usePreferencesStore } from '@/stores/preferences.store'
import { useSessionStore } from '@/stores/session.store'
import { getLanguage } from '@/utils/language'

import { useIsOnline } from './use-is-online'
import { useLanguage } from './use-language'

/** The server writes notifications in the user's language, so a change is sent once there is a connection. */
export function useLanguageSync(): void {
  const language = useLanguage()
  const isOnline = useIsOnline()
  const isSignedIn = useSessionStore((state) => state.token !== null)
  const isUnsynced = usePreferencesStore((state) => state.isLanguageUnsynced)
  const { mutate } = useMutation({
    ...updateCurrentUserMutation(),
    scope: { id: 'language' },
    meta: { handledErrorCodes: 'all', skipInvalidation: true },
    onSuccess: (_user, { body }) => {
      if (body.language === getLanguage())
        usePreferencesStore.setState({ isLanguageUnsynced: false })
    },
  })

  useEffect(() => {
    if (isUnsynced && isSignedIn && isOnline) mutate({ body: { language } })
  }, [isUnsynced, isSignedIn, isOnline, language, mutate])
}
