import { groupBy } from '@/domain/groupBy';
import type { SyncOp } from '@/domain/syncOps';

const MAX_BATCH_SIZE = 500;

/** Keeps a survey's ops in order and, unless they exceed MAX_BATCH_SIZE, in one batch. */
export function buildPushBatches(ops: SyncOp[], isolateSurveys: boolean): SyncOp[][] {
  const batches: SyncOp[][] = [];
  for (const surveyOps of groupBy(ops, (op) => op.surveyId).values()) {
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
