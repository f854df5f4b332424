import { router } from 'expo-router'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type {
  EnrichedTextInputInstance,
  OnChangeSelectionEvent,
  OnChangeStateEvent,
} from 'react-native-enriched-html'

import type { Campaign } from '@/api/generated'
import { DeleteButton, TextField, UnsavedChangesGuard } from '@/components/form'
import { StackScreen } from '@/components/layout'
import { Button, Card, Text } from '@/components/ui'
import { useHasFeature } from '@/hooks/use-active-business'
import { useCopyCampaign } from '@/hooks/use-campaigns'
import type { Draft } from '@/hooks/use-draft'
import {
  useCampaignAutosave,
  type CampaignDraftContent,
} from '@/hooks/use-campaign-autosave'
import { useLeaveScreen } from '@/hooks/use-leave-screen'
import { useZodForm } from '@/hooks/use-zod-form'
import { showToast } from '@/lib/toast'
import {
  campaignSchema,
  MAX_SUBJECT_LENGTH,
  toEditorHtml,
} from '@/schemas/campaign.schema'

import { BodyEditor } from './body-editor'
import { CampaignLock } from './campaign-lock'
import { DraftConflictFooter } from './draft-conflict-footer'
import { FormatToolbar } from './format-toolbar'

interface CampaignComposerProps {
  campaignId: string
  /** Absent for a new campaign. */
  draft?: Campaign
  localDraft: Draft<CampaignDraftContent>
  /** Called with `draft` once the form differs from it. */
  onEdit?: (draft: Campaign) => void
}

export function CampaignComposer({
  campaignId,
  draft,
  localDraft,
  onEdit,
}: CampaignComposerProps): ReactElement {
  const { t } = useTranslation('campaigns')
  const isUnlocked = useHasFeature('campaigns')
  const form = useZodForm(campaignSchema, {
    subject: draft?.subject ?? '',
    bodyHtml: toEditorHtml(draft?.bodyHtml ?? ''),
    ...localDraft.restoredContent?.values,
  })
  const [subject, bodyHtml] = useWatch({
    control: form.control,
    name: ['subject', 'bodyHtml'],
  })
  const editorRef = useRef<EnrichedTextInputInstance>(null)
  const [formatState, setFormatState] = useState<OnChangeStateEvent | null>(
    null,
  )
  const [selection, setSelection] = useState<OnChangeSelectionEvent>({
    start: 0,
    end: 0,
    text: '',
  })
  const leaveScreen = useLeaveScreen()
  const copyCampaign = useCopyCampaign()
  const autosave = useCampaignAutosave({
    campaignId,
    baseline: draft,
    localDraft,
    values: { subject, bodyHtml },
    isEnabled: !copyCampaign.isPending && !copyCampaign.isSuccess,
    onDeleted: () => {
      showToast(t('delete.done'))
      leaveScreen()
    },
  })
  const hasChanges = ['saving', 'unsaved'].includes(autosave.status)
  useEffect(() => {
    if (draft && hasChanges) onEdit?.(draft)
  }, [draft, hasChanges, onEdit])

  const openPreview = form.handleSubmit(async () => {
    editorRef.current?.blur()
    if (await autosave.saveDraft())
      router.push(`/campaigns/${campaignId}/preview`)
  })

  return (
    <StackScreen
      title={draft ? t('composer.editTitle') : t('newCampaign')}
      headerRight={
        draft &&
        !autosave.conflict && (
          <DeleteButton
            label={t('delete.action')}
            title={t('delete.title')}
            message={t('delete.message')}
            isDeleting={autosave.isDeleting}
            requiresConnection
            onConfirm={autosave.deleteDraft}
          />
        )
      }
      footer={
        autosave.conflict ? (
          <DraftConflictFooter
            conflict={autosave.conflict}
            isCopying={copyCampaign.isPending}
            onCopy={() => copyCampaign.mutate({ subject, bodyHtml })}
          />
        ) : (
          isUnlocked && (
            <>
              <FormatToolbar
                editorRef={editorRef}
                formatState={formatState}
                selection={selection}
              />
              <Button
                label={t('composer.continue')}
                requiresConnection
                onPress={openPreview}
              />
            </>
          )
        )
      }
    >
      {isUnlocked ? (
        <Card className="gap-4">
          <TextField
            control={form.control}
            name="subject"
            label={t('composer.subject')}
            placeholder={t('composer.subjectPlaceholder')}
            maxLength={MAX_SUBJECT_LENGTH}
            returnKeyType="next"
            onSubmitEditing={() => editorRef.current?.focus()}
          />
          <BodyEditor
            control={form.control}
            editorRef={editorRef}
            onChangeState={(event) => setFormatState(event.nativeEvent)}
            onChangeSelection={(event) => setSelection(event.nativeEvent)}
          />
          <Text
            variant="caption"
            color={autosave.status === 'unsaved' ? 'danger' : 'muted'}
            className="-mt-2"
          >
            {t(`composer.autosave.${autosave.status}`)}
          </Text>
        </Card>
      ) : (
        <CampaignLock />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={autosave.status === 'unsaved'} />
    </StackScreen>
  )
}
