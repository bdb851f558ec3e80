import { fireEvent, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';

import type { HazardCaseDetail, HazardCaseOverview } from '@/api';
import { buildHazardCase, buildStep } from '@test/builders/hazardCases';
import { buildRecord, buildSurvey, RECORDED_AT } from '@test/builders/surveys';
import { NETWORK_ERROR } from '@test/fakes/stubApi';
import { pressButton } from '@test/screens/pressButton';
import { renderAdminScreen } from '@test/screens/renderAdminScreen';

import { EmergencyBanner } from './components/EmergencyBanner';
import { SevereDampCard } from './components/SevereDampCard';
import { hazardRoutes } from './routes';

const HAZARD_CASE = buildHazardCase();
const CASE_PATH = `/hazard-cases/${HAZARD_CASE.id}`;
const CLOSURE = { closedAt: RECORDED_AT, closedByName: 'Asha Admin', closingNote: 'Rewired' };

describe('Hazards list', () => {
  function renderList(items: HazardCaseDetail[], params?: object) {
    const responses = { 'GET /hazard-cases': { items, totalCount: items.length } };
    return renderAdminScreen({ routes: hazardRoutes, params, responses });
  }

  it('shows the next target of each case', async () => {
    await renderList([HAZARD_CASE]);

    expect(await screen.findByText('Summary due 16 Jan')).toBeOnTheScreen();
  });

  it('explains an empty list', async () => {
    await renderList([]);

    expect(await screen.findByText('No open cases')).toBeOnTheScreen();
  });

  it('stays on closed cases when the other filters are cleared', async () => {
    await renderList([], { closed: 'true', kind: 'emergency' });

    await pressButton('Clear filters');

    expect(await screen.findByText('No closed cases')).toBeOnTheScreen();
  });
});

describe('hazard case', () => {
  function renderCase(fields: Partial<HazardCaseDetail> = {}) {
    return renderAdminScreen({
      routes: hazardRoutes,
      name: 'HazardCaseDetail',
      params: { hazardCaseId: HAZARD_CASE.id },
      responses: {
        [`GET ${CASE_PATH}`]: { ...HAZARD_CASE, ...fields },
        [`PATCH ${CASE_PATH}`]: HAZARD_CASE,
        [`POST ${CASE_PATH}/close`]: { ...HAZARD_CASE, ...CLOSURE },
      },
    });
  }

  async function submitClosingNote(note: string) {
    await pressButton('Close case');
    fireEvent.changeText(await screen.findByLabelText('Closing note'), note);
    const submitButton = screen.getAllByRole('button', { name: 'Close case' }).at(-1)!;
    fireEvent.press(submitButton);
  }

  it.each([
    { action: 'Mark done', completedAt: null, message: 'Step recorded', madeSafe: true },
    { action: 'Undo', completedAt: RECORDED_AT, message: 'Step undone', madeSafe: false },
  ])('sends madeSafe: $madeSafe on $action', async ({ action, completedAt, message, madeSafe }) => {
    const { api } = await renderCase({ steps: [buildStep({ completedAt })] });

    await pressButton(`${action}: Made safe`);

    await screen.findByText(message);
    expect(api.getRequests(`PATCH ${CASE_PATH}`)).toMatchObject([{ body: { madeSafe } }]);
  });

  it('says that the surveyor deleted the finding', async () => {
    await renderCase({ findingState: 'deleted' });

    expect(await screen.findByText(/has since deleted this finding/)).toBeOnTheScreen();
  });

  it('closes with the note', async () => {
    const { api } = await renderCase();

    await submitClosingNote('Rewired');

    await screen.findByText('Case closed');
    expect(api.getRequests(`POST ${CASE_PATH}/close`)).toMatchObject([
      { body: { note: 'Rewired' } },
    ]);
  });

  it('requires a closing note', async () => {
    await renderCase();

    await submitClosingNote('');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  it('keeps the note when closing fails', async () => {
    const { api } = await renderCase();
    api.responses[`POST ${CASE_PATH}/close`] = NETWORK_ERROR;

    await submitClosingNote('Rewired');

    await screen.findByText("Can't reach the server");
    expect(screen.getByDisplayValue('Rewired')).toBeOnTheScreen();
  });

  it('offers no change once closed', async () => {
    await renderCase(CLOSURE);

    await screen.findByText(/Closed by Asha Admin/);
    expect(screen.queryByRole('button', { name: /Mark done|Close case/ })).toBeNull();
  });
});

describe('Dashboard components', () => {
  function renderOverview(component: typeof EmergencyBanner, fields: Partial<HazardCaseOverview>) {
    const overview = {
      openCount: 1,
      emergencyCount: 0,
      nextEmergency: null,
      severeDampPropertyCount: 0,
      severeDampCases: [],
      ...fields,
    };
    return renderAdminScreen({
      routes: [{ name: 'Dashboard', component }],
      responses: { 'GET /hazard-cases/overview': overview },
    });
  }

  it('counts down to the target of the next emergency', async () => {
    const makeSafeDueAt = addMinutes(new Date(), 19 * 60 + 50).toISOString();

    await renderOverview(EmergencyBanner, {
      emergencyCount: 1,
      nextEmergency: buildHazardCase({ makeSafeDueAt }),
    });

    expect(
      await screen.findByText(
        'Electrical hazards at 22 Quarry Road: 19 hours left to make it safe.',
      ),
    ).toBeOnTheScreen();
  });

  it('opens the case of a severe damp row', async () => {
    const dampFindings = [buildRecord('damp_finding', buildSurvey().id, { severity: 'severe' })];
    const dampCase = buildHazardCase({ kind: 'severe_damp', hazard: null, dampFindings });
    const { navigation } = await renderOverview(SevereDampCard, { severeDampCases: [dampCase] });

    await pressButton(/22 Quarry Road/);

    expect(navigation.getCurrentRoute()?.params).toEqual({ hazardCaseId: dampCase.id });
  });
});
