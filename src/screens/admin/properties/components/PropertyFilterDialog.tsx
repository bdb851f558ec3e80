import { type ReactElement, useState } from 'react';

import type { PropertySelectionFilter } from '@/api';
import { Checkbox } from '@/components/forms/Checkbox';
import { Field } from '@/components/forms/Field';
import { SelectField } from '@/components/forms/SelectField';
import type { ListControls } from '@/components/table/useListParams';
import { FormDialog } from '@/components/ui/FormDialog';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { formatGrade, GRADES } from '@/domain/labels';
import { useReferenceData } from '@/hooks/useReferenceData';

export const CONDITION_FLAGS = [
  { name: 'notSurveyed', label: 'Not surveyed in five years' },
  { name: 'severeDamp', label: 'Severe damp' },
] as const;

export const NO_ELEMENT_FILTER = { element: null, grade: null, renewalYear: null };

const GRADE_OPTIONS = [
  { value: '', label: 'Any grade' },
  ...GRADES.map((grade) => ({ value: String(grade), label: formatGrade(grade) })),
];

interface PropertyFilterDialogProps {
  list: ListControls<PropertySelectionFilter>;
  onClose: () => void;
}

export function PropertyFilterDialog({ list, onClose }: PropertyFilterDialogProps): ReactElement {
  const referenceData = useReferenceData();
  const [filters, setFilters] = useState(list.filters);

  function changeFilters(changes: PropertySelectionFilter): void {
    setFilters({ ...filters, ...changes });
  }

  function applyFilters(): void {
    list.setFilters(filters);
    onClose();
  }

  return (
    <FormDialog
      title="More filters"
      submitLabel="Apply filters"
      onSubmit={applyFilters}
      onClose={onClose}
    >
      <Field label="Show only">
        {CONDITION_FLAGS.map(({ name, label }) => (
          <Checkbox
            key={name}
            label={label}
            value={Boolean(filters[name])}
            onChange={(isChecked) => changeFilters({ [name]: isChecked })}
          />
        ))}
      </Field>
      <QueryView query={referenceData} skeleton={<Skeleton />}>
        {({ elements }) => (
          <SelectField
            label="Element"
            options={[
              { value: '', label: 'Any element' },
              ...elements.map(({ key, label }) => ({ value: key, label })),
            ]}
            value={filters.element ?? ''}
            onChange={(element) => changeFilters(element ? { element } : NO_ELEMENT_FILTER)}
          />
        )}
      </QueryView>
      <SelectField
        label="Grade"
        hint={filters.element ? undefined : 'Choose an element first.'}
        options={GRADE_OPTIONS}
        value={String(filters.grade ?? '')}
        disabled={!filters.element}
        onChange={(grade) => changeFilters({ grade: grade ? Number(grade) : null })}
      />
    </FormDialog>
  );
}
