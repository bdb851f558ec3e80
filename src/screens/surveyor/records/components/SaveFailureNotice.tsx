import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';

export function SaveFailureNotice({ onRetry }: { onRetry?: () => void }): ReactElement {
  return (
    <Notice
      tone="error"
      title="Could not save on this phone."
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    >
      Your input is still here. Free some storage and try again.
    </Notice>
  );
}
