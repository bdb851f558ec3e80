import { type ReactElement, useState } from 'react';

import type { UserSummary } from '@/api';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDate } from '@/domain/formatting';
import { useActiveSession } from '@/hooks/useActiveSession';

import { RoleField } from './RoleField';
import { useUpdateUser } from '../hooks/useUpdateUser';

interface AccessDialogProps {
  user: UserSummary;
  onChanged: () => void;
  onClose: () => void;
}

interface AccessWarningProps {
  user: UserSummary;
  /** Completes "until …". */
  undoClause: string;
}

function AccessWarning({ user, undoClause }: AccessWarningProps): ReactElement | null {
  const currentUser = useActiveSession().user;
  if (user.id === currentUser.id) {
    return (
      <Notice tone="warning" title="This is your own account.">
        You will lose the dashboard at once, and only another administrator can undo that.
      </Notice>
    );
  }
  if (user.role !== 'surveyor') {
    return null;
  }
  const lastSyncText = user.lastSyncedAt
    ? `Last synced ${formatDate(user.lastSyncedAt, 'dateTime')}.`
    : 'Never synced.';
  return (
    <>
      <Notice tone="warning" title={lastSyncText}>
        {`Any work that has not synced stays on their phone until ${undoClause}.`}
      </Notice>
      {user.openSurveyCount > 0 && (
        <Text tone="neutral">
          {`You can reassign their ${formatCount(user.openSurveyCount, 'open survey')} next.`}
        </Text>
      )}
    </>
  );
}

export function ChangeRoleDialog({ user, onChanged, onClose }: AccessDialogProps): ReactElement {
  const [role, setRole] = useState(user.role);
  const update = useUpdateUser(user.id, 'Role changed');
  const isChanged = role !== user.role;
  return (
    <ConfirmDialog
      title={`Change ${user.displayName}’s role`}
      confirmLabel="Change role"
      disabled={!isChanged}
      isBusy={update.isPending}
      error={update.error}
      onConfirm={() => update.mutate({ role }, { onSuccess: onChanged })}
      onClose={onClose}
    >
      <RoleField value={role} onChange={setRole} />
      {isChanged && <AccessWarning user={user} undoClause="you make them a surveyor again" />}
    </ConfirmDialog>
  );
}

export function DeactivateUserDialog({
  user,
  onChanged,
  onClose,
}: AccessDialogProps): ReactElement {
  const update = useUpdateUser(user.id, `${user.displayName} deactivated`);
  return (
    <ConfirmDialog
      title={`Deactivate ${user.displayName}?`}
      message="This account will be signed out and unable to sign in. Its surveys and findings are kept."
      confirmLabel="Deactivate"
      tone="error"
      isBusy={update.isPending}
      error={update.error}
      onConfirm={() => update.mutate({ active: false }, { onSuccess: onChanged })}
      onClose={onClose}
    >
      <AccessWarning user={user} undoClause="you reactivate them" />
    </ConfirmDialog>
  );
}
