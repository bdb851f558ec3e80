import { differenceInMinutes, isSameDay } from 'date-fns';

import type { HazardRecord, RepairLineRecord, SurveyReview } from '@/api';
import { formatDate } from '@/domain/formatting';
import { getRecordLabel } from '@/domain/recordLabels';
import type { SurveyRecord } from '@/domain/surveyRecords';

import type { Review } from './hooks/useReview';

// Forms autosave, so a change soon after recordedAt is part of the first entry.
const MIN_EDIT_DELAY_MINUTES = 10;

function getSurveyorName({ surveyor, formerSurveyors }: SurveyReview, userId: string): string {
  return (formerSurveyors.find(({ id }) => id === userId) ?? surveyor).displayName;
}

/** Says when `record` was edited, and names its surveyors if the survey has had several. */
export function describeAuthorship(review: SurveyReview, record: SurveyRecord): string[] {
  const { recordedAt, updatedAt, surveyorId, updatedById } = record;
  const editText = `edited ${formatDate(updatedAt, isSameDay(updatedAt, recordedAt) ? 'time' : 'dayMonth')}`;
  const parts = review.formerSurveyors.length > 0 ? [getSurveyorName(review, surveyorId)] : [];
  if (updatedById !== surveyorId) {
    parts.push(`${editText} by ${getSurveyorName(review, updatedById)}`);
  } else if (differenceInMinutes(updatedAt, recordedAt) >= MIN_EDIT_DELAY_MINUTES) {
    parts.push(editText);
  }
  return parts;
}

/** Names the element or room that `record` belongs to. Undefined at survey level. */
export function getParentLabel(
  { survey, referenceData }: Review,
  record: HazardRecord | RepairLineRecord,
): string | undefined {
  const findings = [...survey.elementFindings, ...survey.dampFindings];
  const parent = findings.find(({ id }) => id === record.parentId);
  return parent && getRecordLabel(survey, parent, referenceData);
}
