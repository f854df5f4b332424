import { replaceEqualDeep } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useWatch, type Control } from 'react-hook-form'

import { siteSchema, type SiteValues } from '@/schemas/site.schema'

const DEBOUNCE_MS = 250

/** The form's last valid values, once typing pauses. A half-typed colour leaves them unchanged. */
export function usePreviewValues(
  control: Control<SiteValues>,
  initialValues: SiteValues,
): SiteValues {
  const values = useWatch({ control })
  const [previewValues, setPreviewValues] = useState(() =>
    siteSchema.parse(initialValues),
  )

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      const { data } = siteSchema.safeParse(values)
      if (data) setPreviewValues((previous) => replaceEqualDeep(previous, data))
    }, DEBOUNCE_MS)
    return () => clearTimeout(timeoutId)
  }, [values])

  return previewValues
}
