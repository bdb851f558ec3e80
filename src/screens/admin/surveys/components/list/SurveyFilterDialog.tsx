import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { zStrictSurveyFilter } from '@/api/zod.gen';
import { Checkbox } from '@/components/forms/Checkbox';
import { Field } from '@/components/forms/Field';
import { FormDateField } from '@/components/forms/FormFields';
import { buildOptions } from '@/components/forms/options';
import { FilterSelect } from '@/components/forms/SelectField';
import { useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { Row } from '@/components/ui/Stack';
import { REPAIR_PRIORITY_LABELS } from '@/domain/labels';

import { DATE_FILTER_LABELS, type FilterProps, FLAG_FILTER_LABELS } from './surveyFilters';

const RANGE_ERROR = 'This is before the start date.';

function isOrderedRange(start?: string | null, end?: string | null): boolean {
  return !start || !end || start <= end;
}

const formSchema = zStrictSurveyFilter
  .refine(({ dueFrom, dueTo }) => isOrderedRange(dueFrom, dueTo), {
    path: ['dueTo'],
    error: RANGE_ERROR,
  })
  .refine(({ completedFrom, completedTo }) => isOrderedRange(completedFrom, completedTo), {
    path: ['completedTo'],
    error: RANGE_ERROR,
  });

export function SurveyFilterDialog({
  filters,
  onChange,
  onClose,
}: FilterProps & { onClose: () => void }): ReactElement {
  const { control, handleSubmit } = useZodForm(formSchema, filters);

  const applyFilters = handleSubmit((values) => {
    onChange(values);
    onClose();
  });

  return (
    <FormDialog
      title="More filters"
      submitLabel="Apply filters"
      onSubmit={applyFilters}
      onClose={onClose}
    >
      <Field label="Show only">
        {buildOptions(FLAG_FILTER_LABELS).map(({ value: name, label }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <Checkbox label={label} value={field.value ?? false} onChange={field.onChange} />
            )}
          />
        ))}
      </Field>
      <Row wrap gap="lg" align="flex-start">
        {buildOptions(DATE_FILTER_LABELS).map(({ value: name, label }) => (
          <FormDateField
            key={name}
            control={control}
            name={name}
            label={label}
            style={styles.date}
          />
        ))}
      </Row>
      <Field label="Repair priority">
        <Controller
          control={control}
          name="repairPriority"
          render={({ field }) => (
            <FilterSelect
              label="Repair priority"
              anyLabel="Any priority"
              options={buildOptions(REPAIR_PRIORITY_LABELS)}
              value={field.value}
              onChange={(priority) => field.onChange(priority ?? null)}
            />
          )}
        />
      </Field>
    </FormDialog>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 200 } });
