import type { ReactElement } from 'react';

import { cancelSurveys } from '@/api';
import { zSurveyCancellation } from '@/api/zod.gen';
import { FormTextField } from '@/components/forms/FormFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { useApiClient } from '@/hooks/useActiveSession';

import { type SurveyChangeProps, useSurveyChange } from '../../hooks/useSurveyChange';

export function CancelSurveysDialog(props: SurveyChangeProps): ReactElement {
  const { selection, subject, onClose } = props;
  const client = useApiClient();
  const form = useZodForm(zSurveyCancellation, { reason: '' });
  const submission = useSurveyChange(form, {
    ...props,
    pastTense: 'cancelled',
    sendValues: (values) => cancelSurveys({ client, body: { ...values, selection } }),
  });
  const noun = selection.ids?.length === 1 ? 'survey' : 'surveys';

  return (
    <FormDialog
      {...submission}
      title={`Cancel ${subject}?`}
      message="A cancelled survey leaves the surveyor’s phone, your lists and your figures. Its findings are kept, and you can reinstate it."
      tone="error"
      submitLabel={`Cancel ${noun}`}
      cancelLabel={`Keep ${noun}`}
      onClose={onClose}
    >
      <FormTextField autoFocus multiline control={form.control} name="reason" label="Reason" />
    </FormDialog>
  );
}
