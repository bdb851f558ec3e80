import type { SurveyDetail, SurveyStatusPayload } from '@/api';

import { sumLineTotals } from './pricing';
import { RECORD_KINDS, type RecordEntity, type SurveyRecord } from './surveyRecords';

interface BaseOp {
  id: string;
  entityId: string;
  surveyId: string;
  createdAt: string;
}

export interface StatusOp extends BaseOp {
  entity: 'survey';
  op: 'upsert';
  payload: SurveyStatusPayload;
}

export interface RecordOp extends BaseOp {
  entity: RecordEntity;
  op: 'upsert' | 'delete';
  payload: SurveyRecord;
}

export type SyncOp = StatusOp | RecordOp;

function applyStatusOp(survey: SurveyDetail, { payload }: StatusOp): SurveyDetail {
  const changes =
    payload.status === 'completed'
      ? { completedAt: payload.statusChangedAt, returnComment: null }
      : {
          startedAt: survey.startedAt ?? payload.statusChangedAt,
          rateSetId: survey.rateSetId ?? payload.rateSetId ?? null,
        };
  return { ...survey, ...changes, status: payload.status, version: payload.version + 1 };
}

function upsertRecord(records: SurveyRecord[], record: SurveyRecord): SurveyRecord[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((existing) => (existing.id === record.id ? record : existing))
    : [...records, record];
}

function applyOp(survey: SurveyDetail, op: SyncOp): SurveyDetail {
  if (op.entity === 'survey') {
    return applyStatusOp(survey, op);
  }
  const { listName } = RECORD_KINDS[op.entity];
  return { ...survey, [listName]: upsertRecord(survey[listName], op.payload) };
}

/** Returns `survey` as it is after `ops`. Deleted records remain as tombstones. */
export function applyOps(survey: SurveyDetail, ops: SyncOp[]): SurveyDetail {
  const result = ops.reduce(applyOp, survey);
  return {
    ...result,
    repairTotalPence: sumLineTotals(result.repairLines.filter((line) => !line.deleted)),
    noAccessCount: result.noAccessVisits.filter((visit) => !visit.deleted).length,
  };
}
