import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { updateSurveys } from '@/api';
import { zNewSurvey } from '@/api/zod.gen';
import { useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { Notice } from '@/components/ui/Notice';
import { useApiClient } from '@/hooks/useActiveSession';

import { type SurveyChangeProps, useSurveyChange } from '../../hooks/useSurveyChange';
import { SurveyorField } from '../assignment/SurveyorField';

const formSchema = zNewSurvey.pick({ surveyorId: true });

export function ReassignSurveysDialog(
  props: SurveyChangeProps & { excludedSurveyorId?: string },
): ReactElement {
  const { selection, subject, excludedSurveyorId, onClose } = props;
  const client = useApiClient();
  const form = useZodForm(formSchema, { surveyorId: '' });
  const submission = useSurveyChange(form, {
    ...props,
    pastTense: 'reassigned',
    sendValues: (values) => updateSurveys({ client, body: { ...values, selection } }),
  });

  return (
    <FormDialog
      {...submission}
      title={`Reassign ${subject}`}
      submitLabel="Reassign"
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
