import type { SurveyDetail, SurveyStatus, SurveySummary, UserProfile } from '@/api';

export const OPEN_STATUSES: SurveyStatus[] = ['assigned', 'in_progress', 'returned'];

export function isSurveyOpen({ status, cancelledAt }: SurveySummary): boolean {
  return OPEN_STATUSES.includes(status) && cancelledAt === null;
}

export function isAwaitingReview({ status, cancelledAt }: SurveySummary): boolean {
  return status === 'completed' && cancelledAt === null;
}

export function countMissingPhotos({ photos }: SurveyDetail): number {
  return photos.filter(({ remoteKey }) => remoteKey === null).length;
}

export function isActiveSurveyor({ active, role }: UserProfile): boolean {
  return active && role === 'surveyor';
}
