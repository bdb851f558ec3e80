import type { SurveyDetail } from '@/api';
import type { SurveyRecord } from '@/domain/surveyRecords';

import { SeededRandom } from './seededRandom';
import { listComparableRecords } from '../device/comparableRecords';
import { TestDevice } from '../device/testDevice';
import type { RequestHandler, TestRequest } from '../device/testNetwork';
import { createHttpHandler } from '../real-server/httpHandler';
import { TestOrganisation, type TestSession } from '../real-server/testOrganisation';

/** A record, or its tombstone, as a surveyor saw it straight after saving. */
export interface SavedWrite {
  device: TestDevice;
  record: SurveyRecord;
}

export interface SimulationState {
  random: SeededRandom;
  organisation: TestOrganisation;
  handleRequest: RequestHandler;
  surveyors: TestSession['user'][];
  /** The first two belong to one surveyor. */
  devices: TestDevice[];
  surveyIds: string[];
  delayedRequests: TestRequest[];
  savedWrites: SavedWrite[];
  pulledRecords: SurveyRecord[];
  responseStatuses: number[];
  surveysAsApproved: SurveyDetail[];
}

export async function createSimulationState(
  serverUrl: string,
  seed: number,
): Promise<SimulationState> {
  const organisation = await TestOrganisation.create(serverUrl);
  const surveyors = [organisation.surveyor.user, await organisation.inviteSurveyor()];
  const sendHttpRequest = createHttpHandler(serverUrl);
  const state: SimulationState = {
    random: new SeededRandom(String(seed)),
    organisation,
    surveyors,
    devices: [],
    surveyIds: [],
    delayedRequests: [],
    savedWrites: [],
    pulledRecords: [],
    responseStatuses: [],
    surveysAsApproved: [],
    async handleRequest(request) {
      const response = await sendHttpRequest(request);
      state.responseStatuses.push(response.status);
      state.pulledRecords.push(...(response.body.surveys ?? []).flatMap(listComparableRecords));
      return response;
    },
  };

  await organisation.activateRateSet();
  const property = await organisation.createProperty({ propertyType: 'flat' });
  for (const type of ['stock_condition', 'damp_mould', 'repairs'] as const) {
    state.surveyIds.push((await organisation.createSurvey({ type, propertyId: property.id })).id);
  }
  const sessions = await Promise.all(surveyors.map(({ email }) => organisation.signIn(email)));
  for (const session of [organisation.surveyor, ...sessions]) {
    const device = new TestDevice(state.handleRequest);
    await device.signIn(session);
    await device.runSync();
    state.devices.push(device);
  }
  return state;
}
