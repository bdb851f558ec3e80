import type { SurveyDetail } from '@/api';
import { countPendingWork, type PendingWorkCount } from '@/core/database/deliveryState';
import { selectFormDrafts } from '@/core/database/formDraftTable';
import { selectSummaryOps, selectSurveyOps } from '@/core/database/opQueue';
import { selectSurveyPhotoFiles } from '@/core/database/photoFileTable';
import type { SqlConnection } from '@/core/database/sqlConnection';
import {
  selectSurvey,
  selectSurveySummaries,
  type StoredSurvey,
} from '@/core/database/surveyTable';
import { groupBy } from '@/domain/groupBy';
import {
  getReadOnlyReason,
  type LocalSurvey,
  type LocalSurveySummary,
  type SyncState,
} from '@/domain/localSurvey';
import { omitDeletedRecords } from '@/domain/surveyRecords';
import { applyOps, type SyncOp } from '@/domain/syncOps';
import { resolveRateSetId } from '@/services/rates/rateQueries';

export function applyPendingOps(
  { serverCopy, fallbackRateSetId, isVisible, conflictNotice }: StoredSurvey,
  ops: SyncOp[],
): SurveyDetail & Pick<StoredSurvey, 'isVisible' | 'conflictNotice'> {
  const survey = applyOps(serverCopy, ops);
  return { ...survey, rateSetId: survey.rateSetId ?? fallbackRateSetId, isVisible, conflictNotice };
}

function getSyncState(pendingWork: PendingWorkCount[], surveyId: string): SyncState {
  return pendingWork.find((work) => work.surveyId === surveyId)?.syncState ?? 'synced';
}

export async function listLocalSurveys(connection: SqlConnection): Promise<LocalSurveySummary[]> {
  const storedSurveys = await selectSurveySummaries(connection);
  const opsBySurvey = groupBy(await selectSummaryOps(connection), (op) => op.surveyId);
  const pendingWork = await countPendingWork(connection);
  return storedSurveys.map((stored) => ({
    ...applyPendingOps(stored, opsBySurvey.get(stored.serverCopy.id) ?? []),
    syncState: getSyncState(pendingWork, stored.serverCopy.id),
  }));
}

export async function getLocalSurvey(
  connection: SqlConnection,
  surveyId: string,
): Promise<LocalSurvey | null> {
  const stored = await selectSurvey(connection, surveyId);
  if (stored === null) {
    return null;
  }
  const ops = await selectSurveyOps(connection, surveyId);
  const survey = omitDeletedRecords(applyPendingOps(stored, ops));
  const files = await selectSurveyPhotoFiles(connection, [surveyId]);
  const localUris = new Map(files.map((file) => [file.photoId, file.localUri]));
  const rateSetId = await resolveRateSetId(connection, survey.rateSetId);
  const isEditable = getReadOnlyReason(survey) === null;
  return {
    ...survey,
    formDrafts: isEditable ? await selectFormDrafts(connection, surveyId, rateSetId) : [],
    syncState: getSyncState(await countPendingWork(connection), surveyId),
    photos: survey.photos.map((photo) => ({ ...photo, localUri: localUris.get(photo.id) ?? null })),
  };
}
