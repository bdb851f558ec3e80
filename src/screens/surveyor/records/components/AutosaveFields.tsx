import type { ComponentProps, ReactElement } from 'react';

import { NumberField, TextField, type TextFieldProps } from '@/components/forms/TextField';

import type { AutosaveForm } from '../hooks/useAutosaveForm';
import { useLoadedSurvey } from '../hooks/useLoadedSurvey';

interface FieldBinding<Values> {
  form: AutosaveForm<Values>;
  name: keyof Values & string;
}

function useBoundProps<Values>({ form, name }: FieldBinding<Values>): Partial<TextFieldProps> {
  return {
    value: String(form.values[name]),
    error: form.errors[name],
    disabled: useLoadedSurvey().isReadOnly,
    onChangeText: (text) => form.queueEdit({ [name]: text } as Partial<Values>),
    onBlur: form.flushDrafts,
  };
}

export function AutosaveTextField<Values>({
  form,
  name,
  ...fieldProps
}: FieldBinding<Values> & TextFieldProps): ReactElement {
  return <TextField {...useBoundProps({ form, name })} {...fieldProps} />;
}

export function AutosaveNumberField<Values>({
  form,
  name,
  ...fieldProps
}: FieldBinding<Values> & ComponentProps<typeof NumberField>): ReactElement {
  return <NumberField {...useBoundProps({ form, name })} {...fieldProps} />;
}
