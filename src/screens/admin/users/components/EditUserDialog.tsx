import type { ReactElement } from 'react';

import type { UserSummary } from '@/api';

import { UserFormDialog } from './UserFormDialog';
import { useUpdateUser } from '../hooks/useUpdateUser';

interface EditUserDialogProps {
  user: UserSummary;
  onClose: () => void;
}

export function EditUserDialog({ user, onClose }: EditUserDialogProps): ReactElement {
  const update = useUpdateUser(user.id, 'Details saved');
  return (
    <UserFormDialog
      title="Edit details"
      submitLabel="Save"
      user={user}
      onSave={update.mutateAsync}
      onClose={onClose}
    />
  );
}
