import type { ReactElement } from 'react';

import { ScrollBody } from '@/components/layout/ScreenBody';
import { QueryView } from '@/components/ui/QueryView';
import { EmptyView } from '@/components/ui/StateViews';
import { useRateSetAvailability } from '@/hooks/surveyor/deviceQueries';

import { RateDownloadView } from './RateDownloadView';
import { RateSearch, type RateSearchProps } from './RateSearch';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';

export function RatePicker(searchProps: Omit<RateSearchProps, 'rateSet'>): ReactElement {
  const availability = useRateSetAvailability(useLoadedSurvey().survey.rateSetId);
  if (availability.data?.kind === 'ready') {
    return <RateSearch {...searchProps} rateSet={availability.data.rateSet} />;
  }
  return (
    <ScrollBody>
      <QueryView query={availability}>
        {({ kind }) =>
          kind === 'none_active' ? (
            <EmptyView
              icon="currency-gbp"
              tone="warning"
              title="No rate set active — contact your administrator."
              message="Repairs cannot be priced yet. You can still record everything else."
            />
          ) : (
            <RateDownloadView />
          )
        }
      </QueryView>
    </ScrollBody>
  );
}
