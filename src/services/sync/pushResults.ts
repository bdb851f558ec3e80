import type { OpResult, SurveyDetail } from '@/api';
import { deleteOps, recordFailedOps, selectSurveyOps } from '@/core/database/opQueue';
import { requeueRejectedUploads } from '@/core/database/photoFileTable';
import type { SqlConnection } from '@/core/database/sqlConnection';
import { selectSurvey, updateConflictNotice, upsertServerCopy } from '@/core/database/surveyTable';
import { groupBy } from '@/domain/groupBy';
import { findRecord } from '@/domain/surveyRecords';
import { applyOps, type SyncOp } from '@/domain/syncOps';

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

async function storeSurveyResults(
  connection: SqlConnection,
  serverCopy: SurveyDetail,
  answers: AnsweredOp[],
): Promise<void> {
  const appliedOps = answers
    .filter(({ result }) => result.outcome === 'applied')
    .map(({ op }) => op);
  const newerOps = appliedOps.filter((op) => isNewerThanServerCopy(op, serverCopy));
  const conflict = answers.find(({ result }) => result.outcome === 'conflict')?.result;
  await deleteOps(connection, appliedOps);
  // The server refuses a photo's bytes until it has the record.
  await requeueRejectedUploads(
    connection,
    appliedOps.map((op) => op.entityId),
  );
  await upsertServerCopy(connection, {
    ...applyOps(serverCopy, newerOps),
    ...conflict?.currentSurvey,
  });

  if (conflict) {
    const pendingOps = await selectSurveyOps(connection, serverCopy.id);
    const statusOps = pendingOps.filter((op) => op.entity === 'survey');
    await deleteOps(connection, statusOps);
    await updateConflictNotice(connection, serverCopy.id, conflict.error?.message ?? null);
  }
}

export async function storePushResults(
  connection: SqlConnection,
  answers: AnsweredOp[],
): Promise<void> {
  for (const [surveyId, surveyAnswers] of groupBy(answers, ({ op }) => op.surveyId)) {
    // The surveyor can discard a survey while its ops are in flight.
    const stored = await selectSurvey(connection, surveyId);
    if (stored) {
      await storeSurveyResults(connection, stored.serverCopy, surveyAnswers);
    }
  }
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
