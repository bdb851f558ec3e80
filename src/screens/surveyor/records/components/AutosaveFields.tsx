import type { ComponentProps, ReactElement } from 'react';

import { NumberField, TextField, type TextFieldProps } from '@/components/forms/TextField';

import type { AutosaveForm } from '../hooks/useAutosaveForm';
import { useLoadedSurvey } from '../hooks/useLoadedSurvey';

interface FieldBinding<Values> {
  form: AutosaveForm<Values>;
  name: keyof Values & string;
}

function useBoundProps<Values>(
  { form, name }: FieldBinding<Values>,
  isMultiline = false,
): Partial<TextFieldProps> {
  // Notes that grow too long keep their valid prefix.
  const queueEdit = isMultiline ? form.queueEdit : form.queueAtomicEdit;

  return {
    value: String(form.values[name]),
    error: form.errors[name],
    disabled: useLoadedSurvey().isReadOnly,
    onChangeText: (text) => queueEdit({ [name]: text } as Partial<Values>),
    onFocus: form.setCheckpoint,
    onBlur: form.flushDrafts,
  };
}

export function AutosaveTextField<Values>({
  form,
  name,
  ...fieldProps
}: FieldBinding<Values> & TextFieldProps): ReactElement {
  return <TextField {...useBoundProps({ form, name }, fieldProps.multiline)} {...fieldProps} />;
}

export function AutosaveNumberField<Values>({
  form,
  name,
  ...fieldProps
}: FieldBinding<Values> & ComponentProps<typeof NumberField>): ReactElement {
  return <NumberField {...useBoundProps({ form, name })} {...fieldProps} />;
}
