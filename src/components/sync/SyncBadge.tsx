import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { SyncState } from '@/domain/localSurvey';
import { tones } from '@/theme/tokens';

export function SyncBadge({ syncState }: { syncState: SyncState }): ReactElement {
  switch (syncState) {
    case 'pending':
      return <Badge label="Pending" tone="warning" icon="cloud-upload" />;
    case 'error':
      return <Badge label="Sync error" tone="error" icon="cloud-alert" />;
    case 'synced':
      return (
        <Row gap="xs">
          <Icon name="cloud-check-outline" size={16} color={tones.success.main} />
          <Text variant="caption" tone="neutral">
            Synced
          </Text>
        </Row>
      );
  }
}
