import type { ReactElement } from 'react';

import { FormTextField, FormTileSelector } from '@/components/forms/FormFields';
import { SuggestionChips } from '@/components/forms/SuggestionChips';
import { useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { newRoomSchema, type RoomValues } from '@/domain/captureForms';
import { suggestRoomNames } from '@/domain/locationSuggestions';
import { saveRecord } from '@/services/survey-records/recordWrites';

import { useEditedRecord } from '../../records/hooks/useEditedRecord';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import { useRecordMutation } from '../../records/hooks/useRecordMutation';
import { SEVERITY_OPTIONS } from '../severityOptions';

const BLANK_DETAILS = { areaM2: null, cause: 'unknown', humidityPct: null, notes: '' } as const;

interface AddRoomDialogProps {
  onAdded: (roomId: string) => void;
  onClose: () => void;
}

/** Asks for the severity as well as the name, so that no room is stored with an assumed one. */
export function AddRoomDialog({ onAdded, onClose }: AddRoomDialogProps): ReactElement {
  const { survey } = useLoadedSurvey();
  const { reference } = useEditedRecord('damp_finding', undefined);
  const { control, formState, handleSubmit, setValue } = useZodForm(newRoomSchema, {
    room: '',
    severity: undefined,
  });
  const save = useRecordMutation(
    (storage, values: Pick<RoomValues, 'room' | 'severity'>) =>
      saveRecord(storage, reference, { ...values, ...BLANK_DETAILS }),
    {
      onSuccess() {
        onClose();
        onAdded(reference.id);
      },
    },
  );

  return (
    <FormDialog
      title="Add room"
      submitLabel="Save room"
      isDirty={formState.isDirty}
      isBusy={formState.isSubmitting || save.isPending}
      error={save.error}
      onSubmit={handleSubmit((values) => save.mutate(values))}
      onClose={onClose}
    >
      <FormTextField control={control} name="room" label="Room name" />
      <SuggestionChips
        suggestions={suggestRoomNames(survey.dampFindings.map(({ room }) => room))}
        onSelect={(name) => setValue('room', name, { shouldDirty: true, shouldValidate: true })}
      />
      <FormTileSelector
        control={control}
        name="severity"
        label="Severity"
        options={SEVERITY_OPTIONS}
      />
    </FormDialog>
  );
}
