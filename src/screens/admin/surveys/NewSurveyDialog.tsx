import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';

import type { PropertySummary } from '@/api';
import { createSurveyMutation } from '@/api/@tanstack/react-query.gen';
import { zNewSurvey } from '@/api/zod.gen';
import { applyFieldErrors, useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { AdminStackParams } from '@/screens/routes';

import { AssignmentFields, DEFAULT_ASSIGNMENT } from './components/assignment/AssignmentFields';
import { OpenSurveyWarning } from './components/assignment/OpenSurveyWarning';
import { PropertySearch } from './components/assignment/PropertySearch';

interface NewSurveyDialogProps {
  /** Replaces the property search. */
  property?: Pick<PropertySummary, 'id' | 'address'>;
  onClose: () => void;
}

export function NewSurveyDialog({ property, onClose }: NewSurveyDialogProps): ReactElement {
  const client = useApiClient();
  const navigation = useNavigation<NavigationProp<AdminStackParams>>();
  const { showMessage } = useSnackbar();
  const form = useZodForm(zNewSurvey, { ...DEFAULT_ASSIGNMENT, propertyId: property?.id ?? '' });
  const { field, fieldState } = useController({ control: form.control, name: 'propertyId' });
  const creation = useMutation({
    ...createSurveyMutation(),
    onSuccess: ({ id }) => {
      onClose();
      showMessage('Survey assigned', {
        label: 'Open',
        onPress: () => navigation.navigate('SurveyReview', { surveyId: id }),
      });
    },
  });

  return (
    <FormDialog
      title="New survey"
      subtitle={property?.address}
      submitLabel="Create survey"
      isDirty={form.formState.isDirty}
      isBusy={creation.isPending}
      error={creation.error}
      onSubmit={form.handleSubmit((body) =>
        creation.mutate({ client, body }, { onError: (error) => applyFieldErrors(form, error) }),
      )}
      onClose={onClose}
    >
      <FormProvider {...form}>
        {!property && (
          <PropertySearch
            error={fieldState.error && 'Search for a property, then choose it from the list.'}
            onChange={field.onChange}
          />
        )}
        {!creation.isPending && <OpenSurveyWarning />}
        <AssignmentFields />
      </FormProvider>
    </FormDialog>
  );
}
