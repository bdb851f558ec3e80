import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { canDeleteRecord } from '@/domain/surveyRecords';
import { useSurveyorServices } from '@/hooks/surveyor/useSurveyorServices';

import { DeleteRecordDialog, type DeleteRecordDialogProps } from './DeleteRecordDialog';
import { useLoadedSurvey } from '../hooks/useLoadedSurvey';

const DELETE_APPEARANCE = { tone: 'error', icon: 'trash-can-outline' } as const;
const CLEAR_APPEARANCE = { tone: 'neutral', icon: 'eraser' } as const;

interface DeleteRecordButtonProps extends Omit<DeleteRecordDialogProps, 'onClose'> {
  label: string;
}

export function DeleteRecordButton({
  label,
  ...dialogProps
}: DeleteRecordButtonProps): ReactElement {
  const { isReadOnly } = useLoadedSurvey();
  const { storage } = useSurveyorServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const isDeletable = canDeleteRecord(dialogProps.record, storage.userId);

  return (
    <Stack gap="none" align="center">
      <Button
        label={label}
        variant="text"
        {...(dialogProps.verb === 'Clear' ? CLEAR_APPEARANCE : DELETE_APPEARANCE)}
        disabled={isReadOnly || !isDeletable}
        onPress={() => setIsConfirming(true)}
      />
      {!isDeletable && !isReadOnly && (
        <Text variant="caption" tone="neutral" align="center">
          Another surveyor recorded this. You can edit it, but not delete it.
        </Text>
      )}
      {isConfirming && (
        <DeleteRecordDialog {...dialogProps} onClose={() => setIsConfirming(false)} />
      )}
    </Stack>
  );
}
