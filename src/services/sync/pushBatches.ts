import type { QueuedOp } from '@/core/database/opQueue';
import { groupBy } from '@/domain/groupBy';
import type { SyncOp } from '@/domain/syncOps';

const MAX_BATCH_SIZE = 500;

/** Keeps a survey's ops in order and, unless they exceed MAX_BATCH_SIZE, in one batch. */
export function buildPushBatches(ops: QueuedOp[], isolateSurveys: boolean): SyncOp[][] {
  const batches: SyncOp[][] = [];
  // A survey whose request always times out must not hold up the others.
  const opsBySurvey = [...groupBy(ops, (op) => op.surveyId).values()].sort(
    ([first], [second]) => (first?.attempts ?? 0) - (second?.attempts ?? 0),
  );
  for (const surveyOps of opsBySurvey) {
    const lastBatch = batches.at(-1);
    if (!isolateSurveys && lastBatch && lastBatch.length + surveyOps.length <= MAX_BATCH_SIZE) {
      lastBatch.push(...surveyOps);
      continue;
    }
    for (let index = 0; index < surveyOps.length; index += MAX_BATCH_SIZE) {
      batches.push(surveyOps.slice(index, index + MAX_BATCH_SIZE));
    }
  }
  return batches;
}
