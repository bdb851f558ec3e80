import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { splitAddress } from '@/domain/formatting';
import type { LocalSurveySummary } from '@/domain/localSurvey';
import { useDeviceMutation } from '@/hooks/surveyor/useDeviceMutation';
import { useSnackbar } from '@/hooks/useSnackbar';
import { discardSurvey } from '@/services/sync/discard';

interface DiscardSurveyButtonProps {
  /** A survey whose `isVisible` is false. */
  survey: LocalSurveySummary;
  onDiscarded?: () => void;
}

export function DiscardSurveyButton({
  survey,
  onDiscarded,
}: DiscardSurveyButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { showMessage } = useSnackbar();
  const discard = useDeviceMutation(discardSurvey, {
    onSuccess: () => {
      showMessage('Survey discarded');
      onDiscarded?.();
    },
  });

  return (
    <>
      <Button
        label="Discard survey"
        variant="outlined"
        tone="error"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Discard ${splitAddress(survey.property.address).addressLine}?`}
          message="Your unsent work on this survey will be deleted for good. To keep it, ask your administrator to assign the survey back to you."
          confirmLabel="Discard my work"
          tone="error"
          isBusy={discard.isPending}
          error={discard.error}
          onConfirm={() => discard.mutate(survey.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
