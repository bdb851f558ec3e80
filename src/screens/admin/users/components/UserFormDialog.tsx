import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';

import type { UserSummary } from '@/api';
import { zUserInvitation } from '@/api/zod.gen';
import { FormTextField } from '@/components/forms/FormFields';
import { applyFieldErrors, useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { classifyError } from '@/core/transport/requestFailure';

const zUserDetails = z.object({
  displayName: z.string().trim().pipe(zUserInvitation.shape.displayName),
  email: z.string().trim().pipe(zUserInvitation.shape.email),
});

export type UserDetails = z.output<typeof zUserDetails>;

interface UserFormDialogProps {
  title: string;
  submitLabel: string;
  /** The user to edit. Omit it for a blank form. */
  user?: UserSummary;
  onSave: (details: UserDetails) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export function UserFormDialog({
  user,
  onSave,
  children,
  ...dialogProps
}: UserFormDialogProps): ReactElement {
  const form = useZodForm(zUserDetails, user ?? { displayName: '', email: '' });
  const saving = useMutation({
    mutationFn: (details: UserDetails) => onSave(details),
    onSuccess: dialogProps.onClose,
    onError: (error) => applyFieldErrors(form, error),
  });
  const hasFieldErrors = Object.keys(classifyError(saving.error).fieldErrors).length > 0;
  const submitForm = form.handleSubmit((details) => {
    if (!saving.isPending) {
      saving.mutate(details);
    }
  });

  return (
    <FormDialog
      {...dialogProps}
      isDirty={form.formState.isDirty}
      isBusy={saving.isPending}
      error={hasFieldErrors ? null : saving.error}
      onSubmit={submitForm}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={submitForm}
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        hint={
          user?.hasSignedIn
            ? 'The address cannot be changed after the first sign-in.'
            : 'The invitation and sign-in codes go to this address.'
        }
        disabled={user?.hasSignedIn}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      {children}
    </FormDialog>
  );
}
