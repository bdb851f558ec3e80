import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import type { NewSurvey } from '@/api';
import { FormDateField, FormSelectField, FormTextField } from '@/components/forms/FormFields';
import { buildOptions } from '@/components/forms/options';
import { SURVEY_TYPE_LABELS } from '@/domain/labels';

import { SurveyorField } from './SurveyorField';

type AssignmentValues = Omit<NewSurvey, 'propertyId'>;

export const DEFAULT_ASSIGNMENT: AssignmentValues = {
  type: 'stock_condition',
  surveyorId: '',
  dueDate: null,
  instructions: '',
};

/** Binds to the enclosing FormProvider. */
export function AssignmentFields(): ReactElement {
  const { control } = useFormContext<AssignmentValues>();
  return (
    <>
      <FormSelectField
        control={control}
        name="type"
        label="Survey type"
        options={buildOptions(SURVEY_TYPE_LABELS)}
      />
      <SurveyorField />
      <FormDateField
        control={control}
        name="dueDate"
        label="Due date"
        hint="Leave blank for no due date."
      />
      <FormTextField
        multiline
        control={control}
        name="instructions"
        label="Instructions"
        placeholder="Optional"
        hint="Shown to the surveyor on site. Never included in reports, exports or emails."
      />
    </>
  );
}
