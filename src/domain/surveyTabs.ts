import type { SurveyStatus, SurveySummary } from '@/api';

import { SURVEY_TYPE_LABELS } from './labels';
import type { LocalSurveySummary } from './localSurvey';

export type SurveyTab = 'toDo' | 'inProgress' | 'completed';

const TABS_BY_STATUS: Record<SurveyStatus, SurveyTab> = {
  returned: 'toDo',
  assigned: 'toDo',
  in_progress: 'inProgress',
  completed: 'completed',
  approved: 'completed',
};

const MAX_DUE_DATE = '9999-12-31';

const naturalCollator = new Intl.Collator('en-GB', { numeric: true });

function compareByVisitOrder(first: LocalSurveySummary, second: LocalSurveySummary): number {
  return (
    Number(second.status === 'returned') - Number(first.status === 'returned') ||
    Date.parse(first.dueDate ?? MAX_DUE_DATE) - Date.parse(second.dueDate ?? MAX_DUE_DATE) ||
    naturalCollator.compare(first.property.postcode, second.property.postcode) ||
    naturalCollator.compare(first.property.address, second.property.address)
  );
}

function compareByLatestCompletion(first: SurveySummary, second: SurveySummary): number {
  return (
    Date.parse(second.completedAt ?? second.updatedAt) -
    Date.parse(first.completedAt ?? first.updatedAt)
  );
}

export function groupSurveysByTab(
  surveys: LocalSurveySummary[],
): Record<SurveyTab, LocalSurveySummary[]> {
  const filterByTab = (tab: SurveyTab) =>
    surveys.filter(({ status }) => TABS_BY_STATUS[status] === tab);
  return {
    toDo: filterByTab('toDo').sort(compareByVisitOrder),
    inProgress: filterByTab('inProgress').sort(compareByVisitOrder),
    completed: filterByTab('completed').sort(compareByLatestCompletion),
  };
}

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[\s.,/()-]+/);
}

/** Matches the starts of words in any order, ignoring case, accents and punctuation. */
export function matchesSearch({ property, type }: LocalSurveySummary, searchText: string): boolean {
  const codes = [property.postcode, property.reference];
  const surveyWords = [
    ...[property.address, SURVEY_TYPE_LABELS[type], ...codes].flatMap(splitWords),
    ...codes.map((code) => splitWords(code).join('')),
  ];
  return splitWords(searchText).every((prefix) =>
    surveyWords.some((word) => word.startsWith(prefix)),
  );
}

/** The administrator's comment applies until the survey is completed again. */
export function getOpenReturnComment({ status, returnComment }: SurveySummary): string | null {
  return TABS_BY_STATUS[status] === 'completed' ? null : returnComment;
}
