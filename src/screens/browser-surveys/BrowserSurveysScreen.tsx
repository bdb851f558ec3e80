import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { ListSurveysData } from '@/api';
import { listSurveysOptions } from '@/api/@tanstack/react-query.gen';
import { ListBody, ScrollBody } from '@/components/layout/ScreenBody';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { EmptyView } from '@/components/ui/StateViews';
import { Text } from '@/components/ui/Text';
import { formatCount, joinDetails } from '@/domain/formatting';
import { useActiveSession } from '@/hooks/useActiveSession';
import { SignOutDialog } from '@/screens/account/components/SignOutDialog';

import { ReadOnlySurveyCard } from './ReadOnlySurveyCard';

const OPEN_SURVEYS_QUERY: ListSurveysData['query'] = {
  status: ['assigned', 'in_progress', 'returned'],
  sort: 'dueDate',
  direction: 'asc',
  pageSize: 200,
};

/** What a surveyor sees in the browser build, which has no capture code. */
export function BrowserSurveysScreen(): ReactElement {
  const { user, organisation, connection } = useActiveSession();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const surveysQuery = useQuery(
    listSurveysOptions({ client: connection.client, query: OPEN_SURVEYS_QUERY }),
  );

  return (
    <ScreenFrame
      title="My surveys"
      subtitle={joinDetails(user.displayName, organisation.name)}
      offlineMessage="Offline. Reconnect to see your latest surveys."
      trailing={
        <Button
          label="Sign out"
          icon="logout"
          variant="text"
          onPress={() => setIsSignOutOpen(true)}
        />
      }
    >
      <QueryView
        query={surveysQuery}
        skeleton={
          <ScrollBody>
            <CardsSkeleton />
          </ScrollBody>
        }
      >
        {({ items, totalCount }) => (
          <ListBody
            // No item is focusable, so the list itself takes focus for keyboard scrolling.
            tabIndex={0}
            data={items}
            renderItem={({ item }) => <ReadOnlySurveyCard survey={item} />}
            ListHeaderComponent={
              <Notice icon="cellphone">
                This list is read-only. To carry out a survey, open the Gable app on your phone.
              </Notice>
            }
            ListEmptyComponent={
              <EmptyView icon="clipboard-text-outline" title="No surveys assigned." />
            }
            ListFooterComponent={
              totalCount > items.length ? (
                <Text tone="neutral" align="center">
                  The phone app lists {formatCount(totalCount - items.length, 'more survey')}.
                </Text>
              ) : null
            }
          />
        )}
      </QueryView>
      {isSignOutOpen && <SignOutDialog onClose={() => setIsSignOutOpen(false)} />}
    </ScreenFrame>
  );
}
