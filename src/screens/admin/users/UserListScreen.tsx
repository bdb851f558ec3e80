import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { listUsersOptions } from '@/api/@tanstack/react-query.gen';
import { zListUsersQuery } from '@/api/zod.gen';
import { AdminPage } from '@/components/layout/AdminPage';
import { DataTable } from '@/components/table/DataTable';
import { useListParams } from '@/components/table/useListParams';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { NoMatchView } from '@/components/ui/StateViews';
import { useApiClient } from '@/hooks/useActiveSession';
import { formatListCount } from '@/screens/admin/countText';

import { InviteUserDialog } from './components/InviteUserDialog';
import { type UserAction, UserActionDialog } from './components/UserActionDialog';
import { buildUserColumns } from './components/userColumns';
import { UserFilterBar } from './components/UserFilterBar';

const querySchema = zListUsersQuery.extend({ sort: zListUsersQuery.shape.sort.default('name') });

export function UserListScreen(): ReactElement {
  const client = useApiClient();
  const list = useListParams(querySchema);
  const [isInviting, setIsInviting] = useState(false);
  const [action, setAction] = useState<UserAction | null>(null);
  const query = useQuery({
    ...listUsersOptions({ client, query: list.query }),
    placeholderData: keepPreviousData,
  });

  function startAction(nextAction: UserAction): void {
    setAction(nextAction);
    // A sync sends no live update, and the dialogs show its time.
    void query.refetch();
  }

  return (
    <AdminPage
      title="Users"
      subtitle={query.data && formatListCount(query.data.totalCount, list, 'user')}
      actions={
        <Button label="Invite user" icon="account-plus" onPress={() => setIsInviting(true)} />
      }
    >
      <UserFilterBar list={list} />
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {({ items, totalCount }) => (
          <DataTable
            label="Users"
            columns={buildUserColumns(startAction)}
            items={items}
            totalCount={totalCount}
            getKey={({ id }) => id}
            sorting={list.sorting}
            paging={list.paging}
            emptyView={<NoMatchView searchText={list.search.value} onClear={list.clearFilters} />}
          />
        )}
      </QueryView>
      {isInviting && <InviteUserDialog onClose={() => setIsInviting(false)} />}
      {action && (
        <UserActionDialog
          kind={action.kind}
          user={query.data?.items.find(({ id }) => id === action.user.id) ?? action.user}
          onChangeAction={setAction}
        />
      )}
    </AdminPage>
  );
}
