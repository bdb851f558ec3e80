import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { RejectedWork } from '@/api';
import { dismissRejectedWorkMutation } from '@/api/@tanstack/react-query.gen';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { useApiClient } from '@/hooks/useActiveSession';

import { useReview } from '../../hooks/useReview';
import { describeRecovery, describeRejectedWork, getRejectedWorkTone } from '../../rejectedWork';

export function RejectedWorkAlert({ work }: { work: RejectedWork }): ReactElement {
  const client = useApiClient();
  const { survey } = useReview();
  const [isConfirming, setIsConfirming] = useState(false);
  const dismissal = useMutation({
    ...dismissRejectedWorkMutation(),
    onSuccess: () => setIsConfirming(false),
  });
  const { surveyorId, recordIds } = work;

  return (
    <>
      <Notice
        tone={getRejectedWorkTone(work)}
        icon="cellphone-information"
        title={describeRejectedWork(work)}
        action={{ label: 'Dismiss', onPress: () => setIsConfirming(true) }}
      >
        {describeRecovery(work, survey)}
      </Notice>
      {isConfirming && (
        <ConfirmDialog
          title="Dismiss this warning?"
          message={`${describeRejectedWork(work)} The work stays on the phone, and only the survey’s history will mention it.`}
          confirmLabel="Dismiss warning"
          tone="error"
          isBusy={dismissal.isPending}
          error={dismissal.error}
          onConfirm={() =>
            dismissal.mutate({ client, path: { id: survey.id }, body: { surveyorId, recordIds } })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
