import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { type PropertySelection, assignSurveys, type BulkAssignmentResult } from '@/api';
import { zBulkAssignment } from '@/api/zod.gen';
import { useZodForm } from '@/components/forms/useZodForm';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormDialog } from '@/components/ui/FormDialog';
import { formatCount } from '@/domain/formatting';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { formatPropertyCount } from '@/screens/admin/countText';
import { useFormSubmission } from '@/screens/admin/hooks/useFormSubmission';

import { AssignmentFields, DEFAULT_ASSIGNMENT } from './AssignmentFields';
import { SkippedPropertiesList } from './SkippedPropertiesList';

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
  const [partialResult, setPartialResult] = useState<BulkAssignmentResult>();
  const submission = useFormSubmission(form, {
    sendValues: (values) => assignSurveys({ client, body: { ...values, selection } }),
    onSuccess: ({ data: result }) => {
      onAssigned?.();
      if (result.skippedCount > 0) {
        setPartialResult(result);
      } else {
        onClose();
        showMessage(describeCreatedCount(result.createdCount));
      }
    },
  });

  if (partialResult) {
    return (
      <Dialog
        title={describeCreatedCount(partialResult.createdCount)}
        maxWidth={560}
        actions={<Button label="Done" onPress={onClose} />}
        onClose={onClose}
      >
        <SkippedPropertiesList result={partialResult} />
      </Dialog>
    );
  }
  return (
    <FormDialog
      {...submission}
      title={`Assign surveys to ${formatPropertyCount(propertyCount)}`}
      subtitle="A property that already has an open survey of this type is skipped."
      submitLabel="Assign surveys"
      onClose={onClose}
    >
      <FormProvider {...form}>
        <AssignmentFields />
      </FormProvider>
    </FormDialog>
  );
}
