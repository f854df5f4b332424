import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import type { LanguagePreference } from '@/i18n'

import { createPersistOptions } from './persist-options'

type Appearance = 'system' | 'light' | 'dark'

interface PreferencesState {
  appearance: Appearance
  language: LanguagePreference
  /** True until the server has the chosen language. */
  isLanguageUnsynced: boolean
  setAppearance: (appearance: Appearance) => void
  setLanguage: (language: LanguagePreference) => void
}

export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      appearance: 'system',
      language: 'system',
      isLanguageUnsynced: false,
      setAppearance: (appearance) => void set({ appearance }),
      setLanguage: (language) =>
        void set({ language, isLanguageUnsynced: true }),
    }),
    createPersistOptions('preferences'),
  ),
)
