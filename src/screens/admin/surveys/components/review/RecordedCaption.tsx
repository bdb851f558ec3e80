import type { ReactElement } from 'react';

import type { HazardRecord, RepairLineRecord } from '@/api';
import { Text } from '@/components/ui/Text';
import { formatDate, joinDetails } from '@/domain/formatting';

import { useReview } from '../../hooks/useReview';
import { describeAuthorship, getParentLabel } from '../../recordText';

/** Where and when a hazard or repair line was recorded. */
export function RecordedCaption({
  record,
}: {
  record: HazardRecord | RepairLineRecord;
}): ReactElement {
  const review = useReview();
  const parentLabel = getParentLabel(review, record);
  const location = 'location' in record && record.location;
  return (
    <Text variant="caption" tone="neutral">
      {joinDetails(
        parentLabel,
        location !== parentLabel && location,
        formatDate(record.recordedAt, 'dayMonthTime'),
        ...describeAuthorship(review, record),
      )}
    </Text>
  );
}
