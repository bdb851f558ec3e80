import type { ReactElement } from 'react';

import type { RateSetSummary } from '@/api';
import { Badge } from '@/components/ui/Badge';

export function RateSetBadge({ rateSet }: { rateSet: RateSetSummary }): ReactElement {
  if (rateSet.active) {
    return <Badge label="Active" tone="success" icon="check" />;
  }
  return rateSet.activatedAt ? <Badge label="Replaced" /> : <Badge label="Draft" tone="warning" />;
}
