import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, tones } from '@/theme/tokens';

import { Field, type FieldProps } from './Field';
import type { Option } from './options';
import { PickerControl } from './PickerControl';

export interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = 'Choose…',
  disabled = false,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const selectedOption = options.find((option) => option.value === value);

  // Removing the placeholder after a choice would shift every row of an open native picker.
  const [wasInitiallyEmpty] = useState(!selectedOption);
  const hasPlaceholder = wasInitiallyEmpty || !selectedOption;

  function selectValue(pickedValue: string): void {
    const pickedOption = options.find((option) => option.value === pickedValue);
    if (pickedOption) {
      onChange(pickedOption.value);
    }
  }

  return (
    <Field {...fieldProps}>
      <PickerControl
        label={fieldProps.label}
        options={hasPlaceholder ? [{ value: '', label: placeholder }, ...options] : options}
        value={selectedOption?.value ?? ''}
        onChange={selectValue}
        isPlaceholder={!selectedOption}
        outlineColor={fieldProps.error ? tones.error.main : palette.outline}
        disabled={disabled}
      />
    </Field>
  );
}

interface FilterSelectProps<Value extends string> {
  /** The accessible name. */
  label: string;
  /** The option that clears the filter, such as "Any type". Omit it when a value is required. */
  anyLabel?: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterSelect<Value extends string>({
  label,
  anyLabel,
  options,
  value,
  onChange,
}: FilterSelectProps<Value>): ReactElement {
  return (
    <View style={styles.filter}>
      <PickerControl
        label={label}
        options={anyLabel ? [{ value: '', label: anyLabel }, ...options] : options}
        value={value ?? ''}
        onChange={(pickedValue) =>
          onChange(options.find((option) => option.value === pickedValue)?.value)
        }
        isPlaceholder={false}
        outlineColor={anyLabel && value ? tones.primary.main : palette.outline}
        disabled={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({ filter: { maxWidth: 260 } });
