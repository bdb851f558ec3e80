import { type ReactElement, useState } from 'react';

import type { PhotoRecord } from '@/api';
import { IconButton } from '@/components/ui/IconButton';
import { getRecordLabel } from '@/domain/recordLabels';
import { canDeleteRecord } from '@/domain/surveyRecords';
import { useSurveyorServices } from '@/hooks/surveyor/useSurveyorServices';
import { useSnackbar } from '@/hooks/useSnackbar';
import { palette } from '@/theme/tokens';

import { CaptionDialog } from './CaptionDialog';
import { DeleteRecordDialog } from '../../records/components/DeleteRecordDialog';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';

export function PhotoActions({ photo }: { photo: PhotoRecord }): ReactElement {
  const { survey, referenceData, isReadOnly } = useLoadedSurvey();
  const { storage } = useSurveyorServices();
  const { showMessage } = useSnackbar();
  const [openDialog, setOpenDialog] = useState<'caption' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit caption"
        color={palette.inverseText}
        disabled={isReadOnly}
        onPress={() => setOpenDialog('caption')}
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete photo"
        color={palette.inverseText}
        disabled={isReadOnly || !canDeleteRecord(photo, storage.userId)}
        onPress={() => setOpenDialog('delete')}
      />
      {openDialog === 'caption' && <CaptionDialog photo={photo} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <DeleteRecordDialog
          entity="photo"
          record={photo}
          subject={`“${getRecordLabel(survey, photo, referenceData)}”`}
          onDeleted={() => showMessage('Photo deleted')}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
