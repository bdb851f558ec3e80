import type { ReactElement } from 'react';

import type { HazardCaseStep, HazardCaseSummary } from '@/api';
import { Badge } from '@/components/ui/Badge';
import { formatDate } from '@/domain/formatting';
import { type Deadline, describeDeadline } from '@/domain/hazardCases';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Tone } from '@/theme/tokens';

export const DEADLINE_TONES: Record<Deadline['state'], Tone> = {
  overdue: 'error',
  imminent: 'warning',
  upcoming: 'neutral',
};

function getStepPrefix({ name, dueAt }: HazardCaseStep): string {
  if (name === 'summarySent') {
    return 'Summary';
  }
  return dueAt === null ? 'Work' : 'Make safe:';
}

/** Shows the nearest target that `hazardCase` has not met. */
export function DeadlineBadge({ hazardCase }: { hazardCase: HazardCaseSummary }): ReactElement {
  const now = useCurrentTime();
  const { closedAt, nextStep } = hazardCase;
  const deadline = nextStep && describeDeadline(nextStep, now);

  if (closedAt !== null) {
    return <Badge label={`Closed ${formatDate(closedAt)}`} />;
  }
  if (nextStep === null || deadline === null) {
    return <Badge label="Ready to close" tone="success" />;
  }
  return (
    <Badge
      label={`${getStepPrefix(nextStep)} ${deadline.text}`}
      tone={DEADLINE_TONES[deadline.state]}
    />
  );
}
