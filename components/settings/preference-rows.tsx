import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ListGroup, ListRow, SelectSheet } from '@/components/ui'
import { LANGUAGE_NAMES } from '@/constants/language.constant'
import { useDisclosure } from '@/hooks/use-disclosure'
import type { LanguagePreference } from '@/i18n'
import { usePreferencesStore } from '@/stores/preferences.store'

const APPEARANCES = ['system', 'light', 'dark'] as const
const LANGUAGE_PREFERENCES = ['system', 'en', 'sw'] as const

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation('settings')
  const { appearance, language, setAppearance, setLanguage } =
    usePreferencesStore()
  const appearanceSheet = useDisclosure()
  const languageSheet = useDisclosure()

  function getLanguageLabel(preference: LanguagePreference): string {
    return preference === 'system'
      ? t('language.system')
      : LANGUAGE_NAMES[preference]
  }

  return (
    <>
      <ListGroup title={t('preferences')}>
        <ListRow
          icon="moon"
          tone="info"
          title={t('appearance.title')}
          value={t(`appearance.${appearance}`)}
          onPress={appearanceSheet.open}
        />
        <ListRow
          icon="globe"
          tone="info"
          title={t('language.title')}
          value={getLanguageLabel(language)}
          onPress={languageSheet.open}
        />
      </ListGroup>
      <SelectSheet
        isOpen={appearanceSheet.isOpen}
        onClose={appearanceSheet.close}
        title={t('appearance.title')}
        options={APPEARANCES.map((value) => ({
          value,
          label: t(`appearance.${value}`),
        }))}
        value={appearance}
        onChange={setAppearance}
      />
      <SelectSheet
        isOpen={languageSheet.isOpen}
        onClose={languageSheet.close}
        title={t('language.title')}
        options={LANGUAGE_PREFERENCES.map((value) => ({
          value,
          label: getLanguageLabel(value),
        }))}
        value={language}
        onChange={setLanguage}
      />
    </>
  )
}
