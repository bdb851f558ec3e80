import type { ReactElement } from 'react';

import type { PhotoRecord } from '@/api';
import { FormTextField } from '@/components/forms/FormFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { captionFormSchema } from '@/domain/captureForms';
import { updateRecord } from '@/services/survey-records/recordWrites';

import { useRecordMutation } from '../../records/hooks/useRecordMutation';

interface CaptionDialogProps {
  photo: PhotoRecord;
  onClose: () => void;
}

export function CaptionDialog({ photo, onClose }: CaptionDialogProps): ReactElement {
  const { id, surveyId, caption } = photo;
  const { control, formState, handleSubmit } = useZodForm(captionFormSchema, { caption });
  const save = useRecordMutation(
    (storage, changes: { caption: string }) =>
      updateRecord(storage, { entity: 'photo', surveyId, id }, changes),
    { onSuccess: onClose },
  );
  const submitForm = handleSubmit((values) => save.mutate(values));

  return (
    <FormDialog
      title="Edit caption"
      submitLabel="Save caption"
      isDirty={formState.isDirty}
      isBusy={save.isPending}
      error={save.error}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="caption"
        label="Caption"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormDialog>
  );
}
