import type { DampFindingRecord, ElementFindingRecord, PreviousGrade, SurveyDetail } from '@/api';

import { formatCount, formatDate, joinDetails } from './formatting';
import { DAMP_CAUSE_LABELS, formatGrade } from './labels';
import { filterByParent } from './recordParents';

/** "2 photos · 1 repair", or an empty string when the record has nothing linked to it. */
export function describeLinkedRecords(survey: SurveyDetail, parentId: string): string {
  const counts = {
    photo: filterByParent(survey.photos, parentId).length,
    repair: filterByParent(survey.repairLines, parentId).length,
    hazard: filterByParent(survey.hazards, parentId).length,
  };
  return joinDetails(
    ...Object.entries(counts).map(([noun, count]) => count > 0 && formatCount(count, noun)),
  );
}

export function describePreviousGrade({ grade, completedAt }: PreviousGrade): string {
  return `Last survey: ${formatGrade(grade)}, ${formatDate(completedAt, 'monthYear')}`;
}

export function describeElement(survey: SurveyDetail, finding: ElementFindingRecord): string {
  const { id, remainingLifeYears, notes } = finding;
  return joinDetails(
    remainingLifeYears !== null && `${formatCount(remainingLifeYears, 'year')} left`,
    describeLinkedRecords(survey, id),
    notes.trim() !== '' && 'Notes',
  );
}

export function describeRoom(survey: SurveyDetail, room: DampFindingRecord): string {
  const { id, severity, areaM2, cause, humidityPct } = room;
  return joinDetails(
    areaM2 !== null && `${areaM2} m²`,
    severity === 'none' && 'No damp found',
    severity !== 'none' && (cause === 'unknown' ? 'Cause unknown' : DAMP_CAUSE_LABELS[cause]),
    humidityPct !== null && `${humidityPct}%`,
    describeLinkedRecords(survey, id),
  );
}
