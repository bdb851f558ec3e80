import type { OpResult, PushRequest, RateItemSummary, SurveyDetail } from '@/api';
import { zSurveySummary } from '@/api/zod.gen';
import { listCompletionIssues } from '@/domain/completion';
import { calculateLineTotal } from '@/domain/pricing';
import { findRecord, omitDeletedRecords, RECORD_KINDS } from '@/domain/surveyRecords';
import { applyOps, type SyncOp } from '@/domain/syncOps';

import type { FakeDatabase } from './fakeDatabase';

type RequestOp = PushRequest['ops'][number];
type Decision = Pick<OpResult, 'outcome' | 'error'>;

const ERROR_MESSAGES = {
  not_found: 'This survey could not be found.',
  invalid_input: 'This value is not valid.',
  survey_reassigned: 'This survey is now assigned to someone else.',
  survey_read_only: 'This survey has already been completed.',
  version_conflict: 'This survey was changed elsewhere.',
  rejected_records: 'This survey was not completed, because one of its items could not be sent.',
  incomplete: 'This survey was not completed.',
};

const APPLIED: Decision = { outcome: 'applied', error: null };

function refuseOp(outcome: Decision['outcome'], code: keyof typeof ERROR_MESSAGES): Decision {
  return { outcome, error: { code, message: ERROR_MESSAGES[code] } };
}

function priceLine({ code, description, unit, ratePence }: RateItemSummary, quantity: string) {
  const lineTotalPence = calculateLineTotal({ unitRatePence: ratePence, quantity });
  return { code, description, unit, unitRatePence: ratePence, lineTotalPence };
}

function applyStatusOp(
  database: FakeDatabase,
  survey: SurveyDetail,
  op: Extract<RequestOp, { entity: 'survey' }>,
  followsRejection: boolean,
): Decision {
  if (database.appliedStatusOpIds.has(op.id)) {
    return APPLIED;
  }
  if (survey.surveyorId !== database.user.id) {
    return refuseOp('rejected', 'survey_reassigned');
  }
  if (op.payload.version !== survey.version) {
    return refuseOp('conflict', 'version_conflict');
  }
  const isCompletion = op.payload.status === 'completed';
  if (isCompletion && followsRejection) {
    return refuseOp('conflict', 'rejected_records');
  }
  if (isCompletion && listCompletionIssues(omitDeletedRecords(survey)).length > 0) {
    return refuseOp('conflict', 'incomplete');
  }
  database.appliedStatusOpIds.add(op.id);
  const cancelledAt = isCompletion ? null : survey.cancelledAt;
  database.updateSurvey(survey.id, { ...applyOps(survey, [op as SyncOp]), cancelledAt });
  return APPLIED;
}

function applyRecordOp(
  database: FakeDatabase,
  survey: SurveyDetail,
  op: Exclude<RequestOp, { entity: 'survey' }>,
): Decision {
  const { data: fields } = RECORD_KINDS[op.entity].payloadSchema.safeParse(op.payload);
  const rateItem =
    op.entity === 'repair_line' ? database.findRateItem(op.payload.rateItemId) : null;
  if (fields === undefined || rateItem === undefined) {
    return refuseOp('rejected', 'invalid_input');
  }
  const stored = findRecord(survey, op.entity, op.entityId);
  if (stored && Date.parse(stored.updatedAt) >= Date.parse(fields.updatedAt)) {
    return APPLIED;
  }
  if (survey.surveyorId !== database.user.id) {
    return refuseOp('rejected', 'survey_reassigned');
  }
  if (survey.status === 'completed' || survey.status === 'approved') {
    return refuseOp('rejected', 'survey_read_only');
  }
  const payload = {
    ...(op.entity === 'photo' && { remoteKey: null }),
    surveyorId: database.user.id,
    ...stored,
    ...fields,
    ...(rateItem && op.entity === 'repair_line' && priceLine(rateItem, op.payload.quantity)),
    id: op.entityId,
    updatedById: database.user.id,
    recordedAt: stored?.recordedAt ?? fields.recordedAt,
    deleted: op.op === 'delete',
  };
  database.updateSurvey(survey.id, applyOps(survey, [{ ...op, payload } as SyncOp]));
  return APPLIED;
}

export function handlePush(database: FakeDatabase, { ops }: PushRequest): OpResult[] {
  const surveyIdsWithRejection = new Set<string>();
  return ops.map((op) => {
    const survey = database.getSurvey(op.entity === 'survey' ? op.entityId : op.payload.surveyId);
    if (!survey) {
      return { id: op.id, ...refuseOp('rejected', 'not_found'), currentSurvey: null };
    }
    const decision =
      op.entity === 'survey'
        ? applyStatusOp(database, survey, op, surveyIdsWithRejection.has(survey.id))
        : applyRecordOp(database, survey, op);
    if (decision.outcome === 'applied') {
      database.markSurveyChanged(survey.id);
    } else if (decision.outcome === 'rejected') {
      surveyIdsWithRejection.add(survey.id);
    }
    const currentSurvey = decision.outcome === 'conflict' ? zSurveySummary.parse(survey) : null;
    return { id: op.id, ...decision, currentSurvey };
  });
}
