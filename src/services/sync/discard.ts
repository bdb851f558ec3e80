import { deleteOps, selectSurveyOps } from '@/core/database/opQueue';
import { selectSurveyPhotoFiles } from '@/core/database/photoFileTable';
import { requireSurvey } from '@/core/database/surveyTable';
import { getReadOnlyReason } from '@/domain/localSurvey';
import { findRecord } from '@/domain/surveyRecords';
import { applyPendingOps } from '@/services/survey-records/surveyQueries';
import { SurveyTransaction } from '@/services/survey-records/surveyTransaction';
import type { DeviceStorage } from '@/services/surveyor/deviceStorage';

import { removePhotoFiles, removeSurveys } from './cleanup';
import type { PendingItem } from './pendingItems';

/**
 * Discards a rejected op, which restores the server's copy of its record, or a photo whose file is
 * missing or refused. Does nothing if the item has since been queued again or applied.
 */
export async function discardPendingItem(
  storage: DeviceStorage,
  { id, surveyId }: Pick<PendingItem, 'id' | 'surveyId'>,
): Promise<void> {
  await storage.database.runTransaction(async (connection) => {
    const ops = await selectSurveyOps(connection, surveyId);
    await deleteOps(
      connection,
      ops.filter((op) => op.entityId === id && op.state === 'rejected'),
    );

    const files = await selectSurveyPhotoFiles(connection, [surveyId]);
    const file = files.find(({ photoId }) => photoId === id);
    if (!file || file.uploadState === 'uploaded') {
      return;
    }
    const stored = await requireSurvey(connection, surveyId);
    const survey = applyPendingOps(stored, await selectSurveyOps(connection, surveyId));
    const photo = findRecord(survey, 'photo', id);
    if (photo && file.state !== 'rejected') {
      return;
    }
    await removePhotoFiles(storage, connection, [file]);
    // A photo row with no bytes would block approval.
    if (photo && getReadOnlyReason(survey) === null) {
      await new SurveyTransaction(storage, connection, survey).deleteRecord('photo', photo);
    }
  });
  storage.notifyChanged('surveyor');
}

/** Removes a survey that is no longer assigned to this surveyor, with all its pending work. */
export async function discardSurvey(storage: DeviceStorage, surveyId: string): Promise<void> {
  await storage.database.runTransaction(async (connection) => {
    if ((await requireSurvey(connection, surveyId)).isVisible) {
      throw new Error(`surveyId ${surveyId} is still assigned, so it cannot be discarded`);
    }
    await deleteOps(connection, await selectSurveyOps(connection, surveyId));
    await removeSurveys(storage, connection, [surveyId]);
  });
  storage.notifyChanged('surveyor');
}
