import type { PhotoParentType, SurveyDetail } from '@/api';

import type { SurveyRecord } from './surveyRecords';

type ParentRecords = Pick<
  SurveyDetail,
  'elementFindings' | 'dampFindings' | 'hazards' | 'repairLines' | 'noAccessVisits'
>;

interface ChildRecord {
  parentType: PhotoParentType | null;
  parentId: string | null;
}

const PARENT_LIST_NAMES = {
  element: 'elementFindings',
  damp: 'dampFindings',
  hazard: 'hazards',
  repair: 'repairLines',
  no_access: 'noAccessVisits',
} as const;

export function filterByParent<Child extends ChildRecord>(
  records: Child[],
  parentId: string,
): Child[] {
  return records.filter((record) => record.parentId === parentId);
}

export function findParent(
  survey: ParentRecords,
  { parentType, parentId }: ChildRecord,
): SurveyRecord | undefined {
  if (parentType === null || parentType === 'survey') {
    return undefined;
  }
  return survey[PARENT_LIST_NAMES[parentType]].find(({ id }) => id === parentId);
}

/** A record whose parent is missing or deleted belongs to the survey itself. */
export function isSurveyLevel(survey: ParentRecords, record: ChildRecord): boolean {
  return findParent(survey, record) === undefined;
}
