import { calculateLineTotal } from '@/domain/pricing';
import { filterByParent } from '@/domain/recordParents';
import {
  canDeleteRecord,
  findRecord,
  getElementFindingId,
  omitDeletedRecords,
  type RecordFields,
  type RecordReference,
} from '@/domain/surveyRecords';
import { recordRateUsage } from '@/services/rates/rateQueries';
import type { DeviceStorage } from '@/services/surveyor/deviceStorage';

import { editSurvey } from './surveyTransaction';

export type ElementChanges = Partial<Omit<RecordFields<'element_finding'>, 'element'>>;

const BLANK_ELEMENT_FINDING = {
  grade: null,
  notPresent: false,
  remainingLifeYears: null,
  renewalYear: null,
  notes: '',
};

/** Merges `changes` into the stored finding, so overlapping autosaves cannot undo each other. */
export function saveElementFinding(
  storage: DeviceStorage,
  { surveyId, elementKey }: { surveyId: string; elementKey: string },
  changes: ElementChanges,
): Promise<void> {
  const id = getElementFindingId(surveyId, elementKey);
  return editSurvey(storage, surveyId, (transaction) => {
    const stored = findRecord(omitDeletedRecords(transaction.survey), 'element_finding', id);
    return transaction.saveRecord('element_finding', id, {
      ...(stored ?? BLANK_ELEMENT_FINDING),
      ...changes,
      element: elementKey,
    });
  });
}

/** Creates the record, or replaces its fields. */
export function saveRecord<Entity extends 'damp_finding' | 'hazard' | 'no_access_visit'>(
  storage: DeviceStorage,
  { entity, surveyId, id }: RecordReference<Entity>,
  fields: RecordFields<Entity>,
): Promise<void> {
  return editSurvey(storage, surveyId, (transaction) => transaction.saveRecord(entity, id, fields));
}

/** Merges `changes` into the stored record. Does nothing once that record is deleted. */
export function updateRecord<Entity extends 'damp_finding' | 'photo'>(
  storage: DeviceStorage,
  { entity, surveyId, id }: RecordReference<Entity>,
  changes: Partial<RecordFields<Entity>>,
): Promise<void> {
  return editSurvey(storage, surveyId, async (transaction) => {
    const stored = findRecord(omitDeletedRecords(transaction.survey), entity, id);
    if (stored) {
      await transaction.saveRecord(entity, id, { ...stored, ...changes });
    }
  });
}

export function saveRepairLine(
  storage: DeviceStorage,
  { surveyId, id }: Omit<RecordReference, 'entity'>,
  fields: Omit<RecordFields<'repair_line'>, 'lineTotalPence'>,
): Promise<void> {
  return editSurvey(storage, surveyId, async (transaction) => {
    const lineTotalPence = calculateLineTotal(fields);
    await transaction.saveRecord('repair_line', id, { ...fields, lineTotalPence });
    await recordRateUsage(transaction.connection, fields.code);
  });
}

/** Also deletes the record's photos. Its hazards and repair lines stay, at survey level. */
export function deleteRecord(
  storage: DeviceStorage,
  { entity, surveyId, id }: RecordReference,
): Promise<void> {
  return editSurvey(storage, surveyId, async (transaction) => {
    const survey = omitDeletedRecords(transaction.survey);
    const record = findRecord(survey, entity, id);
    if (!record) {
      return;
    }
    if (!canDeleteRecord(record, storage.userId)) {
      throw new Error(`${entity} ${id} was recorded by another surveyor`);
    }
    await transaction.deleteRecord(entity, record);
    for (const photo of filterByParent(survey.photos, id)) {
      if (canDeleteRecord(photo, storage.userId)) {
        await transaction.deleteRecord('photo', photo);
      }
    }
  });
}
