import type { ReactElement } from 'react';

import { type HazardCaseDetail, closeHazardCase } from '@/api';
import { zHazardCaseClosure } from '@/api/zod.gen';
import { FormTextField } from '@/components/forms/FormFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { Notice } from '@/components/ui/Notice';
import { splitAddress } from '@/domain/formatting';
import { hasTarget, STEP_LABELS } from '@/domain/hazardCases';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useFormSubmission } from '@/screens/admin/hooks/useFormSubmission';

interface CloseCaseDialogProps {
  hazardCase: HazardCaseDetail;
  onClose: () => void;
}

export function CloseCaseDialog({ hazardCase, onClose }: CloseCaseDialogProps): ReactElement {
  const client = useApiClient();
  const { showMessage } = useSnackbar();
  const form = useZodForm(zHazardCaseClosure, { note: '' });
  const submission = useFormSubmission(form, {
    sendValues: (body) => closeHazardCase({ client, path: { id: hazardCase.id }, body }),
    onSuccess: () => {
      showMessage('Case closed');
      onClose();
    },
  });
  const pendingSteps = hazardCase.steps.filter((step) => hasTarget(step) && !step.completedAt);

  return (
    <FormDialog
      {...submission}
      title="Close this case?"
      subtitle={`${hazardCase.title} at ${splitAddress(hazardCase.property.address).addressLine}`}
      submitLabel="Close case"
      onClose={onClose}
    >
      {pendingSteps.length > 0 && (
        <Notice tone="warning" title="Not yet recorded:">
          {pendingSteps.map(({ name }) => STEP_LABELS[name].toLowerCase()).join(', ')}.
        </Notice>
      )}
      <FormTextField
        control={form.control}
        name="note"
        label="Closing note"
        hint="Say what was done. A closed case cannot be changed."
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
