import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { ScrollBody } from '@/components/layout/ScreenBody';
import { SurveyFrame } from '@/components/sync/SurveyFrame';
import { Button } from '@/components/ui/Button';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import type { EditorEntity, FormDraft } from '@/domain/formDrafts';
import { filterByParent } from '@/domain/recordParents';
import { useSnackbar } from '@/hooks/useSnackbar';
import { deleteRecord } from '@/services/survey-records/recordWrites';
import type { DeviceStorage } from '@/services/surveyor/deviceStorage';

import { DeleteRecordButton } from './DeleteRecordButton';
import { SaveFailureNotice } from './SaveFailureNotice';
import { CameraDeniedNotice } from '../../photos/components/CameraDeniedNotice';
import { PhotoField } from '../../photos/components/PhotoField';
import { useCameraPermission } from '../../photos/hooks/useCameraPermission';
import type { EditedRecord } from '../hooks/useEditedRecord';
import { useEditorExit } from '../hooks/useEditorExit';
import { useFormDraft } from '../hooks/useFormDraft';
import { useLoadedSurvey } from '../hooks/useLoadedSurvey';
import { useRecordMutation } from '../hooks/useRecordMutation';

const EDITOR_KINDS = {
  repair_line: { label: 'Repair', photoParentType: 'repair' },
  hazard: { label: 'Hazard', photoParentType: 'hazard' },
  no_access_visit: { label: 'Visit', photoParentType: 'no_access' },
} as const;

interface RecordEditorProps<Input extends FieldValues, Output> extends EditedRecord<EditorEntity> {
  title: string;
  /** Names an existing record in its delete dialog. */
  subject: string | undefined;
  form: UseFormReturn<Input, unknown, Output>;
  onSave: (storage: DeviceStorage, values: Output) => Promise<void>;
  /** What a draft needs besides the values of `form`. */
  draftFields?: Pick<FormDraft, 'parentType' | 'parentId' | 'rate'>;
  /** Set when state outside `form` has changed. */
  hasOtherChanges?: boolean;
  /** Shown above the Save button. */
  footerSummary?: ReactNode;
  /** A step that replaces the form and its footer, such as the rate search. */
  step?: ReactNode;
  /** When set, Back calls it and stays on the screen. */
  onStepBack?: () => void;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** The screen around a form that has a Save button: photos, delete, and the confirmation on Back. */
export function RecordEditor<Input extends FieldValues, Output>({
  reference,
  record,
  restoredDraft,
  title,
  subject,
  form,
  onSave,
  draftFields,
  hasOtherChanges = false,
  footerSummary,
  step,
  onStepBack,
  scrollRef,
  children,
}: RecordEditorProps<Input, Output>): ReactElement {
  const { survey, isReadOnly } = useLoadedSurvey();
  const defaultScrollRef = useRef<ScrollView>(null);
  const bodyRef = scrollRef ?? defaultScrollRef;
  const { showMessage, showError } = useSnackbar();
  const isCameraDenied = useCameraPermission().status === 'denied';
  const { isDirty } = useFormState({ control: form.control });
  const { label, photoParentType } = EDITOR_KINDS[reference.entity];
  const noun = label.toLowerCase();
  // Photos are stored as they are taken, so discarding a new record has to delete them.
  const draftPhotos = record ? [] : filterByParent(survey.photos, reference.id);
  const hasChanges =
    isDirty || hasOtherChanges || draftPhotos.length > 0 || restoredDraft !== undefined;

  const save = useRecordMutation(onSave);
  const photoDeletion = useRecordMutation(
    (storage, id: string) => deleteRecord(storage, { entity: 'photo', surveyId: survey.id, id }),
    { onError: showError },
  );

  const { isConfirmingDiscard, isClosing, resumeEditing, closeEditor } = useEditorExit({
    hasChanges,
    isSaving: save.isPending,
    onStepBack,
  });
  useFormDraft(form.control, { ...reference, ...draftFields }, hasChanges && !isClosing);

  function closeWithMessage(message: string): void {
    showMessage(message);
    closeEditor();
  }

  function submitForm(): Promise<void> {
    return form.handleSubmit(
      (values) => save.mutate(values, { onSuccess: () => closeWithMessage(`${label} saved`) }),
      // react-hook-form reveals only a text field with an error. The required choices are at the top.
      () => bodyRef.current?.scrollTo({ y: 0 }),
    )();
  }

  function discardChanges(): void {
    draftPhotos.forEach(({ id }) => photoDeletion.mutate(id));
    closeEditor();
  }

  const footer = (
    <>
      {save.isError && <SaveFailureNotice />}
      {footerSummary}
      <Button
        label={`Save ${noun}`}
        tone="success"
        isBusy={save.isPending || save.isSuccess}
        disabled={isReadOnly}
        onPress={submitForm}
      />
    </>
  );

  return (
    <SurveyFrame survey={survey} title={title} trailing={null} footer={!step && footer}>
      {step || (
        <ScrollBody ref={bodyRef}>
          {isCameraDenied && !isReadOnly && <CameraDeniedNotice />}
          {children}
          <PhotoField
            isDeniedNoticeHidden
            parentType={photoParentType}
            parentId={reference.id}
            subject={label}
          />
          {record && subject && (
            <DeleteRecordButton
              label={`Delete ${noun}`}
              entity={reference.entity}
              record={record}
              subject={subject}
              onDeleted={() => closeWithMessage(`${label} deleted`)}
            />
          )}
        </ScrollBody>
      )}
      {isConfirmingDiscard && (
        <DiscardChangesDialog
          {...(draftPhotos.length > 0 && {
            message: `This ${noun} has not been saved. Its photos will be deleted.`,
          })}
          onConfirm={discardChanges}
          onClose={resumeEditing}
        />
      )}
    </SurveyFrame>
  );
}
