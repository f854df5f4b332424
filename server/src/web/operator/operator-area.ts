import { getTranslator } from '../../i18n/index.js'
import type { WebArea } from '../web-session/web-area.js'

export const OPERATOR_AREA: WebArea = {
  audience: 'operator',
  acceptsPhone: false,
  getSignInText: (language) => {
    const t = getTranslator(language, 'operator')
    return { title: t('title'), message: t('signInMessage') }
  },
  isEmailAllowed: ({ operatorEmails }, email) =>
    email !== null && operatorEmails.includes(email),
}
