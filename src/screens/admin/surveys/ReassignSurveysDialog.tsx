import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { type SurveyUpdate, updateSurveys } from '@/api';
import { zNewSurvey } from '@/api/zod.gen';
import { useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { Notice } from '@/components/ui/Notice';
import { useApiClient } from '@/hooks/useActiveSession';

import { SurveyorField } from './components/assignment/SurveyorField';
import { type SurveyChangeProps, useSurveyChange } from './hooks/useSurveyChange';

const formSchema = zNewSurvey.pick({ surveyorId: true });

export function ReassignSurveysDialog(
  props: SurveyChangeProps & { excludedSurveyorId?: string },
): ReactElement {
  const { selection, subject, excludedSurveyorId, onClose } = props;
  const client = useApiClient();
  const form = useZodForm(formSchema, { surveyorId: '' });
  const change = useSurveyChange(props, 'reassigned', (values: SurveyUpdate) =>
    updateSurveys({ client, body: { ...values, selection }, throwOnError: true }),
  );

  return (
    <FormDialog
      title={`Reassign ${subject}`}
      submitLabel="Reassign"
      isBusy={change.isPending}
      error={change.error}
      onSubmit={form.handleSubmit((values) => change.mutate(values))}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <SurveyorField excludedId={excludedSurveyorId} />
      </FormProvider>
      <Notice>
        Synced work moves with the survey. Anything not yet synced stays on the current surveyor’s
        phone until you assign the survey back.
      </Notice>
    </FormDialog>
  );
}
