import type { RejectedWork, SurveySummary } from '@/api';
import { formatCount } from '@/domain/formatting';
import type { Tone } from '@/theme/tokens';

export function describeRejectedWork(work: RejectedWork): string {
  const itemCount = formatCount(work.recordIds.length, 'item');
  const summary = `${work.surveyorName}’s phone holds ${itemCount} that could not be added to the survey`;
  return work.safetySummaries.length === 0
    ? `${summary}.`
    : `${summary}, including: ${work.safetySummaries.join('; ')}.`;
}

export function getRejectedWorkTone({ safetySummaries }: RejectedWork): Tone {
  return safetySummaries.length > 0 ? 'error' : 'warning';
}

/** Says what the administrator must do for the server to accept `work`. */
export function describeRecovery(
  { surveyorId, surveyorName }: RejectedWork,
  survey: Pick<SurveySummary, 'status' | 'surveyorId'>,
): string {
  if (survey.status === 'approved') {
    return `An approved survey cannot change, so ask ${surveyorName} for the details.`;
  }
  const isReassigned = survey.surveyorId !== surveyorId;
  if (survey.status === 'completed') {
    return `To receive the work, return the survey${isReassigned ? ', then assign it back' : ''} to ${surveyorName}.`;
  }
  return isReassigned
    ? `To receive the work, assign the survey back to ${surveyorName}.`
    : 'The work will arrive when the phone next syncs.';
}
