import { randomUUID } from 'node:crypto';

import {
  pushOps,
  type PushRequest,
  type SurveyDetail,
  type SurveyStatus,
  uploadPhoto,
} from '@/api';
import type { Client } from '@/api/client';
import type { RecordEntity, SurveyRecord } from '@/domain/surveyRecords';
import { buildRecord } from '@test/builders/surveys';
import { buildJpegBytes } from '@test/fakes/fakePhotoFileStore';
import type { TestOrganisation } from '@test/real-server/testOrganisation';

/** Arranges a surveyor's work by pushing the ops that a device would. */
export class SurveyorApi {
  private readonly client: Client;

  constructor(private readonly organisation: TestOrganisation) {
    this.client = organisation.createClient(organisation.surveyor.token);
  }

  async pushRecord<Entity extends RecordEntity>(
    entity: Entity,
    surveyId: string,
    fields: Partial<SurveyRecord<Entity>> = {},
  ) {
    const recordedAt = new Date().toISOString();
    const record = buildRecord(entity, surveyId, { recordedAt, updatedAt: recordedAt, ...fields });
    await this.startSurvey(surveyId);
    await this.pushOp(entity, record.id, record);
    return record;
  }

  /** Adds a survey-level photo and uploads its file. */
  async uploadPhoto(surveyId: string) {
    const { id: photoId, takenAt } = await this.pushRecord('photo', surveyId);
    const file = new File([new Uint8Array(buildJpegBytes(photoId))], 'photo.jpg', {
      type: 'image/jpeg',
    });
    await uploadPhoto({
      client: this.client,
      body: { photoId, surveyId, takenAt, byteCount: file.size, file },
    });
  }

  /** Grades every element that has no finding as 2. Other survey types need their records first. */
  async completeSurvey(surveyId: string) {
    const { type, elementKeys, elementFindings } = await this.organisation.getSurvey(surveyId);
    for (const element of type === 'stock_condition' ? elementKeys : []) {
      if (!elementFindings.some((finding) => finding.element === element)) {
        await this.pushRecord('element_finding', surveyId, { element, grade: 2 });
      }
    }
    await this.startSurvey(surveyId);
    await this.pushStatus(await this.organisation.getSurvey(surveyId), 'completed');
  }

  private async startSurvey(surveyId: string) {
    const survey = await this.organisation.getSurvey(surveyId);
    if (survey.status !== 'in_progress') {
      await this.pushStatus(survey, 'in_progress');
    }
  }

  private pushStatus({ id, version }: SurveyDetail, status: SurveyStatus) {
    return this.pushOp('survey', id, {
      status,
      version,
      statusChangedAt: new Date().toISOString(),
    });
  }

  private async pushOp(entity: string, entityId: string, payload: object) {
    const body = { ops: [{ id: randomUUID(), entity, entityId, op: 'upsert', payload }] };
    const { data } = await pushOps({ client: this.client, body: body as PushRequest });
    if (data.results[0]?.outcome !== 'applied') {
      throw new Error(`The ${entity} op was not applied: ${JSON.stringify(data.results)}`);
    }
  }
}
