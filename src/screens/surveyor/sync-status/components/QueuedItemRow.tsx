import { isToday, parseISO } from 'date-fns';
import type { ReactElement } from 'react';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount, formatDate, joinDetails } from '@/domain/formatting';
import { useSyncActivity } from '@/hooks/surveyor/useSurveyorServices';
import type { PendingItem } from '@/services/sync/pendingItems';

import { ItemPreview } from './ItemPreview';

export function QueuedItemRow({ item }: { item: PendingItem }): ReactElement {
  const isSending = useSyncActivity(({ phase, uploadingPhotoIds }) =>
    item.localUri === null ? phase === 'pushing' : uploadingPhotoIds.includes(item.id),
  );
  return (
    <ListRow
      leading={<ItemPreview item={item} icon="clipboard-text-outline" tone="neutral" />}
      title={item.label}
      subtitle={joinDetails(
        formatDate(item.savedAt, isToday(parseISO(item.savedAt)) ? 'time' : 'dayMonthTime'),
        item.attempts > 0 && `${formatCount(item.attempts, 'try', 'tries')} so far`,
      )}
      trailing={
        isSending ? <Badge label="Sending" tone="primary" /> : <SyncBadge syncState="pending" />
      }
    />
  );
}
