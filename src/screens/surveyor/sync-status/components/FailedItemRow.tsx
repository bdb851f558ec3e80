import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Link } from '@/components/ui/Link';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCount, splitAddress } from '@/domain/formatting';
import { useDeviceMutation } from '@/hooks/surveyor/useDeviceMutation';
import { useSnackbar } from '@/hooks/useSnackbar';
import { discardPendingItem } from '@/services/sync/discard';
import type { PendingItem } from '@/services/sync/pendingItems';

import { ItemPreview } from './ItemPreview';

export function FailedItemRow({ item }: { item: PendingItem }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { showMessage } = useSnackbar();
  const discard = useDeviceMutation(discardPendingItem, {
    onSuccess: () => {
      setIsConfirming(false);
      showMessage('Change discarded');
    },
  });

  return (
    <>
      <ListRow
        leading={<ItemPreview item={item} icon="alert-circle" tone="error" />}
        title={
          <Row wrap justify="space-between">
            <Text variant="label">{item.label}</Text>
            {item.canDiscard && (
              <Link
                role="button"
                label="Discard"
                tone="error"
                accessibilityLabel={`Discard ${item.label}`}
                onPress={() => setIsConfirming(true)}
              />
            )}
          </Row>
        }
        subtitle={
          <>
            <Text tone="error">{item.lastError}</Text>
            {item.state === 'failed' && (
              <Text tone="neutral">{`Not sent after ${formatCount(item.attempts, 'try', 'tries')}`}</Text>
            )}
          </>
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Discard “${item.label}”?`}
          message={`This unsent change to ${splitAddress(item.address).addressLine} will be deleted for good. Anything that was sent earlier stays.`}
          confirmLabel="Discard change"
          tone="error"
          isBusy={discard.isPending}
          error={discard.error}
          onConfirm={() => discard.mutate(item)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
