import type { ReactElement } from 'react'

import { ConfirmSheet, IconButton } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'

interface DeleteButtonProps {
  label: string
  /** The confirmation's title and message. */
  title: string
  message: string
  isDeleting: boolean
  requiresConnection?: boolean
  onConfirm: () => void
}

/** An editor's header button, with its confirmation. */
export function DeleteButton({
  label,
  isDeleting,
  onConfirm,
  ...sheetProps
}: DeleteButtonProps): ReactElement {
  const confirmation = useDisclosure()
  return (
    <>
      <IconButton
        icon="trash-2"
        color="danger"
        label={label}
        isDisabled={isDeleting}
        onPress={confirmation.open}
      />
      <ConfirmSheet
        {...sheetProps}
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        confirmLabel={label}
        isDestructive
        onConfirm={() => {
          confirmation.close()
          onConfirm()
        }}
      />
    </>
  )
}
