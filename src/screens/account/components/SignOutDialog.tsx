import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { useActiveSession } from '@/hooks/useActiveSession';

interface SignOutDialogProps {
  warning?: string;
  onClose: () => void;
}

export function SignOutDialog({ warning, onClose }: SignOutDialogProps): ReactElement {
  const { user, connection } = useActiveSession();
  const signOut = useMutation({ mutationFn: connection.signOut });

  return (
    <ConfirmDialog
      title="Sign out?"
      message={`To sign in again, you will need a connection and a new code sent to ${user.email}.`}
      confirmLabel="Sign out"
      tone="error"
      isBusy={signOut.isPending}
      error={signOut.error}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    >
      {warning !== undefined && <Notice tone="warning">{warning}</Notice>}
    </ConfirmDialog>
  );
}
