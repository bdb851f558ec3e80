import type { SyncOp } from '@/domain/syncOps';

import {
  type DeliveryStatus,
  FAILED_ATTEMPT_ASSIGNMENTS,
  type FailedAttempt,
} from './deliveryState';
import type { SqlConnection, SqlValue } from './sqlConnection';

export type QueuedOp = SyncOp & DeliveryStatus;

async function selectOps(
  connection: SqlConnection,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<QueuedOp[]> {
  // One JSON value is much faster to read than a row for each op.
  const rows = await connection.getAllAsync<{ document: string }>(
    `SELECT json_group_array(json_object(
       'id', id, 'surveyId', survey_id, 'entity', entity, 'entityId', entity_id, 'op', op,
       'payload', json(payload), 'createdAt', created_at,
       'state', state, 'attempts', attempts, 'lastError', last_error
     ) ORDER BY queue_index) AS document
     FROM sync_ops WHERE ${condition}`,
    parameters,
  );
  return rows.flatMap((row) => JSON.parse(row.document));
}

export function selectAllOps(connection: SqlConnection): Promise<QueuedOp[]> {
  return selectOps(connection, 'true');
}

export function selectSurveyOps(connection: SqlConnection, surveyId: string): Promise<QueuedOp[]> {
  return selectOps(connection, 'survey_id = ?', [surveyId]);
}

/** Selects the ops that affect a survey's summary. */
export function selectSummaryOps(connection: SqlConnection): Promise<QueuedOp[]> {
  return selectOps(connection, "entity IN ('survey', 'no_access_visit')");
}

/** A record's new op takes the queue index of its pending op, so it stays ahead of a completion. */
export async function enqueueOp(connection: SqlConnection, op: SyncOp): Promise<void> {
  await connection.runAsync(
    `INSERT INTO sync_ops (id, survey_id, entity, entity_id, op, created_at, payload)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (entity_id) WHERE entity <> 'survey' DO UPDATE SET
       id = excluded.id, op = excluded.op, created_at = excluded.created_at,
       payload = excluded.payload, attempts = 0, state = 'queued', last_error = NULL`,
    [op.id, op.surveyId, op.entity, op.entityId, op.op, op.createdAt, JSON.stringify(op.payload)],
  );
}

export async function deleteOps(connection: SqlConnection, ops: SyncOp[]): Promise<void> {
  await connection.runAsync('DELETE FROM sync_ops WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ops.map(({ id }) => id)),
  ]);
}

export async function recordFailedOps(
  connection: SqlConnection,
  attempts: FailedAttempt[],
): Promise<void> {
  await connection.runAsync(
    `UPDATE sync_ops SET ${FAILED_ATTEMPT_ASSIGNMENTS}
     FROM json_each(?) AS attempt WHERE sync_ops.id = attempt.value ->> 'id'`,
    [JSON.stringify(attempts)],
  );
}
