import { randomUUID } from 'node:crypto';

import type { RateItemPage, SurveyType } from '@/api';

import type { RequestHandler } from '../device/testNetwork';
import { FakeServer } from '../fake-server/fakeServer';
import { createHttpHandler } from '../real-server/httpHandler';
import { TestOrganisation, type TestSession } from '../real-server/testOrganisation';

/** A server with one signed-in surveyor, and the administrator's actions on it. */
export interface ContractTarget extends TestSession {
  handleRequest: RequestHandler;
  createSurvey(type: SurveyType): Promise<{ id: string }>;
  activateRateSet(): Promise<RateItemPage>;
  returnSurvey(surveyId: string): Promise<void>;
  reassignSurvey(surveyId: string): Promise<void>;
  cancelSurvey(surveyId: string): Promise<void>;
  deactivateSurveyor(): Promise<void>;
}

export async function createFakeTarget(): Promise<ContractTarget> {
  const server = new FakeServer();
  return {
    user: server.user,
    token: server.token,
    handleRequest: server.handleRequest,
    createSurvey: async (type) => server.addSurvey({ type }),
    activateRateSet: async () => server.activateRateSet(),
    returnSurvey: async (id) => server.changeStatus(id, 'returned', 'Recheck roof'),
    reassignSurvey: async (id) => server.updateSurvey(id, { surveyorId: randomUUID() }),
    cancelSurvey: async (id) => server.updateSurvey(id, { cancelledAt: new Date().toISOString() }),
    async deactivateSurveyor() {
      server.user.active = false;
    },
  };
}

export async function createRealTarget(serverUrl: string): Promise<ContractTarget> {
  const organisation = await TestOrganisation.create(serverUrl);
  return {
    ...organisation.surveyor,
    handleRequest: createHttpHandler(serverUrl),
    createSurvey: (type) => organisation.createSurvey({ type }),
    activateRateSet: () => organisation.activateRateSet(),
    returnSurvey: (id) => organisation.returnSurvey(id),
    reassignSurvey: async (id) =>
      organisation.reassignSurvey(id, (await organisation.inviteSurveyor()).id),
    cancelSurvey: (id) => organisation.cancelSurvey(id),
    deactivateSurveyor: () => organisation.deactivateUser(organisation.surveyor.user.id),
  };
}
