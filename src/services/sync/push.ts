import { type PullResponse, pushOps, type PushRequest } from '@/api';
import { recordFailedOps, selectAllOps } from '@/core/database/opQueue';
import { readSetting } from '@/core/database/settingsTable';
import { GZIP_BODY_OPTIONS } from '@/core/transport/gzipBody';
import { classifyError, RequestFailure } from '@/core/transport/requestFailure';
import { RECORD_KINDS, type SurveyRecord } from '@/domain/surveyRecords';
import type { SyncOp } from '@/domain/syncOps';

import { buildPushBatches } from './pushBatches';
import { storePushResults } from './pushResults';
import type { SyncContext } from './syncContext';

type RequestOp = PushRequest['ops'][number];

/** Omits the fields of a record that the server derives itself. */
function buildRequestOp({ id, entity, entityId, op, payload }: SyncOp): RequestOp {
  if (entity === 'survey') {
    return { id, entity, entityId, op, payload };
  }
  const fields: Record<string, unknown> = {};
  for (const name in RECORD_KINDS[entity].payloadSchema.shape) {
    fields[name] = payload[name as keyof SurveyRecord];
  }
  return { id, entity, entityId, op, payload: fields } as RequestOp;
}

async function sendBatch(
  { storage, client, signal }: SyncContext,
  batch: SyncOp[],
  since: number | undefined,
): Promise<{ unappliedOps: SyncOp[]; changes: PullResponse | null }> {
  const { data } = await pushOps({
    ...GZIP_BODY_OPTIONS,
    client,
    signal,
    query: { since },
    body: { ops: batch.map(buildRequestOp) },
    validateStatus: (status) => status === 200 || status === 409,
  });
  const resultsById = new Map(data.results.map((result) => [result.id, result]));
  const answers = batch.flatMap((op) => {
    const result = resultsById.get(op.id);
    return result ? [{ op, result }] : [];
  });
  const isFullyAnswered = answers.length === batch.length;
  await storage.database.runTransaction((connection) =>
    storePushResults(connection, answers, isFullyAnswered ? data.changes : null),
  );
  if (!isFullyAnswered) {
    throw new RequestFailure('server', 'The server did not confirm this item.');
  }
  const refusals = answers.filter(({ result }) => result.outcome !== 'applied');
  return { unappliedOps: refusals.map(({ op }) => op), changes: data.changes };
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

/**
 * Sends every pending op, failed ones included. Stores and returns the pull page that came with the
 * last response. Rejects with the last request failure.
 *
 * With `isRetry`, each request carries one survey and asks for no page, so that neither a weak
 * signal nor one survey that the server cannot process blocks the rest.
 */
export async function pushPendingOps(
  context: SyncContext,
  isRetry: boolean,
): Promise<PullResponse | null> {
  const { storage, signal } = context;
  const batches = buildPushBatches(await storage.database.runQuery(selectAllOps), isRetry);
  const cursor = await storage.database.runQuery((connection) =>
    readSetting(connection, 'pullCursor'),
  );
  // When a survey spans batches, its status must not change ahead of an op that was not applied.
  const blockedSurveyIds = new Set<string>();
  let changes: PullResponse | null = null;
  let lastFailure: RequestFailure | undefined;

  for (const candidates of batches) {
    const batch = candidates.filter(
      (op) => op.entity !== 'survey' || !blockedSurveyIds.has(op.surveyId),
    );
    const since = !isRetry && candidates === batches.at(-1) ? cursor : undefined;
    let unappliedOps = batch;
    try {
      ({ unappliedOps, changes } = await sendBatch(context, batch, since));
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
  return changes;
}
