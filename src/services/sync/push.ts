import { pushOps, type PushRequest } from '@/api';
import { recordFailedOps, selectAllOps } from '@/core/database/opQueue';
import { classifyError, RequestFailure } from '@/core/transport/requestFailure';
import { RECORD_KINDS } from '@/domain/surveyRecords';
import type { SyncOp } from '@/domain/syncOps';

import { buildPushBatches } from './pushBatches';
import { storePushResults } from './pushResults';
import type { SyncContext } from './syncContext';

type RequestOp = PushRequest['ops'][number];

/** Omits the fields of a record that the server derives itself. */
function buildRequestOp({ id, entity, entityId, op, payload }: SyncOp): RequestOp {
  const fields = Object.entries(payload).filter(
    ([name]) => entity === 'survey' || name in RECORD_KINDS[entity].payloadSchema.shape,
  );
  return { id, entity, entityId, op, payload: Object.fromEntries(fields) } as RequestOp;
}

/** Returns the ops that the server refused. */
async function sendBatch(
  { storage, client, signal }: SyncContext,
  batch: SyncOp[],
): Promise<SyncOp[]> {
  const { data } = await pushOps({
    client,
    signal,
    body: { ops: batch.map(buildRequestOp) },
    validateStatus: (status) => status === 200 || status === 409,
  });
  const resultsById = new Map(data.results.map((result) => [result.id, result]));
  const answers = batch.flatMap((op) => {
    const result = resultsById.get(op.id);
    return result ? [{ op, result }] : [];
  });
  await storage.database.runTransaction((connection) => storePushResults(connection, answers));
  if (answers.length < batch.length) {
    throw new RequestFailure('server', 'The server did not confirm this item.');
  }
  return answers.filter(({ result }) => result.outcome !== 'applied').map(({ op }) => op);
}

async function recordBatchFailure(
  { storage }: SyncContext,
  batch: SyncOp[],
  { kind, message }: RequestFailure,
): Promise<void> {
  const state = kind === 'refused' ? 'failed' : 'queued';
  await storage.database.runQuery((connection) =>
    recordFailedOps(
      connection,
      batch.map(({ id }) => ({ id, state, message })),
    ),
  );
}

/** Sends every pending op, failed ones included. Rejects with the last request failure. */
export async function pushPendingOps(context: SyncContext, isolateSurveys: boolean): Promise<void> {
  const { storage, signal } = context;
  const ops = await storage.database.runQuery(selectAllOps);
  // When a survey spans batches, its status must not change ahead of an op that was not applied.
  const blockedSurveyIds = new Set<string>();
  let lastFailure: RequestFailure | undefined;

  for (const candidates of buildPushBatches(ops, isolateSurveys)) {
    const batch = candidates.filter(
      (op) => op.entity !== 'survey' || !blockedSurveyIds.has(op.surveyId),
    );
    let unappliedOps = batch;
    try {
      unappliedOps = await sendBatch(context, batch);
    } catch (error) {
      lastFailure = classifyError(error);
      if (signal.aborted || lastFailure.kind === 'unauthorized' || lastFailure.kind === 'local') {
        throw error;
      }
      await recordBatchFailure(context, batch, lastFailure);
    }
    storage.notifyChanged('sync');
    unappliedOps.forEach((op) => blockedSurveyIds.add(op.surveyId));
    if (lastFailure?.kind === 'unreachable') {
      break;
    }
  }
  if (lastFailure) {
    throw lastFailure;
  }
}
