import type { PhotoRecord, ReferenceData, SurveyDetail } from '@/api';

import { getElementLabel, getHazardLabel } from './labels';
import { findParent } from './recordParents';
import type { SurveyRecord } from './surveyRecords';

function getPhotoLabel(
  survey: SurveyDetail,
  photo: PhotoRecord,
  referenceData: ReferenceData,
): string {
  const parent = findParent(survey, photo);
  return parent ? `${getRecordLabel(survey, parent, referenceData)} photo` : 'Survey photo';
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
