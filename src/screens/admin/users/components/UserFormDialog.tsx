import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';

import type { UserSummary } from '@/api';
import { zUserInvitation } from '@/api/zod.gen';
import { FormTextField } from '@/components/forms/FormFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { FormDialog } from '@/components/ui/FormDialog';
import { useFormSubmission } from '@/screens/admin/hooks/useFormSubmission';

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
  const submission = useFormSubmission(form, {
    sendValues: onSave,
    onSuccess: dialogProps.onClose,
  });

  return (
    <FormDialog {...submission} {...dialogProps}>
      <FormTextField
        autoFocus
        control={form.control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={submission.onSubmit}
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
        onSubmitEditing={submission.onSubmit}
      />
      {children}
    </FormDialog>
  );
}
