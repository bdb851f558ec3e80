import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findRecord } from '@/domain/surveyRecords';

import { FakeDatabase } from './fakeDatabase';
import { handlePush } from './fakePush';
import { listVerbatimRecordIds, omitRecords } from './omittedRecords';
import { SURVEYOR } from '../builders/surveys';
import { readPushRequest, type TestRequest, type TestResponse } from '../device/testNetwork';

const photoRootDirectory = mkdtempSync(join(tmpdir(), 'gable-fake-server-'));

afterAll(() => rmSync(photoRootDirectory, { recursive: true }));

function buildErrorResponse(status: number, code: string, message: string): TestResponse {
  return { status, body: { code, message } };
}

/** An in-memory fake of the routes that a signed-in device calls, for one surveyor. */
export class FakeServer extends FakeDatabase {
  readonly token: string;

  private readonly photoDirectory = mkdtempSync(join(photoRootDirectory, 'photos-'));

  constructor(user = SURVEYOR) {
    super({ ...user });
    this.token = `token-${user.id}`;
  }

  readPhoto(remoteKey: string): Buffer {
    return readFileSync(join(this.photoDirectory, remoteKey));
  }

  handleRequest = async (request: TestRequest): Promise<TestResponse> => {
    if (request.headers.Authorization !== `Bearer ${this.token}`) {
      return buildErrorResponse(401, 'unauthenticated', 'Sign in to continue.');
    }
    if (!this.user.active) {
      return buildErrorResponse(401, 'deactivated', 'Your account has been deactivated.');
    }
    switch (`${request.method} ${request.path}`) {
      case 'GET /auth/session': {
        const organisation = { id: this.user.orgId, name: 'Aire Valley Homes' };
        return { status: 200, body: { user: this.user, organisation } };
      }
      case 'DELETE /auth/session':
        return { status: 204, body: null };
      case 'POST /sync/push': {
        const pushRequest = readPushRequest(request);
        const verbatimIds = listVerbatimRecordIds(this, pushRequest);
        const results = handlePush(this, pushRequest);
        const hasConflict = results.some(({ outcome }) => outcome === 'conflict');
        const since = request.query.get('since');
        const changes =
          since === null ? null : omitRecords(this.pullChanges(Number(since)), verbatimIds);
        return { status: hasConflict ? 409 : 200, body: { results, changes } };
      }
      case 'GET /sync/pull':
        return { status: 200, body: this.pullChanges(Number(request.query.get('since'))) };
      case 'POST /photos':
        return this.storePhoto(request.upload!);
      default:
        return this.getRateItems(request.path);
    }
  };

  private getRateItems(path: string): TestResponse {
    const body = [...this.rateSets.values()].find(
      ({ rateSet }) => path === `/rate-sets/${rateSet.id}/items`,
    );
    return body ? { status: 200, body } : buildErrorResponse(404, 'not_found', 'Not Found');
  }

  private storePhoto({ fields, bytes }: NonNullable<TestRequest['upload']>): TestResponse {
    const survey = this.getSurvey(fields.surveyId!);
    const photo = survey && findRecord(survey, 'photo', fields.photoId!);
    if (photo?.surveyorId !== this.user.id) {
      return buildErrorResponse(404, 'not_found', 'This photo could not be found.');
    }
    if (bytes.length !== Number(fields.byteCount)) {
      return buildErrorResponse(422, 'incomplete_photo', 'Only part of this photo arrived.');
    }
    if (photo.remoteKey === null) {
      writeFileSync(join(this.photoDirectory, photo.id), bytes);
      this.addRecord(survey.id, 'photo', { ...photo, remoteKey: photo.id });
    }
    return { status: 200, body: { remoteKey: photo.id } };
  }
}
