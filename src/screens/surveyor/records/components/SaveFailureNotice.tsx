import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';

export function SaveFailureNotice({ onRetry }: { onRetry?: () => void }): ReactElement {
  return (
    <Notice
      tone="error"
      title="Could not save on this phone."
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    >
      What you entered is still here. Check that the phone has free storage, then try again.
    </Notice>
  );
}
