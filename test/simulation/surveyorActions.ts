import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { selectSurveyOps } from '@/core/database/opQueue';
import { requireSurvey } from '@/core/database/surveyTable';
import { listCompletionIssues } from '@/domain/completion';
import { getReadOnlyReason, type LocalSurvey } from '@/domain/localSurvey';
import {
  canDeleteRecord,
  RECORD_KINDS,
  type RecordEntity,
  type SurveyRecord,
} from '@/domain/surveyRecords';
import { getRateSetAvailability, searchRateItems } from '@/services/rates/rateQueries';
import * as writes from '@/services/survey-records/recordWrites';
import { applyPendingOps } from '@/services/survey-records/surveyQueries';
import { completeSurvey } from '@/services/survey-records/surveyStatus';

import type { SeededRandom } from './seededRandom';
import type { SimulationState } from './simulationState';
import { RECORD_FIELDS } from '../builders/surveys';
import { listComparableRecords } from '../device/comparableRecords';
import type { TestDevice } from '../device/testDevice';

interface EditContext {
  random: SeededRandom;
  device: TestDevice;
  survey: LocalSurvey;
  /** Unique to this edit. */
  notes: string;
}

/** Picks an existing record to edit, or a new one. */
function pickReference({ random, survey }: EditContext, records: SurveyRecord[]) {
  return {
    surveyId: survey.id,
    id: random.pickItem([randomUUID(), ...records.map(({ id }) => id)]),
  };
}

async function gradeElement({ random, device, survey, notes }: EditContext, elementKey?: string) {
  elementKey ??= random.pickItem(survey.elementKeys.slice(0, 2));
  if (elementKey) {
    const changes = { grade: 1 + random.drawInteger(4), notes };
    await writes.saveElementFinding(device.storage, { surveyId: survey.id, elementKey }, changes);
  }
}

async function saveRoom(context: EditContext) {
  const { random, device, survey, notes } = context;
  await writes.saveRecord(
    device.storage,
    { entity: 'damp_finding', ...pickReference(context, survey.dampFindings) },
    {
      ...RECORD_FIELDS.damp_finding,
      severity: random.pickItem(['minor', 'severe'] as const),
      notes,
    },
  );
}

async function saveHazard(context: EditContext) {
  const { surveyId, id } = pickReference(context, context.survey.hazards);
  await context.device.saveHazard(surveyId, { id, description: context.notes });
}

async function saveNoAccessVisit(context: EditContext) {
  await writes.saveRecord(
    context.device.storage,
    { entity: 'no_access_visit', ...pickReference(context, context.survey.noAccessVisits) },
    { reason: 'refused', notes: context.notes },
  );
}

async function saveRepairLine(context: EditContext) {
  const { random, device, survey, notes } = context;
  const [item] = await device.runQuery(async (connection) => {
    const rates = await getRateSetAvailability(connection, survey.rateSetId);
    return rates.kind === 'ready'
      ? (await searchRateItems(connection, rates.rateSet.id, 'wall')).items
      : [];
  });
  if (item) {
    await writes.saveRepairLine(device.storage, pickReference(context, survey.repairLines), {
      ...RECORD_FIELDS.repair_line,
      rateItemId: item.id,
      unitRatePence: item.ratePence,
      quantity: String((1 + random.drawInteger(2000)) / 100),
      notes,
    });
  }
}

async function addPhoto({ device, survey, notes }: EditContext, parentId: string | null = null) {
  await device.addPhoto(survey.id, {
    caption: notes,
    parentType: parentId ? 'damp' : 'survey',
    parentId,
  });
}

async function editCaption(context: EditContext) {
  const reference = { entity: 'photo', ...pickReference(context, context.survey.photos) } as const;
  await writes.updateRecord(context.device.storage, reference, { caption: context.notes });
}

async function deleteRecord({ random, device, survey }: EditContext) {
  const candidates = Object.entries(RECORD_KINDS).flatMap(([entity, { listName }]) =>
    survey[listName]
      .filter((record) => canDeleteRecord(record, device.storage.userId))
      .map(({ id }) => ({ entity: entity as RecordEntity, surveyId: survey.id, id })),
  );
  if (candidates.length > 0) {
    await writes.deleteRecord(device.storage, random.pickItem(candidates));
  }
}

async function resolveIssuesAndComplete(context: EditContext) {
  const { device, survey } = context;
  for (const issue of listCompletionIssues(survey)) {
    if (issue.kind === 'ungraded_element') {
      await gradeElement(context, issue.elementKey);
    } else if (issue.kind === 'missing_photo') {
      await addPhoto(context, issue.dampFindingId);
    } else {
      await (issue.kind === 'no_rooms' ? saveRoom(context) : saveRepairLine(context));
    }
  }
  if (listCompletionIssues(await device.getSurvey(survey.id)).length === 0) {
    await completeSurvey(device.storage, survey.id);
  }
}

const EDITS = [
  gradeElement,
  saveRoom,
  saveHazard,
  saveNoAccessVisit,
  saveRepairLine,
  addPhoto,
  editCaption,
  deleteRecord,
  resolveIssuesAndComplete,
];

/** Includes tombstones. */
export function listDeviceRecords(device: TestDevice, surveyId: string): Promise<SurveyRecord[]> {
  return device.runQuery(async (connection) => {
    const stored = await requireSurvey(connection, surveyId);
    return listComparableRecords(
      applyPendingOps(stored, await selectSurveyOps(connection, surveyId)),
    );
  });
}

/** Makes up to three edits to one survey that `device` can edit, and logs what they saved. */
export async function editRandomSurvey(state: SimulationState, device: TestDevice) {
  const { random } = state;
  const surveyId = random.pickItem(state.surveyIds);
  for (let remainingCount = 1 + random.drawInteger(3); remainingCount > 0; remainingCount--) {
    const survey = await device.getSurvey(surveyId);
    if (!survey || getReadOnlyReason(survey) !== null) {
      return;
    }
    const recordsBefore = await listDeviceRecords(device, surveyId);
    await random.pickItem(EDITS)({ random, device, survey, notes: randomUUID() });
    for (const record of await listDeviceRecords(device, surveyId)) {
      if (!recordsBefore.some((recordBefore) => isDeepStrictEqual(recordBefore, record))) {
        state.savedWrites.push({ device, record });
      }
    }
  }
}
