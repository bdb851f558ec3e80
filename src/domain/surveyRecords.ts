import { v5 as generateUuidV5 } from 'uuid';

import type { SurveyDetail } from '@/api';
import {
  zDampFindingPayload,
  zElementFindingPayload,
  zHazardPayload,
  zNoAccessVisitPayload,
  zPhotoPayload,
  zRepairLinePayload,
} from '@/api/zod.gen';

export const RECORD_KINDS = {
  element_finding: { listName: 'elementFindings', payloadSchema: zElementFindingPayload },
  damp_finding: { listName: 'dampFindings', payloadSchema: zDampFindingPayload },
  hazard: { listName: 'hazards', payloadSchema: zHazardPayload },
  repair_line: { listName: 'repairLines', payloadSchema: zRepairLinePayload },
  photo: { listName: 'photos', payloadSchema: zPhotoPayload },
  no_access_visit: { listName: 'noAccessVisits', payloadSchema: zNoAccessVisitPayload },
} as const;

export type RecordEntity = keyof typeof RECORD_KINDS;

export type SurveyRecord<Entity extends RecordEntity = RecordEntity> =
  SurveyDetail[(typeof RECORD_KINDS)[Entity]['listName']][number];

/** The fields of a record that its form supplies. */
export type RecordFields<Entity extends RecordEntity> = Omit<
  SurveyRecord<Entity>,
  keyof SurveyRecord
>;

export interface RecordReference<Entity extends RecordEntity = RecordEntity> {
  entity: Entity;
  surveyId: string;
  id: string;
}

/** The id is derived, so that two devices agree on it. */
export function getElementFindingId(surveyId: string, elementKey: string): string {
  return generateUuidV5(elementKey, surveyId);
}

export function findRecord<Entity extends RecordEntity>(
  survey: SurveyDetail,
  entity: Entity,
  id: string,
): SurveyRecord<Entity> | undefined {
  const records: SurveyRecord<Entity>[] = survey[RECORD_KINDS[entity].listName];
  return records.find((record) => record.id === id);
}

export function filterRecords<Survey extends SurveyDetail>(
  survey: Survey,
  predicate: (record: SurveyRecord) => boolean,
): Survey {
  const lists = Object.values(RECORD_KINDS).map(({ listName }) => [
    listName,
    survey[listName].filter(predicate),
  ]);
  return { ...survey, ...Object.fromEntries(lists) };
}

export function omitDeletedRecords<Survey extends SurveyDetail>(survey: Survey): Survey {
  return filterRecords(survey, (record) => !record.deleted);
}

/** After a reassignment, only a photo whose bytes never arrived can be deleted by someone else. */
export function canDeleteRecord(record: SurveyRecord, userId: string): boolean {
  return record.surveyorId === userId || ('remoteKey' in record && record.remoteKey === null);
}
