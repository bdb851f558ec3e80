import type { ReactElement } from 'react';

import type { PropertySelectionFilter } from '@/api';
import { Checkbox } from '@/components/forms/Checkbox';
import { SelectField } from '@/components/forms/SelectField';
import type { ListControls } from '@/components/table/useListParams';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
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

interface ConditionFilterDialogProps {
  list: ListControls<PropertySelectionFilter>;
  onClose: () => void;
}

export function ConditionFilterDialog({
  list: { filters, setFilters },
  onClose,
}: ConditionFilterDialogProps): ReactElement {
  const referenceData = useReferenceData();

  return (
    <Dialog
      title="Filter by condition"
      actions={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <QueryView query={referenceData} skeleton={<Skeleton />}>
        {({ elements }) => (
          <SelectField
            label="Element"
            options={[
              { value: '', label: 'Any element' },
              ...elements.map(({ key, label }) => ({ value: key, label })),
            ]}
            value={filters.element ?? ''}
            onChange={(element) => setFilters(element ? { element } : NO_ELEMENT_FILTER)}
          />
        )}
      </QueryView>
      <SelectField
        label="Grade"
        hint={filters.element ? undefined : 'Choose an element first.'}
        options={GRADE_OPTIONS}
        value={String(filters.grade ?? '')}
        disabled={!filters.element}
        onChange={(grade) => setFilters({ grade })}
      />
      <Stack gap="none">
        {CONDITION_FLAGS.map(({ name, label }) => (
          <Checkbox
            key={name}
            label={label}
            value={Boolean(filters[name])}
            onChange={(isChecked) => setFilters({ [name]: isChecked || null })}
          />
        ))}
      </Stack>
    </Dialog>
  );
}
