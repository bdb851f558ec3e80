import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { resendInvitation, type UserSummary } from '@/api';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { useApiClient } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';

import type { UserAction } from './UserActionDialog';
import { useUpdateUser } from '../hooks/useUpdateUser';

interface UserActionMenuProps {
  user: UserSummary;
  onAction: (action: UserAction) => void;
}

export function UserActionMenu({ user, onAction }: UserActionMenuProps): ReactElement {
  const client = useApiClient();
  const { showMessage, showError } = useSnackbar();
  const reactivation = useUpdateUser(user.id, `${user.displayName} can sign in again`);
  const invitation = useMutation({
    mutationFn: () => resendInvitation({ client, path: { id: user.id } }),
    onSuccess: () => showMessage(`Invitation sent to ${user.email}`),
    onError: showError,
  });

  const actions: (MenuAction | false)[] = [
    { label: 'Edit details', icon: 'pencil', onPress: () => onAction({ kind: 'edit', user }) },
    user.active && {
      label: 'Change role',
      icon: 'shield-account',
      onPress: () => onAction({ kind: 'changeRole', user }),
    },
    user.active && {
      label: 'Resend invitation',
      icon: 'email',
      onPress: () => invitation.mutate(),
    },
    user.openSurveyCount > 0 && {
      label: 'Reassign open surveys',
      icon: 'account-switch',
      onPress: () => onAction({ kind: 'reassign', user }),
    },
    user.active && {
      label: 'Deactivate',
      icon: 'account-off',
      tone: 'error',
      onPress: () => onAction({ kind: 'deactivate', user }),
    },
    !user.active && {
      label: 'Reactivate',
      icon: 'account-check',
      onPress: () => reactivation.mutate({ active: true }, { onError: showError }),
    },
  ];

  return (
    <ActionMenu
      label={`Actions for ${user.displayName}`}
      actions={actions.filter((action) => action !== false)}
    />
  );
}
