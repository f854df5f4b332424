import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import type { LanguagePreference } from '@/i18n'

import { createPersistOptions } from './persist-options'

type Appearance = 'system' | 'light' | 'dark'

interface PreferencesState {
  appearance: Appearance
  language: LanguagePreference
  setAppearance: (appearance: Appearance) => void
  setLanguage: (language: LanguagePreference) => void
}

export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      appearance: 'system',
      language: 'system',
      setAppearance: (appearance) => void set({ appearance }),
      setLanguage: (language) => void set({ language }),
    }),
    createPersistOptions('preferences'),
  ),
)
