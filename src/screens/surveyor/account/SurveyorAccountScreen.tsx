import type { ReactElement } from 'react';

import { formatCount } from '@/domain/formatting';
import { usePendingItemCount } from '@/hooks/surveyor/deviceQueries';
import { AccountView } from '@/screens/account/AccountView';

export function SurveyorAccountScreen(): ReactElement {
  const { data: pendingCount = 0 } = usePendingItemCount();
  const warning = `${formatCount(pendingCount, 'item has', 'items have')} not been sent. Unsent work stays on this phone until you sign in here again.`;
  return <AccountView signOutWarning={pendingCount > 0 ? warning : undefined} />;
}
