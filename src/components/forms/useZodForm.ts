import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';

import { classifyError } from '@/core/transport/requestFailure';

import { describeIssue } from './validationMessages';

export function useZodForm<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  mode: UseFormProps['mode'] = 'onSubmit',
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: zodResolver(schema, { error: describeIssue }), defaultValues, mode });
}

/** Shows the server's `fieldErrors` under the matching fields. Returns whether any matched. */
export function applyFieldErrors<Input extends FieldValues>(
  form: Pick<UseFormReturn<Input>, 'getValues' | 'setError'>,
  error: unknown,
): boolean {
  const fieldErrors = Object.entries(classifyError(error).fieldErrors).filter(
    ([name]) => name in form.getValues(),
  );
  for (const [name, message] of fieldErrors) {
    form.setError(name as Path<Input>, { type: 'server', message });
  }
  return fieldErrors.length > 0;
}
