import { type ReactElement, useState } from 'react';

import { inviteUser, type Role } from '@/api';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';

import { RoleField } from './RoleField';
import { type UserDetails, UserFormDialog } from './UserFormDialog';

export function InviteUserDialog({ onClose }: { onClose: () => void }): ReactElement {
  const client = useApiClient();
  const { showMessage } = useSnackbar();
  const [role, setRole] = useState<Role>('surveyor');

  async function sendInvitation(details: UserDetails): Promise<void> {
    await inviteUser({ client, body: { ...details, role } });
    showMessage(`Invitation sent to ${details.email}`);
  }

  return (
    <UserFormDialog
      title="Invite user"
      submitLabel="Send invitation"
      onSave={sendInvitation}
      onClose={onClose}
    >
      <RoleField value={role} onChange={setRole} />
    </UserFormDialog>
  );
}
