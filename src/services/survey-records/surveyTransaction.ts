import type { SurveyDetail, SurveyStatusPayload } from '@/api';
import { deleteFormDraft } from '@/core/database/formDraftTable';
import { enqueueOp, selectSurveyOps } from '@/core/database/opQueue';
import type { SqlConnection } from '@/core/database/sqlConnection';
import { requireSurvey } from '@/core/database/surveyTable';
import { getReadOnlyReason } from '@/domain/localSurvey';
import {
  findRecord,
  RECORD_KINDS,
  type RecordEntity,
  type RecordFields,
  type SurveyRecord,
} from '@/domain/surveyRecords';
import { applyOps, type SyncOp } from '@/domain/syncOps';
import { resolveRateSetId } from '@/services/rates/rateQueries';
import type { DeviceStorage } from '@/services/surveyor/deviceStorage';

import { applyPendingOps } from './surveyQueries';

function isNoAccessRecord(record: SurveyRecord): boolean {
  return 'reason' in record || ('parentType' in record && record.parentType === 'no_access');
}

/** The one write path: every change to a survey becomes an op here. */
export class SurveyTransaction {
  constructor(
    private readonly storage: DeviceStorage,
    readonly connection: SqlConnection,
    /** Includes tombstones, and this transaction's writes. */
    public survey: SurveyDetail,
  ) {}

  async startSurvey(): Promise<void> {
    if (this.survey.status !== 'in_progress') {
      await this.changeStatus('in_progress');
    }
  }

  async changeStatus(status: SurveyStatusPayload['status']): Promise<void> {
    const changedAt = this.storage.getCurrentTime().toISOString();
    const rateSetId = await resolveRateSetId(this.connection, this.survey.rateSetId);
    await this.addOp({
      id: this.storage.generateId(),
      entity: 'survey',
      entityId: this.survey.id,
      surveyId: this.survey.id,
      op: 'upsert',
      createdAt: changedAt,
      payload: { status, version: this.survey.version, rateSetId, statusChangedAt: changedAt },
    });
  }

  async saveRecord<Entity extends RecordEntity>(
    entity: Entity,
    id: string,
    fields: RecordFields<Entity>,
  ): Promise<void> {
    const previous = findRecord(this.survey, entity, id);
    const record = {
      ...fields,
      ...this.buildMetadata(id, previous),
      deleted: false,
    } as SurveyRecord;
    const { error } = RECORD_KINDS[entity].payloadSchema.safeParse(record);
    if (error) {
      throw new Error(`${entity} has invalid fields: ${error.issues.map(({ path }) => path)}`);
    }
    await this.addRecordOp(entity, record);
  }

  async deleteRecord(entity: RecordEntity, record: SurveyRecord): Promise<void> {
    const metadata = this.buildMetadata(record.id, record);
    await this.addRecordOp(entity, { ...record, ...metadata, deleted: true });
  }

  private buildMetadata(id: string, previous?: SurveyRecord): Omit<SurveyRecord, 'deleted'> {
    const currentTime = this.storage.getCurrentTime();
    // A correction must win even after the clock has moved back.
    const minUpdatedAt = previous ? Date.parse(previous.updatedAt) + 1 : 0;
    return {
      id,
      surveyId: this.survey.id,
      surveyorId: previous?.surveyorId ?? this.storage.userId,
      updatedById: this.storage.userId,
      recordedAt: previous?.recordedAt ?? currentTime.toISOString(),
      updatedAt: new Date(Math.max(currentTime.getTime(), minUpdatedAt)).toISOString(),
    };
  }

  private async addRecordOp(entity: RecordEntity, record: SurveyRecord): Promise<void> {
    if (!isNoAccessRecord(record)) {
      await this.startSurvey();
    }
    await this.addOp({
      id: this.storage.generateId(),
      entity,
      entityId: record.id,
      surveyId: this.survey.id,
      op: record.deleted ? 'delete' : 'upsert',
      createdAt: this.storage.getCurrentTime().toISOString(),
      payload: record,
    });
    await deleteFormDraft(this.connection, record.id);
  }

  private async addOp(op: SyncOp): Promise<void> {
    await enqueueOp(this.connection, op);
    this.survey = applyOps(this.survey, [op]);
  }
}

/** Runs `edit` in one SQLite transaction. Rejects, and changes nothing, on a read-only survey. */
export async function editSurvey(
  storage: DeviceStorage,
  surveyId: string,
  edit: (transaction: SurveyTransaction) => Promise<void>,
): Promise<void> {
  await storage.database.runTransaction(async (connection) => {
    const stored = await requireSurvey(connection, surveyId);
    const survey = applyPendingOps(stored, await selectSurveyOps(connection, surveyId));
    const readOnlyReason = getReadOnlyReason(survey);
    if (readOnlyReason !== null) {
      throw new Error(`surveyId ${surveyId} is read-only: ${readOnlyReason}`);
    }
    await edit(new SurveyTransaction(storage, connection, survey));
  });
  storage.notifyChanged('surveyor');
}
