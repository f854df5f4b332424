import type { ComponentChildren, VNode } from 'preact'
import { LANGUAGES, type Language } from '../../../lib/languages.js'
import { Icon } from '../components/icon.js'
import { usePage } from '../page-context.js'
import { setQueryParameters } from '../query-string.js'
import { useTranslator } from '../use-translator.js'

/** `narrow` and `wide` stack their children in a column; `full` leaves the layout to the page. */
export type PageWidth = 'narrow' | 'wide' | 'full'

const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  sw: 'Kiswahili',
}

export function PageMain({
  width = 'narrow',
  children,
}: {
  width?: PageWidth
  children: ComponentChildren
}): VNode {
  return (
    <main
      class={
        width === 'full' ? undefined : `container container-${width} stack`
      }
    >
      {children}
    </main>
  )
}

export function PageFooter({
  children,
}: {
  children: ComponentChildren
}): VNode {
  const { language: currentLanguage, url } = usePage()
  const t = useTranslator('web')
  return (
    <footer class="site-footer">
      <div class="container">
        <div class="footer-links">
          {children}
          <a href="/privacy">{t('privacyPolicy')}</a>
        </div>
        {url && (
          <nav aria-label={t('language')}>
            <Icon name="globe" size={16} />
            {LANGUAGES.map((language) => (
              <a
                href={setQueryParameters(url, { lang: language })}
                lang={language}
                rel="nofollow"
                aria-current={language === currentLanguage ? 'true' : undefined}
              >
                {LANGUAGE_NAMES[language]}
              </a>
            ))}
          </nav>
        )}
      </div>
    </footer>
  )
}
