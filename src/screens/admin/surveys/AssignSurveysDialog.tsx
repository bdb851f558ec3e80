import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import type { PropertySelection } from '@/api';
import { assignSurveysMutation } from '@/api/@tanstack/react-query.gen';
import { zBulkAssignment } from '@/api/zod.gen';
import { applyFieldErrors, useZodForm } from '@/components/forms/useZodForm';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormDialog } from '@/components/ui/FormDialog';
import { formatCount } from '@/domain/formatting';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';

import { AssignmentFields, DEFAULT_ASSIGNMENT } from './components/assignment/AssignmentFields';
import { SkippedPropertiesList } from './components/assignment/SkippedPropertiesList';

const formSchema = zBulkAssignment.omit({ selection: true });

function describeCreatedCount(createdCount: number): string {
  return `${createdCount === 0 ? 'No surveys' : formatCount(createdCount, 'survey')} assigned`;
}

interface AssignSurveysDialogProps {
  selection: PropertySelection;
  propertyCount: number;
  /** Called once the surveys exist. Keep the dialog mounted: it may list skipped properties. */
  onAssigned?: () => void;
  onClose: () => void;
}

export function AssignSurveysDialog({
  selection,
  propertyCount,
  onAssigned,
  onClose,
}: AssignSurveysDialogProps): ReactElement {
  const client = useApiClient();
  const { showMessage } = useSnackbar();
  const form = useZodForm(formSchema, DEFAULT_ASSIGNMENT);
  const assignment = useMutation({
    ...assignSurveysMutation(),
    onSuccess: ({ createdCount, skippedCount }) => {
      onAssigned?.();
      if (skippedCount === 0) {
        onClose();
        showMessage(describeCreatedCount(createdCount));
      }
    },
  });

  if (assignment.isSuccess) {
    return (
      <Dialog
        title={describeCreatedCount(assignment.data.createdCount)}
        maxWidth={560}
        actions={<Button label="Done" onPress={onClose} />}
        onClose={onClose}
      >
        <SkippedPropertiesList result={assignment.data} />
      </Dialog>
    );
  }
  return (
    <FormDialog
      title={`Assign surveys to ${formatCount(propertyCount, 'home')}`}
      subtitle="A home that already has an open survey of this type is skipped."
      submitLabel="Assign surveys"
      isDirty={form.formState.isDirty}
      isBusy={assignment.isPending}
      error={assignment.error}
      onSubmit={form.handleSubmit((values) =>
        assignment.mutate(
          { client, body: { ...values, selection } },
          { onError: (error) => applyFieldErrors(form, error) },
        ),
      )}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <AssignmentFields />
      </FormProvider>
    </FormDialog>
  );
}
