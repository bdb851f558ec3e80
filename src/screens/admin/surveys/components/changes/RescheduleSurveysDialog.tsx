import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { updateSurveys } from '@/api';
import { zSurveyUpdate } from '@/api/zod.gen';
import { FormDateField } from '@/components/forms/FormFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { useApiClient } from '@/hooks/useActiveSession';

import { type SurveyChangeProps, useSurveyChange } from '../../hooks/useSurveyChange';

const formSchema = zSurveyUpdate.pick({ dueDate: true });

export function RescheduleSurveysDialog(
  props: SurveyChangeProps & { initialDueDate?: string | null },
): ReactElement {
  const { selection, subject, initialDueDate = null, onClose } = props;
  const client = useApiClient();
  const form = useZodForm(formSchema, { dueDate: initialDueDate });
  const dueDate = useWatch({ control: form.control, name: 'dueDate' });
  const submission = useSurveyChange(form, {
    ...props,
    pastTense: 'rescheduled',
    sendValues: (values) => updateSurveys({ client, body: { ...values, selection } }),
  });

  return (
    <FormDialog
      {...submission}
      title={`Reschedule ${subject}`}
      submitLabel={dueDate ? 'Reschedule' : 'Remove due date'}
      tone={dueDate ? 'primary' : 'error'}
      onClose={onClose}
    >
      <FormDateField control={form.control} name="dueDate" label="Due date" />
    </FormDialog>
  );
}
