import type { VNode } from 'preact'
import { formatPhone } from '../../lib/phone.js'
import { Button, ButtonLink } from '../shared/components/button.js'
import { TextField } from '../shared/components/fields.js'
import { Form } from '../shared/components/form.js'
import { RichText } from '../shared/components/rich-text.js'
import { StatusHero } from '../shared/components/status.js'
import type { FormState } from '../shared/form-state.js'
import { RafuLayout } from '../shared/layouts/rafu-layout.js'
import { usePage } from '../shared/page-context.js'
import { useTranslator } from '../shared/use-translator.js'
import { getAreaPath, type WebArea } from './web-area.js'

interface SignInPageProps {
  area: WebArea
  form: FormState
}

export function SignInPage({ area, form }: SignInPageProps): VNode {
  const t = useTranslator('sign-in')
  const { title, message } = area.getSignInText(usePage().language)
  return (
    <RafuLayout title={title}>
      <StatusHero tone="brand" icon="lock" title={title}>
        {message}
      </StatusHero>
      <div class="card">
        <Form action={getAreaPath(area, '/sign-in')} state={form}>
          <TextField
            name="identifier"
            label={t(area.acceptsPhone ? 'identifier' : 'email')}
            hint={t('identifierHint')}
            inputMode="email"
            autocomplete="username"
            autocapitalize="none"
            spellcheck={false}
            maxLength={254}
            autofocus
          />
          <Button>{t('sendCode')}</Button>
        </Form>
      </div>
    </RafuLayout>
  )
}

export function CodePage({
  area,
  form,
  identifier,
}: SignInPageProps & { identifier: string }): VNode {
  const t = useTranslator('sign-in')
  const signInPath = getAreaPath(area, '/sign-in')
  const recipient = identifier.includes('@')
    ? identifier
    : formatPhone(identifier)
  return (
    <RafuLayout title={t('codeTitle')}>
      <StatusHero tone="brand" icon="mail" title={t('codeTitle')}>
        <RichText text={t('codeSent', { recipient })} />
      </StatusHero>
      <div class="card stack">
        <Form
          action={`${signInPath}/code`}
          state={form}
          errorMessage={
            form.error?.code === 'forbidden' ? t('noAccess') : undefined
          }
        >
          <TextField
            name="code"
            label={t('code')}
            inputMode="numeric"
            autocomplete="one-time-code"
            maxLength={20}
            autofocus
          />
          <Button>{t('submit')}</Button>
        </Form>
        <Form action={signInPath}>
          <input type="hidden" name="identifier" value={identifier} />
          <Button variant="secondary">{t('resend')}</Button>
        </Form>
      </div>
      <ButtonLink variant="text" href={signInPath}>
        {t('startAgain')}
      </ButtonLink>
    </RafuLayout>
  )
}

export function SignOutButton({ area }: { area: WebArea }): VNode {
  const t = useTranslator('sign-in')
  return (
    <Form action={getAreaPath(area, '/sign-out')}>
      <Button variant="secondary" icon="log-out" isSmall>
        {t('signOut')}
      </Button>
    </Form>
  )
}
