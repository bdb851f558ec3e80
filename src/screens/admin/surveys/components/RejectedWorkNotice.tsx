import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { listRejectedWorkOptions } from '@/api/@tanstack/react-query.gen';
import { Link } from '@/components/ui/Link';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { formatInteger, splitAddress } from '@/domain/formatting';
import { useApiClient } from '@/hooks/useActiveSession';
import { useAdminNavigation } from '@/screens/admin/hooks/useAdminNavigation';

import { describeRejectedWork, getRejectedWorkTone } from '../rejectedWork';

const VISIBLE_COUNT = 3;

/** Lists work that devices hold and the server rejected. Renders nothing when there is none. */
export function RejectedWorkNotice(): ReactElement | null {
  const client = useApiClient();
  const navigation = useAdminNavigation();
  const { data, isLoadingError, refetch } = useQuery(
    listRejectedWorkOptions({ client, query: { pageSize: VISIBLE_COUNT } }),
  );

  if (isLoadingError) {
    return (
      <Notice tone="neutral" action={{ label: 'Retry', onPress: refetch }}>
        Could not check for work held on phones.
      </Notice>
    );
  }
  if (!data?.totalCount) {
    return null;
  }
  return (
    <Stack gap="sm">
      {data.items.map((work) => (
        <Notice
          key={`${work.surveyId}:${work.surveyorId}`}
          tone={getRejectedWorkTone(work)}
          icon="cellphone-information"
          title={`${splitAddress(work.address).addressLine}.`}
          action={{
            label: 'Open survey',
            onPress: () => navigation.navigate('SurveyReview', { surveyId: work.surveyId }),
          }}
        >
          {describeRejectedWork(work)}
        </Notice>
      ))}
      {data.totalCount > VISIBLE_COUNT && (
        <Link
          label={`${formatInteger(data.totalCount - VISIBLE_COUNT)} more with work held on a phone`}
          onPress={() => navigation.navigate('SurveyList', { hasRejectedRecords: 'true' })}
        />
      )}
    </Stack>
  );
}
