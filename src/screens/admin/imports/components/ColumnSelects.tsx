import { type ReactElement, useState } from 'react';

import { SelectField } from '@/components/forms/SelectField';
import { Link } from '@/components/ui/Link';
import { Stack } from '@/components/ui/Stack';

import type { ImportField } from '../importFormat';

const NO_COLUMN = '';

interface ColumnSelectsProps {
  field: ImportField;
  columnNames: string[];
  selectedNames: string[];
  disabled: boolean;
  onChange: (selectedNames: string[]) => void;
}

/** One select for each column that `field` reads. */
export function ColumnSelects({
  field,
  columnNames,
  selectedNames,
  disabled,
  onChange,
}: ColumnSelectsProps): ReactElement {
  const [isAddingColumn, setIsAddingColumn] = useState(false);
  const hasBlankSelect = isAddingColumn || selectedNames.length === 0;
  const values = hasBlankSelect ? [...selectedNames, NO_COLUMN] : selectedNames;
  const options = [
    { value: NO_COLUMN, label: 'No column' },
    ...columnNames.map((name) => ({ value: name, label: name })),
  ];

  function selectColumn(changedIndex: number, name: string): void {
    setIsAddingColumn(false);
    const names = values.map((value, index) => (index === changedIndex ? name : value));
    onChange([...new Set(names)].filter((value) => value !== NO_COLUMN));
  }

  return (
    <Stack gap="sm">
      {values.map((value, index) => (
        <SelectField
          key={index}
          label={index === 0 ? field.label : `${field.label}, part ${index + 1}`}
          isLabelHidden={index > 0}
          options={options}
          value={value}
          disabled={disabled}
          onChange={(name) => selectColumn(index, name)}
        />
      ))}
      {field.isMultiColumn && !hasBlankSelect && (
        <Link
          role="button"
          icon="plus"
          label="Add a column"
          accessibilityLabel={`Add a column to ${field.label}`}
          onPress={() => setIsAddingColumn(true)}
        />
      )}
    </Stack>
  );
}
