import type { PhotoParentType, SurveyDetail } from '@/api';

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

/** A record whose parent is missing or deleted belongs to the survey itself. */
export function isSurveyLevel(
  survey: ParentRecords,
  { parentType, parentId }: ChildRecord,
): boolean {
  if (parentType === null || parentType === 'survey') {
    return true;
  }
  return !survey[PARENT_LIST_NAMES[parentType]].some(({ id }) => id === parentId);
}
