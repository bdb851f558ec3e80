import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/StateViews';
import { classifyError } from '@/core/transport/requestFailure';

interface NotFoundGuardProps {
  /** The error of the query for the page's record. */
  error: unknown;
  onOpenList: () => void;
  children: ReactNode;
}

/** Replaces `children` with a link to the list when the record is missing, as no retry can help. */
export function NotFoundGuard({ error, onOpenList, children }: NotFoundGuardProps): ReactNode {
  const { code, message } = classifyError(error);
  if (code !== 'not_found') {
    return children;
  }
  return (
    <Card>
      <EmptyView
        icon="file-search-outline"
        tone="neutral"
        title={message}
        action={{ label: 'Go to the list', variant: 'outlined', onPress: onOpenList }}
      />
    </Card>
  );
}
