import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { reinstateSurveyMutation } from '@/api/@tanstack/react-query.gen';
import { Button } from '@/components/ui/Button';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';

export function ReinstateButton({ surveyId }: { surveyId: string }): ReactElement {
  const client = useApiClient();
  const { showMessage, showError } = useSnackbar();
  const reinstatement = useMutation({
    ...reinstateSurveyMutation(),
    onSuccess: () => showMessage('Survey reinstated'),
    onError: showError,
  });

  return (
    <Button
      label="Reinstate"
      icon="restore"
      isBusy={reinstatement.isPending}
      onPress={() => reinstatement.mutate({ client, path: { id: surveyId } })}
    />
  );
}
