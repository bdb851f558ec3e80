import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { type SurveyUpdate, updateSurveys } from '@/api';
import { zSurveyUpdate } from '@/api/zod.gen';
import { FormDateField } from '@/components/forms/FormFields';
import { applyFieldErrors, useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { useApiClient } from '@/hooks/useActiveSession';

import { type SurveyChangeProps, useSurveyChange } from './hooks/useSurveyChange';

const formSchema = zSurveyUpdate.pick({ dueDate: true });

export function RescheduleSurveysDialog(
  props: SurveyChangeProps & { initialDueDate?: string | null },
): ReactElement {
  const { selection, subject, initialDueDate = null, onClose } = props;
  const client = useApiClient();
  const form = useZodForm(formSchema, { dueDate: initialDueDate });
  const dueDate = useWatch({ control: form.control, name: 'dueDate' });
  const change = useSurveyChange(props, 'rescheduled', (values: SurveyUpdate) =>
    updateSurveys({ client, body: { ...values, selection }, throwOnError: true }),
  );

  return (
    <FormDialog
      title={`Reschedule ${subject}`}
      submitLabel={dueDate ? 'Reschedule' : 'Remove due date'}
      isBusy={change.isPending}
      error={change.error}
      onSubmit={form.handleSubmit((values) =>
        change.mutate(values, { onError: (error) => applyFieldErrors(form, error) }),
      )}
      onClose={onClose}
    >
      <FormDateField control={form.control} name="dueDate" label="Due date" />
    </FormDialog>
  );
}
