import type { SimulationState } from './simulationState';

/** Does nothing when the server refuses the action in the survey's current state. */
export async function performAdministratorAction(state: SimulationState) {
  const { random, organisation } = state;
  const { id, status, cancelledAt } = await organisation.getSurvey(
    random.pickItem(state.surveyIds),
  );

  async function approveSurvey() {
    await organisation.approveSurvey(id);
    state.surveysAsApproved.push(await organisation.getSurvey(id));
  }

  const reviewWeight = status === 'completed' ? 5 : 0;
  const performAction = random.pickWeighted<() => Promise<unknown>>([
    [reviewWeight, approveSurvey],
    [reviewWeight * 2, () => organisation.returnSurvey(id)],
    [cancelledAt ? 5 : 0, () => organisation.reinstateSurvey(id)],
    [1, () => organisation.cancelSurvey(id)],
    [4, () => organisation.reassignSurvey(id, random.pickItem(state.surveyors).id)],
    [1, () => organisation.activateRateSet((random.drawInteger(10_000) / 100).toFixed(2))],
  ]);
  await performAction().catch((error) => {
    if (error.response?.status !== 409) {
      throw error;
    }
  });
}
