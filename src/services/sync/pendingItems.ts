import type { ReferenceData, SurveyDetail } from '@/api';
import { countPendingWork, type DeliveryStatus } from '@/core/database/deliveryState';
import { type QueuedOp, selectSurveyOps } from '@/core/database/opQueue';
import { type PhotoFile, selectSurveyPhotoFiles } from '@/core/database/photoFileTable';
import { readSetting } from '@/core/database/settingsTable';
import type { SqlConnection } from '@/core/database/sqlConnection';
import { requireSurvey } from '@/core/database/surveyTable';
import { getRecordLabel } from '@/domain/recordLabels';
import { findRecord } from '@/domain/surveyRecords';
import { applyPendingOps } from '@/services/survey-records/surveyQueries';

/** One unit of pending work. A photo is one item, whether its row or its file is pending. */
export interface PendingItem extends DeliveryStatus {
  /** The record's id, or the op's id for a status change. */
  id: string;
  surveyId: string;
  address: string;
  label: string;
  savedAt: string;
  /** Set for a photo. */
  localUri: string | null;
  canDiscard: boolean;
}

function getOpLabel(op: QueuedOp, survey: SurveyDetail, referenceData: ReferenceData): string {
  if (op.entity === 'survey') {
    return op.payload.status === 'completed' ? 'Survey completed' : 'Survey started';
  }
  const label = getRecordLabel(survey, op.payload, referenceData);
  return op.op === 'delete' ? `${label} (deleted)` : label;
}

function buildSurveyItems(
  survey: SurveyDetail,
  ops: QueuedOp[],
  files: PhotoFile[],
  referenceData: ReferenceData,
): PendingItem[] {
  const buildCommonFields = ({ state, attempts, lastError }: DeliveryStatus) => ({
    state,
    attempts,
    lastError,
    surveyId: survey.id,
    address: survey.property.address,
  });
  const opItems = ops.map((op) => ({
    ...buildCommonFields(op),
    id: op.entity === 'survey' ? op.id : op.entityId,
    label: getOpLabel(op, survey, referenceData),
    savedAt: op.createdAt,
    localUri: files.find(({ photoId }) => photoId === op.entityId)?.localUri ?? null,
    canDiscard: op.state === 'rejected' && op.entity !== 'survey',
  }));
  const fileItems = files
    .filter((file) => file.uploadState !== 'uploaded')
    .filter((file) => !ops.some((op) => op.entityId === file.photoId))
    .map((file) => {
      const photo = findRecord(survey, 'photo', file.photoId);
      return {
        ...buildCommonFields(file),
        id: file.photoId,
        label: photo ? getRecordLabel(survey, photo, referenceData) : 'Photo',
        savedAt: file.takenAt,
        localUri: file.localUri,
        canDiscard: file.state === 'rejected',
      };
    });
  return [...opItems, ...fileItems];
}

/** Items of one survey are adjacent, in the order in which they will be sent. */
export async function listPendingItems(connection: SqlConnection): Promise<PendingItem[]> {
  const referenceData = await readSetting(connection, 'referenceData');
  const items: PendingItem[] = [];
  for (const { surveyId } of await countPendingWork(connection)) {
    const ops = await selectSurveyOps(connection, surveyId);
    const files = await selectSurveyPhotoFiles(connection, [surveyId]);
    const survey = applyPendingOps(await requireSurvey(connection, surveyId), ops);
    items.push(...buildSurveyItems(survey, ops, files, referenceData));
  }
  return items;
}
