import type { ReactElement } from 'react';

import { returnSurvey } from '@/api';
import { zSurveyReturn } from '@/api/zod.gen';
import { FormTextField } from '@/components/forms/FormFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { Notice } from '@/components/ui/Notice';
import { splitAddress } from '@/domain/formatting';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useFormSubmission } from '@/screens/admin/hooks/useFormSubmission';

import type { DecisionDialogProps } from './decisionDialogProps';
import { isActiveSurveyor } from '../../surveyStates';

export function ReturnSurveyDialog({
  review: { survey, surveyor },
  onDecided,
  onClose,
}: DecisionDialogProps): ReactElement {
  const client = useApiClient();
  const { showMessage } = useSnackbar();
  const form = useZodForm(zSurveyReturn, { version: survey.version, comment: '' });
  const submission = useFormSubmission(form, {
    sendValues: (body) => returnSurvey({ client, path: { id: survey.id }, body }),
    onSuccess: () => {
      onDecided();
      showMessage(`Survey returned to ${surveyor.displayName}`);
    },
  });

  return (
    <FormDialog
      {...submission}
      title={`Return ${splitAddress(survey.property.address).addressLine}`}
      submitLabel="Return survey"
      onClose={onClose}
    >
      {!isActiveSurveyor(surveyor) && (
        <Notice tone="warning">
          {`${surveyor.displayName} is no longer an active surveyor. Reassign the survey once it is returned.`}
        </Notice>
      )}
      <FormTextField
        autoFocus
        multiline
        control={form.control}
        name="comment"
        label="Comment"
        hint={`Tell ${surveyor.displayName} what to check or correct.`}
      />
    </FormDialog>
  );
}
