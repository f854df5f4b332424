import { useEffect } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'

import { saveDraftContent } from '@/lib/drafts/draft-storage'

import type { Draft } from './use-draft'

export interface FormContent<Values, Baseline = undefined> {
  /** Only the changed fields, so that a restored form takes the others from current data. */
  changes: Partial<Values>
  /** The server data that `changes` are relative to. */
  baseline: Baseline
}

interface FormDraftOptions<Baseline> {
  /** True once the server or the edit queue has the input, which must then not be restored. */
  isSubmitted: boolean
  baseline?: Baseline
}

/** Stores each change of `form` without rendering. Its default values must include the restored `changes`. */
export function useFormDraft<Values extends FieldValues, Output, Baseline>(
  { id: draftId, restoredContent }: Draft<FormContent<Values, Baseline>>,
  form: UseFormReturn<Values, unknown, Output>,
  { isSubmitted, baseline }: FormDraftOptions<Baseline>,
): { hasUnsavedChanges: boolean } {
  useEffect(() => {
    if (isSubmitted) return saveDraftContent(draftId, null)

    function saveChanges(defaultValues: FieldValues = {}): void {
      const entries = Object.entries(form.getValues()).filter(
        ([name, value]) =>
          name in (restoredContent?.changes ?? {}) ||
          JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
      )
      const changes = Object.fromEntries(entries)
      saveDraftContent(
        draftId,
        entries.length > 0 ? { changes, baseline } : null,
      )
    }

    saveChanges(form.formState.defaultValues)
    return form.subscribe({
      formState: { values: true },
      callback: ({ defaultValues }) => saveChanges(defaultValues),
    })
  }, [baseline, draftId, form, isSubmitted, restoredContent])

  const { isDirty } = form.formState
  return { hasUnsavedChanges: isDirty || restoredContent !== undefined }
}
