import type { OpResult, PullResponse, SurveyDetail } from '@/api';
import { deleteOps, recordFailedOps, selectSurveyOps } from '@/core/database/opQueue';
import { requeueRejectedUploads } from '@/core/database/photoFileTable';
import type { SqlConnection } from '@/core/database/sqlConnection';
import { selectSurvey, updateConflictNotice, upsertServerCopy } from '@/core/database/surveyTable';
import { groupBy } from '@/domain/groupBy';
import { findRecord } from '@/domain/surveyRecords';
import { applyOps, type SyncOp } from '@/domain/syncOps';

import { storePage } from './pull';

export interface AnsweredOp {
  op: SyncOp;
  result: OpResult;
}

/** After a lost response, a pull can store a newer row before the op's replay is applied. */
function isNewerThanServerCopy(op: SyncOp, serverCopy: SurveyDetail): boolean {
  if (op.entity === 'survey') {
    return op.payload.version >= serverCopy.version;
  }
  const stored = findRecord(serverCopy, op.entity, op.entityId);
  return !stored || Date.parse(op.payload.updatedAt) > Date.parse(stored.updatedAt);
}

function listAppliedOps(answers: AnsweredOp[]): SyncOp[] {
  return answers.filter(({ result }) => result.outcome === 'applied').map(({ op }) => op);
}

function mergeAppliedOps(serverCopy: SurveyDetail, answers: AnsweredOp[] = []): SurveyDetail {
  const newerOps = listAppliedOps(answers).filter((op) => isNewerThanServerCopy(op, serverCopy));
  return applyOps(serverCopy, newerOps);
}

async function storeConflict(
  connection: SqlConnection,
  surveyId: string,
  conflict: OpResult,
): Promise<void> {
  const pendingOps = await selectSurveyOps(connection, surveyId);
  const statusOps = pendingOps.filter((op) => op.entity === 'survey');
  await deleteOps(connection, statusOps);
  await updateConflictNotice(connection, surveyId, conflict.error?.message ?? null);
}

/** `page` came with `answers`, and omits the records that the server stored as they were sent. */
export async function storePushResults(
  connection: SqlConnection,
  answers: AnsweredOp[],
  page: PullResponse | null,
): Promise<void> {
  await updateOpQueue(connection, answers);
  const answersBySurvey = groupBy(answers, ({ op }) => op.surveyId);
  for (const [surveyId, surveyAnswers] of answersBySurvey) {
    const conflict = surveyAnswers.find(({ result }) => result.outcome === 'conflict')?.result;
    if (conflict) {
      await storeConflict(connection, surveyId, conflict);
    }
    const isInPage = page?.surveys.some(({ id }) => id === surveyId);
    // The surveyor can discard a survey while its ops are in flight.
    const stored = isInPage ? null : await selectSurvey(connection, surveyId);
    if (stored) {
      const serverCopy = mergeAppliedOps(stored.serverCopy, surveyAnswers);
      await upsertServerCopy(connection, { ...serverCopy, ...conflict?.currentSurvey });
    }
  }

  if (page) {
    const surveys = page.surveys.map((survey) =>
      mergeAppliedOps(survey, answersBySurvey.get(survey.id)),
    );
    await storePage(connection, { ...page, surveys });
  }
}

async function updateOpQueue(connection: SqlConnection, answers: AnsweredOp[]): Promise<void> {
  const appliedOps = listAppliedOps(answers);
  await deleteOps(connection, appliedOps);
  // The server refuses a photo's bytes until it has the record.
  await requeueRejectedUploads(
    connection,
    appliedOps.map((op) => op.entityId),
  );
  await recordFailedOps(
    connection,
    answers
      .filter(({ result }) => result.outcome === 'rejected')
      .map(({ op, result }) => ({
        id: op.id,
        state: 'rejected',
        message: result.error?.message ?? '',
      })),
  );
}
