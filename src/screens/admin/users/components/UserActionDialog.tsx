import type { ReactElement } from 'react';

import type { UserSummary } from '@/api';
import { formatCount } from '@/domain/formatting';
import { ReassignSurveysDialog } from '@/screens/admin/surveys/components/changes/ReassignSurveysDialog';
import { OPEN_STATUSES } from '@/screens/admin/surveys/surveyStates';

import { ChangeRoleDialog, DeactivateUserDialog } from './AccessDialogs';
import { EditUserDialog } from './EditUserDialog';

export interface UserAction {
  kind: 'edit' | 'changeRole' | 'deactivate' | 'reassign';
  user: UserSummary;
}

interface UserActionDialogProps extends UserAction {
  onChangeAction: (action: UserAction | null) => void;
}

export function UserActionDialog({
  kind,
  user,
  onChangeAction,
}: UserActionDialogProps): ReactElement {
  function closeDialog(): void {
    onChangeAction(null);
  }

  function offerReassignment(): void {
    const leavesOpenSurveys = user.role === 'surveyor' && user.openSurveyCount > 0;
    onChangeAction(leavesOpenSurveys ? { kind: 'reassign', user } : null);
  }

  switch (kind) {
    case 'edit':
      return <EditUserDialog user={user} onClose={closeDialog} />;
    case 'changeRole':
      return <ChangeRoleDialog user={user} onChanged={offerReassignment} onClose={closeDialog} />;
    case 'deactivate':
      return (
        <DeactivateUserDialog user={user} onChanged={offerReassignment} onClose={closeDialog} />
      );
    case 'reassign':
      return (
        <ReassignSurveysDialog
          selection={{ filter: { surveyorId: user.id, status: OPEN_STATUSES } }}
          subject={`${user.displayName}’s ${formatCount(user.openSurveyCount, 'open survey')}`}
          excludedSurveyorId={user.id}
          onClose={closeDialog}
        />
      );
  }
}
