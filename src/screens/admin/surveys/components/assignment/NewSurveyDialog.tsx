import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';

import { type PropertySummary, createSurvey } from '@/api';
import { zNewSurvey } from '@/api/zod.gen';
import { useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAdminNavigation } from '@/screens/admin/hooks/useAdminNavigation';
import { useFormSubmission } from '@/screens/admin/hooks/useFormSubmission';

import { AssignmentFields, DEFAULT_ASSIGNMENT } from './AssignmentFields';
import { OpenSurveyWarning } from './OpenSurveyWarning';
import { PropertySearch } from './PropertySearch';

interface NewSurveyDialogProps {
  /** Replaces the property search. */
  property?: Pick<PropertySummary, 'id' | 'address'>;
  onClose: () => void;
}

export function NewSurveyDialog({ property, onClose }: NewSurveyDialogProps): ReactElement {
  const client = useApiClient();
  const navigation = useAdminNavigation();
  const { showMessage } = useSnackbar();
  const form = useZodForm(zNewSurvey, { ...DEFAULT_ASSIGNMENT, propertyId: property?.id ?? '' });
  const { field, fieldState } = useController({ control: form.control, name: 'propertyId' });
  const submission = useFormSubmission(form, {
    sendValues: (body) => createSurvey({ client, body }),
    onSuccess: ({ data: { id } }) => {
      onClose();
      showMessage('Survey assigned', {
        label: 'Open',
        onPress: () => navigation.navigate('SurveyReview', { surveyId: id }),
      });
    },
  });

  return (
    <FormDialog
      {...submission}
      title="New survey"
      subtitle={property?.address}
      submitLabel="Create survey"
      onClose={onClose}
    >
      <FormProvider {...form}>
        {!property && (
          <PropertySearch
            error={fieldState.error && 'Search for a property, then choose it from the list.'}
            onChange={field.onChange}
          />
        )}
        {!submission.isBusy && <OpenSurveyWarning />}
        <AssignmentFields />
      </FormProvider>
    </FormDialog>
  );
}
