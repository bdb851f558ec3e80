import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormSelectField } from '@/components/forms/FormFields';
import { Notice } from '@/components/ui/Notice';
import { classifyError } from '@/core/transport/requestFailure';

import { useSurveyors } from '../../hooks/useSurveyors';

/** Binds to `surveyorId` in the enclosing FormProvider. */
export function SurveyorField({ excludedId }: { excludedId?: string }): ReactElement {
  const { control } = useFormContext<{ surveyorId: string }>();
  const { data: surveyors, error, refetch } = useSurveyors();
  const options = surveyors
    ?.filter(({ id, active }) => active && id !== excludedId)
    .map(({ id, displayName }) => ({ value: id, label: displayName }));

  if (error && !options) {
    return (
      <Notice
        tone="error"
        title="The surveyors could not be loaded."
        action={{ label: 'Retry', onPress: refetch }}
      >
        {classifyError(error).message}
      </Notice>
    );
  }
  return (
    <>
      <FormSelectField
        control={control}
        name="surveyorId"
        label="Surveyor"
        placeholder={options ? undefined : 'Loading…'}
        options={options ?? []}
      />
      {options?.length === 0 && (
        <Notice tone="warning">There is no surveyor to choose. Invite one under Users.</Notice>
      )}
    </>
  );
}
