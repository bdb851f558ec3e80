import type { SurveyStatus, SurveySummary } from '@/api';

export const OPEN_STATUSES: SurveyStatus[] = ['assigned', 'in_progress', 'returned'];

export function isSurveyOpen({ status, cancelledAt }: SurveySummary): boolean {
  return OPEN_STATUSES.includes(status) && cancelledAt === null;
}

export function isAwaitingReview({ status, cancelledAt }: SurveySummary): boolean {
  return status === 'completed' && cancelledAt === null;
}
