import type { ReferenceData, SurveyDetail } from '@/api';
import { getElementLabel } from '@/domain/labels';
import { findRecord, getElementFindingId } from '@/domain/surveyRecords';
import { saveElementFinding } from '@/services/survey-records/recordWrites';
import type { DeviceStorage } from '@/services/surveyor/deviceStorage';

type ParentId = string | null | undefined;

function findElementKey(survey: SurveyDetail, parentId: ParentId): string | undefined {
  return survey.elementKeys.find((key) => getElementFindingId(survey.id, key) === parentId);
}

/** The name of the room or element, which for an element needs no finding yet. */
export function findParentLabel(
  survey: SurveyDetail,
  referenceData: ReferenceData,
  parentId: ParentId,
): string | undefined {
  const elementKey = parentId && findElementKey(survey, parentId);
  return elementKey
    ? getElementLabel(referenceData, elementKey)
    : survey.dampFindings.find(({ id }) => id === parentId)?.room;
}

/** A photo, hazard or repair may precede the grade, so its element gets a blank finding. */
export async function ensureParentFinding(
  storage: DeviceStorage,
  survey: SurveyDetail,
  parentId: ParentId,
): Promise<void> {
  const elementKey = parentId && findElementKey(survey, parentId);
  if (elementKey && !findRecord(survey, 'element_finding', parentId)) {
    await saveElementFinding(storage, { surveyId: survey.id, elementKey }, {});
  }
}
