import { randomUUID } from 'node:crypto';

import type { SqlConnection } from '@/core/database/sqlConnection';
import type { CaptureAdapters } from '@/core/device/captureAdapters';
import { buildAuthHeaders, createApiClient } from '@/core/transport/apiClient';
import type { RecordFields } from '@/domain/surveyRecords';
import { addPhoto, type NewPhoto } from '@/services/photos/addPhoto';
import { saveRecord } from '@/services/survey-records/recordWrites';
import { getLocalSurvey, listLocalSurveys } from '@/services/survey-records/surveyQueries';
import { openSurveyorServices, type SurveyorServices } from '@/services/surveyor/surveyorServices';
import { listPendingItems } from '@/services/sync/pendingItems';
import type { SyncTrigger } from '@/services/sync/syncEngine';

import { type RequestHandler, TestNetwork } from './testNetwork';
import { RECORD_FIELDS } from '../builders/surveys';
import { createFakeStorageAdapters } from '../fakes/fakeStorageAdapters';

export interface TestAccount {
  user: { id: string };
  token: string;
}

/** The real services and SQLite, without screens. */
export class TestDevice {
  readonly network: TestNetwork;
  readonly adapters: ReturnType<typeof createFakeStorageAdapters>;
  services!: SurveyorServices;
  account!: TestAccount;
  clockOffsetMs = 0;
  hasSessionEnded = false;

  constructor(handleRequest: RequestHandler) {
    this.network = new TestNetwork(handleRequest);
    this.adapters = createFakeStorageAdapters(this.network);
  }

  get storage() {
    return this.services.storage;
  }

  get photoFiles() {
    return this.adapters.createPhotoFileStore(this.account.user.id).files;
  }

  async signIn(account: TestAccount) {
    const { token } = account;
    this.account = account;
    this.hasSessionEnded = false;
    this.services = await openSurveyorServices({
      userId: account.user.id,
      capture: this.adapters as Partial<CaptureAdapters> as CaptureAdapters,
      getCurrentTime: () => new Date(Date.now() + this.clockOffsetMs),
      onDataChanged: () => {},
      connection: {
        client: createApiClient({
          apiUrl: 'http://gable.test',
          token,
          adapter: this.network.adapter,
        }),
        authHeaders: buildAuthHeaders(token),
        subscribeToUpdates: () => () => {},
        updateUser: () => {},
        expireSession: () => (this.hasSessionEnded = true),
        signOut: () => this.signOut(),
        hasEnded: () => this.hasSessionEnded,
      },
    });
  }

  async signOut() {
    this.hasSessionEnded = true;
    await this.services.close();
  }

  async restartApp() {
    await this.services.close();
    await this.signIn(this.account);
  }

  async dispose() {
    await this.services.close();
    this.adapters.freeDatabases();
  }

  async runSync(trigger: SyncTrigger = 'manual') {
    await this.services.syncEngine.requestSync(trigger);
    await this.services.syncEngine.waitUntilIdle();
  }

  runQuery<Result>(query: (connection: SqlConnection) => Promise<Result>) {
    return this.storage.database.runQuery(query);
  }

  async getSurvey(surveyId: string) {
    return (await this.runQuery((connection) => getLocalSurvey(connection, surveyId)))!;
  }

  listSurveys() {
    return this.runQuery(listLocalSurveys);
  }

  listPendingItems() {
    return this.runQuery(listPendingItems);
  }

  async saveHazard(
    surveyId: string,
    { id = randomUUID(), ...fields }: Partial<RecordFields<'hazard'>> & { id?: string } = {},
  ) {
    await saveRecord(
      this.storage,
      { entity: 'hazard', surveyId, id },
      { ...RECORD_FIELDS.hazard, ...fields },
    );
    return id;
  }

  addPhoto(surveyId: string, fields: Partial<NewPhoto> = {}) {
    return addPhoto(this.storage, {
      ...RECORD_FIELDS.photo,
      surveyId,
      image: { uri: 'file:///cache/capture.jpg', width: 4000, height: 3000 },
      takenAt: this.storage.getCurrentTime(),
      ...fields,
    });
  }
}
