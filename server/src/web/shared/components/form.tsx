import { createContext, type ComponentChildren, type VNode } from 'preact'
import { useContext } from 'preact/hooks'
import type { TFunction } from 'i18next'
import type { AppError } from '../../../lib/errors.js'
import { EMPTY_FORM, type FormState } from '../form-state.js'
import { useTranslator } from '../use-translator.js'
import { Notice } from './status.js'

interface FormProps {
  action: string
  state?: FormState
  /** Replaces the standard sentence for `state.error`; null shows none. */
  errorMessage?: string | null
  class?: string
  id?: string
  enctype?: 'multipart/form-data'
  children: ComponentChildren
}

interface FieldState {
  value: string | undefined
  errorMessage: string | undefined
}

const FormContext = createContext(EMPTY_FORM)

export function getErrorMessage(t: TFunction<'web'>, error: AppError): string {
  return t(`errors.${error.code}`, { defaultValue: t('errors.other') })
}

/** The value and the translated error of the enclosing form's field `name`. */
export function useField(name: string): FieldState {
  const { values, error } = useContext(FormContext)
  const t = useTranslator('web')
  const errorCode = error?.details.fields?.[name]
  return {
    value: values[name],
    errorMessage:
      errorCode &&
      t(`fieldErrors.${errorCode}`, { defaultValue: t('fieldErrors.invalid') }),
  }
}

/** A POST form whose fields show the values and errors in `state`. */
export function Form({
  state = EMPTY_FORM,
  errorMessage,
  children,
  ...attributes
}: FormProps): VNode {
  const t = useTranslator('web')
  return (
    <form method="post" class="stack" {...attributes}>
      {state.error && errorMessage !== null && (
        <Notice tone="danger">
          {errorMessage ?? getErrorMessage(t, state.error)}
        </Notice>
      )}
      <FormContext.Provider value={state}>{children}</FormContext.Provider>
    </form>
  )
}
