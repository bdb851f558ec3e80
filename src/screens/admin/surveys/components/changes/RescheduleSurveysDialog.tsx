import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { updateSurveys } from '@/api';
import { zSurveyUpdate } from '@/api/zod.gen';
import { Checkbox } from '@/components/forms/Checkbox';
import { FormDateField } from '@/components/forms/FormFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { useApiClient } from '@/hooks/useActiveSession';

import { type SurveyChangeProps, useSurveyChange } from '../../hooks/useSurveyChange';

const formSchema = zSurveyUpdate
  .pick({ dueDate: true })
  .extend({ hasNoDueDate: z.boolean() })
  .refine(({ dueDate, hasNoDueDate }) => hasNoDueDate || dueDate !== null, {
    path: ['dueDate'],
    error: 'Enter a date, or tick No due date.',
  });

export function RescheduleSurveysDialog(
  props: SurveyChangeProps & { initialDueDate?: string | null },
): ReactElement {
  const { selection, subject, initialDueDate = null, onClose } = props;
  const client = useApiClient();
  const form = useZodForm(formSchema, { dueDate: initialDueDate, hasNoDueDate: false });
  const hasNoDueDate = useWatch({ control: form.control, name: 'hasNoDueDate' });
  const submission = useSurveyChange(form, {
    ...props,
    pastTense: 'rescheduled',
    sendValues: ({ dueDate }) => updateSurveys({ client, body: { dueDate, selection } }),
  });

  return (
    <FormDialog
      {...submission}
      title={`Reschedule ${subject}`}
      submitLabel={hasNoDueDate ? 'Remove due date' : 'Set due date'}
      tone={hasNoDueDate ? 'error' : 'primary'}
      onClose={onClose}
    >
      <FormDateField
        control={form.control}
        name="dueDate"
        label="Due date"
        disabled={hasNoDueDate}
      />
      <Checkbox
        label="No due date"
        value={hasNoDueDate}
        onChange={(isChecked) =>
          form.reset({ dueDate: isChecked ? null : initialDueDate, hasNoDueDate: isChecked })
        }
      />
    </FormDialog>
  );
}
