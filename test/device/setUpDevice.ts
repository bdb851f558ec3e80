import type { SurveyDetail } from '@/api';

import { TestDevice } from './testDevice';
import { FakeServer } from '../fake-server/fakeServer';

const openDevices: TestDevice[] = [];

afterEach(() => Promise.all(openDevices.splice(0).map((device) => device.dispose())));

export async function signInDevice(server: Pick<FakeServer, 'handleRequest' | 'user' | 'token'>) {
  const device = new TestDevice(server.handleRequest);
  await device.signIn(server);
  openDevices.push(device);
  return device;
}

/** Returns a device that has pulled one survey from a fake server. */
export async function setUpDevice(surveyFields: Partial<SurveyDetail> = {}) {
  const server = new FakeServer();
  const surveyId = server.addSurvey(surveyFields).id;
  const device = await signInDevice(server);
  await device.runSync();
  device.network.requests.length = 0;
  return { server, device, surveyId };
}
