import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { HazardCaseDetail } from '@/api';
import { closeHazardCaseMutation } from '@/api/@tanstack/react-query.gen';
import { zHazardCaseClosure } from '@/api/zod.gen';
import { FormTextField } from '@/components/forms/FormFields';
import { applyFieldErrors, useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { Notice } from '@/components/ui/Notice';
import { splitAddress } from '@/domain/formatting';
import { hasTarget, STEP_LABELS } from '@/domain/hazardCases';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';

interface CloseCaseDialogProps {
  hazardCase: HazardCaseDetail;
  onClose: () => void;
}

export function CloseCaseDialog({ hazardCase, onClose }: CloseCaseDialogProps): ReactElement {
  const client = useApiClient();
  const { showMessage } = useSnackbar();
  const form = useZodForm(zHazardCaseClosure, { note: '' });
  const { mutate, isPending, error } = useMutation({
    ...closeHazardCaseMutation({ client }),
    onSuccess: () => {
      showMessage('Case closed');
      onClose();
    },
    onError: (failure) => applyFieldErrors(form, failure),
  });
  const pendingSteps = hazardCase.steps.filter((step) => hasTarget(step) && !step.completedAt);

  return (
    <FormDialog
      title="Close this case?"
      subtitle={`${hazardCase.title} at ${splitAddress(hazardCase.property.address).addressLine}`}
      submitLabel="Close case"
      isBusy={isPending}
      isDirty={form.formState.isDirty}
      error={error}
      onSubmit={form.handleSubmit((body) => mutate({ client, path: { id: hazardCase.id }, body }))}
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
