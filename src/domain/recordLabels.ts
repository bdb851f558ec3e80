import type { PhotoRecord, ReferenceData, SurveyDetail } from '@/api';

import { getElementLabel, getHazardLabel } from './labels';
import { findRecord, type SurveyRecord } from './surveyRecords';

const PARENT_ENTITIES = {
  element: 'element_finding',
  damp: 'damp_finding',
  hazard: 'hazard',
  repair: 'repair_line',
  no_access: 'no_access_visit',
} as const;

function getPhotoLabel(survey: SurveyDetail, photo: PhotoRecord, data: ReferenceData): string {
  const { parentType, parentId } = photo;
  const parent =
    parentType !== 'survey' &&
    parentId &&
    findRecord(survey, PARENT_ENTITIES[parentType], parentId);
  return parent ? `${getRecordLabel(survey, parent, data)} photo` : 'Survey photo';
}

/** Names a record in the surveyor's words: "Kitchen", "Bedroom 2 photo", "Repair D41010". */
export function getRecordLabel(
  survey: SurveyDetail,
  record: SurveyRecord,
  referenceData: ReferenceData,
): string {
  if ('element' in record) {
    return getElementLabel(referenceData, record.element);
  }
  if ('room' in record) {
    return record.room;
  }
  if ('category' in record) {
    return getHazardLabel(referenceData, record.category);
  }
  if ('code' in record) {
    return `Repair ${record.code}`;
  }
  return 'takenAt' in record ? getPhotoLabel(survey, record, referenceData) : 'No-access visit';
}
