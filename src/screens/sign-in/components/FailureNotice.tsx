import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { classifyError } from '@/core/transport/requestFailure';

interface FailureNoticeProps {
  error: unknown;
  onRetry: () => void;
}

export function FailureNotice({ error, onRetry }: FailureNoticeProps): ReactElement {
  const { kind, code, message, fieldErrors } = classifyError(error);
  const isLocked = code === 'locked';
  const canRetry = !isLocked && (kind === 'unreachable' || kind === 'server');

  return (
    <Notice
      tone="error"
      icon={isLocked ? 'lock-clock' : undefined}
      action={canRetry ? { label: 'Retry', onPress: onRetry } : undefined}
    >
      {fieldErrors.email ?? message}
    </Notice>
  );
}
