import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { formatCount } from '@/domain/formatting';
import type { LocalSurvey } from '@/domain/localSurvey';
import { filterByParent } from '@/domain/recordParents';
import { canDeleteRecord, type RecordEntity, type SurveyRecord } from '@/domain/surveyRecords';
import { useSurveyorServices } from '@/hooks/surveyor/useSurveyorServices';
import { deleteRecord } from '@/services/survey-records/recordWrites';

import { useLoadedSurvey } from '../hooks/useLoadedSurvey';
import { useRecordMutation } from '../hooks/useRecordMutation';

export interface DeleteRecordDialogProps {
  entity: RecordEntity;
  record: SurveyRecord;
  /** Names the record in the title. */
  subject: string;
  verb?: 'Delete' | 'Clear';
  onDeleted: () => void;
  onClose: () => void;
}

function describeConsequences(survey: LocalSurvey, recordId: string, userId: string): string {
  const photoCount = filterByParent(survey.photos, recordId).filter((photo) =>
    canDeleteRecord(photo, userId),
  ).length;
  const linkedRecords = filterByParent([...survey.hazards, ...survey.repairLines], recordId);
  return [
    photoCount > 0 && `This also deletes ${formatCount(photoCount, 'photo')}.`,
    linkedRecords.length > 0 && 'Its repairs and hazards stay on the survey.',
    'You cannot undo this.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function DeleteRecordDialog({
  entity,
  record,
  subject,
  verb = 'Delete',
  onDeleted,
  onClose,
}: DeleteRecordDialogProps): ReactElement {
  const { survey } = useLoadedSurvey();
  const { userId } = useSurveyorServices().storage;
  const deletion = useRecordMutation(
    (storage) => deleteRecord(storage, { entity, surveyId: survey.id, id: record.id }),
    {
      onSuccess() {
        onClose();
        onDeleted();
      },
    },
  );

  return (
    <ConfirmDialog
      title={`${verb} ${subject}?`}
      message={describeConsequences(survey, record.id, userId)}
      confirmLabel={verb}
      tone="error"
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}
