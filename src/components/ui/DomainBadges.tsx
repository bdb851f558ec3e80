import { differenceInCalendarDays, parseISO } from 'date-fns';
import type { ReactElement } from 'react';

import type { DampSeverity, HazardUrgency, RepairPriority, SurveyStatus } from '@/api';
import { formatCount, formatDate } from '@/domain/formatting';
import {
  DAMP_SEVERITY_LABELS,
  formatGrade,
  HAZARD_URGENCY_LABELS,
  REPAIR_PRIORITY_LABELS,
  SURVEY_STATUS_LABELS,
} from '@/domain/labels';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import {
  getGradeAppearance,
  PRIORITY_TONES,
  SEVERITY_TONES,
  STATUS_APPEARANCE,
  URGENCY_TONES,
} from '@/theme/appearance';

import { Badge } from './Badge';

interface StatusBadgeProps {
  status: SurveyStatus;
  isCancelled?: boolean;
}

export function StatusBadge({ status, isCancelled = false }: StatusBadgeProps): ReactElement {
  if (isCancelled) {
    return <Badge label="Cancelled" />;
  }
  return <Badge label={SURVEY_STATUS_LABELS[status]} tone={STATUS_APPEARANCE[status].tone} />;
}

interface GradeBadgeProps {
  grade: number | null;
  notPresent?: boolean;
}

export function GradeBadge({ grade, notPresent = false }: GradeBadgeProps): ReactElement {
  if (notPresent || grade === null) {
    return <Badge label={notPresent ? 'Not present' : 'Not graded'} />;
  }
  return <Badge label={formatGrade(grade)} tone={getGradeAppearance(grade).tone} />;
}

export function SeverityBadge({ severity }: { severity: DampSeverity }): ReactElement {
  return <Badge label={DAMP_SEVERITY_LABELS[severity]} tone={SEVERITY_TONES[severity]} />;
}

export function PriorityBadge({ priority }: { priority: RepairPriority }): ReactElement {
  return <Badge label={REPAIR_PRIORITY_LABELS[priority]} tone={PRIORITY_TONES[priority]} />;
}

export function UrgencyBadge({ urgency }: { urgency: HazardUrgency }): ReactElement {
  return <Badge label={HAZARD_URGENCY_LABELS[urgency]} tone={URGENCY_TONES[urgency]} />;
}

interface DueDateBadgeProps {
  dueDate: string;
  /** A survey that is not open is never late. */
  isOpen?: boolean;
}

export function DueDateBadge({ dueDate, isOpen = true }: DueDateBadgeProps): ReactElement {
  const overdueDayCount = differenceInCalendarDays(useCurrentTime(), parseISO(dueDate));
  if (isOpen && overdueDayCount > 0) {
    return (
      <Badge
        label={`${formatCount(overdueDayCount, 'day')} overdue`}
        tone="error"
        icon="clock-alert-outline"
      />
    );
  }
  if (isOpen && overdueDayCount === 0) {
    return <Badge label="Due today" tone="warning" icon="clock-outline" />;
  }
  return <Badge label={`Due ${formatDate(dueDate, 'dayMonth')}`} icon="calendar" />;
}
