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

function upsertRecords(records: SurveyRecord[], changedRecords: SurveyRecord[]): SurveyRecord[] {
  return [
    ...new Map([...records, ...changedRecords].map((record) => [record.id, record])).values(),
  ];
}

/** Returns `survey` as it is after `ops`. Deleted records remain as tombstones. */
export function applyOps(survey: SurveyDetail, ops: SyncOp[]): SurveyDetail {
  if (ops.length === 0) {
    return survey;
  }
  const statusOps = ops.filter((op) => op.entity === 'survey');
  const recordOps = ops.filter((op) => op.entity !== 'survey');
  const lists = Object.entries(RECORD_KINDS).map(([entity, { listName }]) => {
    const changedRecords = recordOps.filter((op) => op.entity === entity).map((op) => op.payload);
    return [listName, upsertRecords(survey[listName], changedRecords)];
  });
  const result: SurveyDetail = {
    ...statusOps.reduce(applyStatusOp, survey),
    ...Object.fromEntries(lists),
  };
  return {
    ...result,
    repairTotalPence: sumLineTotals(result.repairLines.filter((line) => !line.deleted)),
    noAccessCount: result.noAccessVisits.filter((visit) => !visit.deleted).length,
  };
}
