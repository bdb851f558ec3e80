import type { ReactElement } from 'react';

import { ScrollBody } from '@/components/layout/ScreenBody';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Button } from '@/components/ui/Button';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { EmptyView } from '@/components/ui/StateViews';
import { classifyError } from '@/core/transport/requestFailure';
import { useActiveSession } from '@/hooks/useActiveSession';
import { useSnackbar } from '@/hooks/useSnackbar';

export function StorageOpeningScreen(): ReactElement {
  return (
    <ScreenFrame title="My surveys">
      <ScrollBody>
        <CardsSkeleton />
      </ScrollBody>
    </ScreenFrame>
  );
}

interface StorageFailedScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StorageFailedScreen({ error, onRetry }: StorageFailedScreenProps): ReactElement {
  const { connection } = useActiveSession();
  const { showError } = useSnackbar();
  return (
    <ScreenFrame title="My surveys">
      <ScrollBody>
        <EmptyView
          icon="database-alert-outline"
          tone="error"
          title="Your surveys could not be opened"
          message={classifyError(error).message}
          action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
        >
          <Button
            label="Sign out"
            variant="text"
            onPress={() => connection.signOut().catch(showError)}
          />
        </EmptyView>
      </ScrollBody>
    </ScreenFrame>
  );
}
