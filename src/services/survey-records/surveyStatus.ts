import { updateConflictNotice } from '@/core/database/surveyTable';
import { listCompletionIssues } from '@/domain/completion';
import { omitDeletedRecords } from '@/domain/surveyRecords';
import type { DeviceStorage } from '@/services/surveyor/deviceStorage';

import { editSurvey } from './surveyTransaction';

export function startSurvey(storage: DeviceStorage, surveyId: string): Promise<void> {
  return editSurvey(storage, surveyId, (transaction) => transaction.startSurvey());
}

export function completeSurvey(storage: DeviceStorage, surveyId: string): Promise<void> {
  return editSurvey(storage, surveyId, async (transaction) => {
    const [issue] = listCompletionIssues(omitDeletedRecords(transaction.survey));
    if (issue) {
      throw new Error(`surveyId ${surveyId} cannot be completed: ${issue.kind}`);
    }
    await transaction.startSurvey();
    await transaction.changeStatus('completed');
  });
}

export async function dismissConflictNotice(
  storage: DeviceStorage,
  surveyId: string,
): Promise<void> {
  await storage.database.runQuery((connection) => updateConflictNotice(connection, surveyId, null));
  storage.notifyChanged('sync');
}
