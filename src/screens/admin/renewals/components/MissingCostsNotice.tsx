import type { ReactElement } from 'react';

import type { ElementRenewals } from '@/api';
import { Notice } from '@/components/ui/Notice';
import { formatCount } from '@/domain/formatting';

interface MissingCostsNoticeProps {
  elements: ElementRenewals[];
  onEditCosts: () => void;
}

/** Names the elements that have renewals due and no unit cost. */
export function MissingCostsNotice({
  elements,
  onEditCosts,
}: MissingCostsNoticeProps): ReactElement | null {
  const action = { label: 'Enter costs', onPress: onEditCosts };
  if (elements.every(({ unitCostPence }) => unitCostPence === null)) {
    return (
      <Notice title="No unit costs yet." action={action}>
        Enter what each renewal costs you to see the forecast in pounds.
      </Notice>
    );
  }

  const labels = elements
    .filter(({ unitCostPence, total }) => unitCostPence === null && total.renewalCount > 0)
    .map(({ label }) => label);
  if (labels.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={`${formatCount(labels.length, 'element has', 'elements have')} no unit cost.`}
      action={action}
    >
      {`Totals in pounds leave out: ${labels.join(', ')}.`}
    </Notice>
  );
}
