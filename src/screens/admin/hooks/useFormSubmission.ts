import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { applyFieldErrors } from '@/components/forms/useZodForm';

/** Props for FormDialog. */
export interface FormSubmission {
  isDirty: boolean;
  isBusy: boolean;
  /** Null when the last error is shown under a field. */
  error: unknown;
  onSubmit: () => void;
}

interface SubmissionOptions<Values, Result> {
  sendValues: (values: Values) => Promise<Result>;
  onSuccess: (result: Result) => void;
}

export function useFormSubmission<Input extends FieldValues, Values, Result>(
  form: UseFormReturn<Input, unknown, Values>,
  { sendValues, onSuccess }: SubmissionOptions<NoInfer<Values>, Result>,
): FormSubmission {
  const [hasFieldError, setHasFieldError] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: Values) => sendValues(values),
    onSuccess: (result) => onSuccess(result),
    onError: (failure) => setHasFieldError(applyFieldErrors(form, failure)),
  });

  return {
    isDirty: form.formState.isDirty,
    isBusy: isPending,
    error: hasFieldError ? null : error,
    onSubmit: form.handleSubmit((values) => {
      // The Enter key submits even while the button is busy.
      if (!isPending) {
        mutate(values);
      }
    }),
  };
}
