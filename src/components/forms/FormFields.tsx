import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { DateField, type DateFieldProps } from './DateField';
import { SelectField, type SelectFieldProps } from './SelectField';
import { NumberField, TextField, type TextFieldProps } from './TextField';
import { TileSelector, type TileSelectorProps } from './TileSelector';

/** A field's props, with its value and error supplied by react-hook-form. */
type Bound<Props, Input extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'error'
> & {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
};

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Bound<TextFieldProps, Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

function parseIntegerText(text: string): number | string | null {
  if (text.trim() === '') {
    return null;
  }
  return /^\s*\d{1,15}\s*$/.test(text) ? Number(text) : text;
}

/** Stores a number, null when blank, or invalid text for the schema to reject. */
export function FormIntegerField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Bound<TextFieldProps, Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <NumberField
      {...fieldProps}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(text) => onChange(parseIntegerText(text))}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormSelectField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Bound<SelectFieldProps<string>, Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Bound<DateFieldProps, Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormTileSelector<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Bound<TileSelectorProps<string | number>, Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TileSelector
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
