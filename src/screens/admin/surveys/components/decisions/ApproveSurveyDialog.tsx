import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { approveSurveyMutation } from '@/api/@tanstack/react-query.gen';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { TotalsTree } from '@/components/ui/TotalsTree';
import { splitAddress } from '@/domain/formatting';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';

import { describeRejectedWork, getRejectedWorkTone } from '../../rejectedWork';
import { countMissingPhotos } from '../../surveyStates';
import { MissingPhotosNotice } from '../MissingPhotosNotice';
import type { DecisionDialogProps } from './decisionDialogProps';

export function ApproveSurveyDialog({
  review: { survey, rejectedWork },
  onDecided,
  onClose,
}: DecisionDialogProps): ReactElement {
  const client = useApiClient();
  const { showMessage } = useSnackbar();
  // A live update must not substitute a version that the administrator has not read.
  const [version] = useState(survey.version);
  const approval = useMutation({
    ...approveSurveyMutation(),
    onSuccess: () => {
      onDecided();
      showMessage('Survey approved');
    },
  });

  return (
    <ConfirmDialog
      title={`Approve ${splitAddress(survey.property.address).addressLine}?`}
      message="Approval is final. Nobody can change or return this survey afterwards."
      confirmLabel="Approve survey"
      tone="success"
      disabled={countMissingPhotos(survey) > 0}
      isBusy={approval.isPending}
      error={approval.error}
      onConfirm={() => approval.mutate({ client, path: { id: survey.id }, body: { version } })}
      onClose={onClose}
    >
      <MissingPhotosNotice survey={survey} />
      {rejectedWork.map((work) => (
        <Notice
          key={work.surveyorId}
          tone={getRejectedWorkTone(work)}
          title="Some work will be left out."
        >
          {describeRejectedWork(work)}
        </Notice>
      ))}
      <TotalsTree repairLines={survey.repairLines} />
    </ConfirmDialog>
  );
}
