import { differenceInCalendarDays, differenceInMinutes, parseISO } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

import type { HazardCaseKind, HazardCaseStep, HazardCaseSummary } from '@/api';

import { formatCount, formatDate, joinDetails } from './formatting';
import { DAMP_CAUSE_LABELS } from './labels';

export const HAZARD_CASE_KIND_LABELS: Record<HazardCaseKind, string> = {
  emergency: 'Emergency',
  significant: 'Significant',
  severe_damp: 'Severe damp',
};

export const STEP_LABELS: Record<HazardCaseStep['name'], string> = {
  madeSafe: 'Made safe',
  summarySent: 'Written summary sent to the tenant',
  preventativeWorkBegun: 'Preventative work begun',
};

export interface Deadline {
  state: 'overdue' | 'imminent' | 'upcoming';
  /** A lower-case phrase, such as "due today" or "2 days late". */
  text: string;
}

/** Rounds down, so the time left is never overstated. */
function formatMinutes(minuteCount: number): string {
  if (minuteCount < minutesInHour) {
    return formatCount(minuteCount, 'minute');
  }
  if (minuteCount < 2 * minutesInDay) {
    return formatCount(Math.floor(minuteCount / minutesInHour), 'hour');
  }
  return formatCount(Math.floor(minuteCount / minutesInDay), 'day');
}

export function describeDueTime(dueAt: string, now: Date): Deadline {
  const duration = formatMinutes(Math.abs(differenceInMinutes(parseISO(dueAt), now)));
  return now > parseISO(dueAt)
    ? { state: 'overdue', text: `${duration} late` }
    : { state: 'imminent', text: `${duration} left` };
}

function describeDueDate(dueDate: string, now: Date): Deadline {
  const overdueDayCount = differenceInCalendarDays(now, parseISO(dueDate));
  if (overdueDayCount > 0) {
    return { state: 'overdue', text: `${formatCount(overdueDayCount, 'day')} late` };
  }
  return overdueDayCount === 0
    ? { state: 'imminent', text: 'due today' }
    : { state: 'upcoming', text: `due ${formatDate(dueDate, 'dayMonth')}` };
}

/** Describes the target of `step` as it stands at `now`. Returns null if it has no target. */
export function describeDeadline({ dueAt, dueDate }: HazardCaseStep, now: Date): Deadline | null {
  if (dueAt !== null) {
    return describeDueTime(dueAt, now);
  }
  return dueDate === null ? null : describeDueDate(dueDate, now);
}

/** "Kitchen, Hall · Rising". Rooms that are no longer severe appear only if none is severe. */
export function describeDampRooms({ dampFindings }: HazardCaseSummary): string {
  const severeFindings = dampFindings.filter(
    ({ severity, deleted }) => severity === 'severe' && !deleted,
  );
  const findings = severeFindings.length > 0 ? severeFindings : dampFindings;
  const causes = new Set(
    findings
      .filter(({ cause }) => cause !== 'unknown')
      .map(({ cause }) => DAMP_CAUSE_LABELS[cause]),
  );
  return joinDetails(findings.map(({ room }) => room).join(', '), [...causes].join(', '));
}

export function hasTarget({ dueAt, dueDate }: HazardCaseStep): boolean {
  return dueAt !== null || dueDate !== null;
}
