import type { ReactElement } from 'react';

import type { UserSummary } from '@/api';
import type { Column } from '@/components/table/columns';
import { Badge } from '@/components/ui/Badge';
import { Link } from '@/components/ui/Link';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDate } from '@/domain/formatting';
import { ROLE_LABELS } from '@/domain/labels';
import { useActiveSession } from '@/hooks/useActiveSession';
import { useAdminNavigation } from '@/screens/admin/hooks/useAdminNavigation';
import { OPEN_STATUSES } from '@/screens/admin/surveys/surveyStates';

import type { UserAction } from './UserActionDialog';
import { UserActionMenu } from './UserActionMenu';

interface CellProps {
  user: UserSummary;
}

function NameCell({ user }: CellProps): ReactElement {
  const isCurrentUser = useActiveSession().user.id === user.id;
  return (
    <Stack gap="none">
      <Text weight="medium">{isCurrentUser ? `${user.displayName} (you)` : user.displayName}</Text>
      <Text tone="neutral" numberOfLines={1}>
        {user.email}
      </Text>
    </Stack>
  );
}

function UserStatusBadge({ user }: CellProps): ReactElement {
  if (!user.active) {
    return <Badge label="Deactivated" />;
  }
  return user.hasSignedIn ? (
    <Badge label="Active" tone="success" />
  ) : (
    <Badge label="Invited" tone="warning" />
  );
}

function OpenSurveysLink({ user }: CellProps): ReactElement {
  const navigation = useAdminNavigation();
  return (
    <Link
      label={formatCount(user.openSurveyCount, 'survey')}
      onPress={() =>
        navigation.navigate('SurveyList', { surveyorId: user.id, status: OPEN_STATUSES.join() })
      }
    />
  );
}

export function buildUserColumns(onAction: (action: UserAction) => void): Column<UserSummary>[] {
  return [
    { title: 'Name', flex: 3, sortKey: 'name', renderCell: (user) => <NameCell user={user} /> },
    { title: 'Role', minWidth: 88, sortKey: 'role', renderCell: ({ role }) => ROLE_LABELS[role] },
    { title: 'Status', width: 88, renderCell: (user) => <UserStatusBadge user={user} /> },
    {
      title: 'Open surveys',
      flex: 1.2,
      minWidth: 60,
      sortKey: 'openSurveyCount',
      renderCell: (user) =>
        user.openSurveyCount > 0 ? (
          <OpenSurveysLink user={user} />
        ) : (
          user.role === 'surveyor' && 'None'
        ),
    },
    {
      title: 'Last sync',
      flex: 1.5,
      sortKey: 'lastSyncedAt',
      renderCell: ({ role, lastSyncedAt }) =>
        lastSyncedAt ? formatDate(lastSyncedAt, 'dateTime') : role === 'surveyor' && 'Never',
    },
    {
      title: 'Actions',
      width: 48,
      isActions: true,
      renderCell: (user) => <UserActionMenu user={user} onAction={onAction} />,
    },
  ];
}
