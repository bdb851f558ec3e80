import type { ReactElement } from 'react';

import type { HazardCaseKind } from '@/api';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { HAZARD_CASE_KIND_LABELS } from '@/domain/hazardCases';
import type { Tone } from '@/theme/tokens';

const KIND_APPEARANCE: Record<HazardCaseKind, { tone: Tone; icon: IconName }> = {
  emergency: { tone: 'error', icon: 'alert' },
  significant: { tone: 'warning', icon: 'alert-outline' },
  severe_damp: { tone: 'error', icon: 'water' },
};

export function CaseKindBadge({ kind }: { kind: HazardCaseKind }): ReactElement {
  return (
    <Badge
      label={HAZARD_CASE_KIND_LABELS[kind]}
      variant={kind === 'emergency' ? 'solid' : 'tint'}
      {...KIND_APPEARANCE[kind]}
    />
  );
}
