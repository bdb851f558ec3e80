import { deleteSession } from '@/api';

import { performAdministratorAction } from './administratorActions';
import type { SimulationState } from './simulationState';
import { editRandomSurvey } from './surveyorActions';
import type { TestDevice } from '../device/testDevice';
import { dropRequest, dropResponse, type NetworkFault, respondWith } from '../device/testNetwork';

const STEP_COUNT = 80;
const ONE_DAY_MS = 24 * 60 * 60_000;
const CLOCK_OFFSETS_MS = [0, 60_000, -60_000, ONE_DAY_MS, -365 * ONE_DAY_MS];
// One round to deliver, one to pull what the other devices delivered, and one to pull photo keys.
const RECOVERY_ROUND_COUNT = 3;

type Step = (state: SimulationState, device: TestDevice) => Promise<unknown>;

/** Runs `action` after the server has answered and before the device receives the response. */
function interleaveAction(action: () => unknown): NetworkFault {
  return async (request, forward) => {
    const response = await forward(request);
    await action();
    return response;
  };
}

async function syncWithFaults(state: SimulationState, device: TestDevice) {
  let restart: Promise<void> | undefined;
  const pickFault = () =>
    state.random.pickWeighted<NetworkFault>([
      [10, (request, forward) => forward(request)],
      [2, dropRequest],
      [3, dropResponse],
      [1, respondWith(502, 'Bad Gateway')],
      [1, respondWith(200, '<html>Sign in to Wi-Fi</html>')],
      [1, async (request, forward) => (await Promise.all([forward(request), forward(request)]))[0]],
      [2, delayRequest],
      [3, interleaveAction(() => editRandomSurvey(state, device))],
      [1, interleaveAction(() => performAdministratorAction(state))],
      [1, interleaveAction(beginRestart)],
    ]);
  const delayRequest: NetworkFault = (request, forward) => {
    state.delayedRequests.push(request);
    return dropRequest(request, forward);
  };
  const beginRestart = () => {
    restart ??= device.restartApp();
  };

  // Concurrent uploads are serialized, so a seed draws its faults in a fixed order.
  let lastExchange: Promise<unknown> = Promise.resolve();
  device.network.faults.set('/', (request, forward) => {
    const exchange = lastExchange.then(() =>
      (restart ? dropRequest : pickFault())(request, forward),
    );
    lastExchange = Promise.allSettled([exchange]);
    return exchange;
  });
  await device.runSync();
  await lastExchange;
  await restart;
  device.network.faults.clear();
}

async function deliverDelayedRequest({ random, delayedRequests, handleRequest }: SimulationState) {
  if (delayedRequests.length > 0) {
    await handleRequest(random.pickItem(delayedRequests));
  }
}

async function expireSession({ organisation }: SimulationState, device: TestDevice) {
  await deleteSession({
    client: organisation.createClient(device.account.token),
    throwOnError: false,
  });
}

async function moveClock({ random }: SimulationState, device: TestDevice) {
  device.clockOffsetMs = random.pickItem(CLOCK_OFFSETS_MS);
}

async function signInIfExpired({ organisation, surveyors }: SimulationState, device: TestDevice) {
  if (device.hasSessionEnded) {
    await device.signOut();
    const { email } = surveyors.find(({ id }) => id === device.account.user.id)!;
    await device.signIn(await organisation.signIn(email));
    await device.runSync();
  }
  // Backoff timers then start no run of their own, however long a seed takes.
  device.services.syncEngine.isConnected = false;
}

const WEIGHTED_STEPS: [number, Step][] = [
  [20, editRandomSurvey],
  [14, syncWithFaults],
  [6, performAdministratorAction],
  [2, deliverDelayedRequest],
  [3, moveClock],
  [1, expireSession],
  [1, (_state, device) => device.restartApp()],
];

/** Runs random work under random faults, then stops the faults and lets every device sync. */
export async function runSimulation(state: SimulationState) {
  const { random, devices } = state;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const device = random.pickItem(devices);
    await random.pickWeighted(WEIGHTED_STEPS)(state, device);
    await signInIfExpired(state, device);
  }
  for (let roundIndex = 0; roundIndex < RECOVERY_ROUND_COUNT; roundIndex++) {
    for (const device of devices) {
      await device.runSync();
      await signInIfExpired(state, device);
    }
  }
}
