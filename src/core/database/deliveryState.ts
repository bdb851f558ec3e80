import type { SyncState } from '@/domain/localSurvey';

import type { SqlConnection } from './sqlConnection';

export const MAX_ATTEMPT_COUNT = 10;

/** `rejected` means that the item itself is unacceptable, so the surveyor may discard it. */
export type DeliveryState = 'queued' | 'failed' | 'rejected';

export interface DeliveryStatus {
  state: DeliveryState;
  attempts: number;
  lastError: string | null;
}

export interface FailedAttempt {
  id: string;
  /** `queued` becomes `failed` at MAX_ATTEMPT_COUNT. */
  state: DeliveryState;
  message: string;
}

/** SQL assignments that record the FailedAttempt in the json_each row `attempt`. */
export const FAILED_ATTEMPT_ASSIGNMENTS = `
  attempts = attempts + 1,
  last_error = iif(
    state = 'rejected' AND attempt.value ->> 'state' = 'queued',
    last_error,
    attempt.value ->> 'message'
  ),
  state = CASE
    WHEN attempt.value ->> 'state' <> 'queued' THEN attempt.value ->> 'state'
    WHEN state = 'queued' AND attempts + 1 >= ${MAX_ATTEMPT_COUNT} THEN 'failed'
    ELSE state
  END`;

export interface PendingWorkCount {
  surveyId: string;
  itemCount: number;
  syncState: Exclude<SyncState, 'synced'>;
}

export function countPendingWork(connection: SqlConnection): Promise<PendingWorkCount[]> {
  return connection.getAllAsync(
    `SELECT survey_id AS surveyId, count(*) AS itemCount,
       iif(max(state <> 'queued'), 'error', 'pending') AS syncState
     FROM pending_work GROUP BY survey_id`,
    [],
  );
}
