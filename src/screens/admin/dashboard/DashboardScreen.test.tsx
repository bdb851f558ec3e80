import { screen, userEvent } from '@testing-library/react-native';

import { NETWORK_ERROR } from '@test/fakes/stubApi';
import { renderAdminScreen } from '@test/screens/renderAdminScreen';

import { dashboardRoutes } from './routes';

function buildDistribution(label, counts) {
  return {
    element: label.toLowerCase(),
    label,
    propertyCount: counts.reduce((total, count) => total + count),
    grades: counts.map((propertyCount, index) => ({ grade: index + 1, propertyCount })),
  };
}

const SUMMARY = {
  coverage: { propertyCount: 50, gradedCount: 40, notSurveyedCount: 11 },
  statusCounts: [{ status: 'returned', surveyCount: 4 }],
  conditions: [
    buildDistribution('Windows', [20, 10, 10, 0]),
    buildDistribution('Chimney', [1, 1, 0, 2]),
  ],
  repairValue: {
    completedFrom: '2026-01-10',
    totalPence: 4250,
    awaitingReviewPence: 250,
    priorities: [{ priority: 'urgent', totalPence: 4250 }],
  },
  setup: { hasProperty: true, hasActiveRateSet: true, hasSurveyor: true, hasSurvey: true },
};

function renderDashboard(summary = SUMMARY) {
  return renderAdminScreen({
    routes: dashboardRoutes,
    responses: {
      'GET /portfolio/summary': summary,
      'GET /rejected-work': { items: [], totalCount: 0 },
      'GET /hazard-cases/overview': {
        openCount: 0,
        emergencyCount: 0,
        nextEmergency: null,
        severeDampPropertyCount: 0,
        severeDampCases: [],
      },
    },
  });
}

it.each([
  [/Returned/, 'SurveyList', { status: 'returned' }],
  [/Not surveyed/, 'PropertyList', { notSurveyed: 'true' }],
  ['Chimney, 4 Very poor: 2 homes', 'PropertyList', { element: 'chimney', grade: '4' }],
  ['£2.50 awaits review', 'SurveyList', { status: 'completed', completedFrom: '2026-01-10' }],
  [
    'Urgent repairs: £42.50',
    'SurveyList',
    { status: 'completed,approved', completedFrom: '2026-01-10', repairPriority: 'urgent' },
  ],
])('opens the list behind %s', async (linkName, routeName, params) => {
  const { navigation } = await renderDashboard();

  await userEvent.press(await screen.findByRole('link', { name: linkName }));

  expect(navigation.getCurrentRoute()).toMatchObject({ name: routeName, params });
});

it('lists the element with the largest poor share first', async () => {
  await renderDashboard();

  const [firstLabel] = await screen.findAllByText(/Windows|Chimney/);

  expect(firstLabel).toHaveTextContent('Chimney');
});

it('lists the set-up steps until there is a survey', async () => {
  await renderDashboard({ ...SUMMARY, setup: { ...SUMMARY.setup, hasSurvey: false } });

  expect(await screen.findByText('3 of 4 done')).toBeOnTheScreen();
});

it('loads the figures on Retry', async () => {
  const { api } = await renderDashboard(NETWORK_ERROR);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.responses['GET /portfolio/summary'] = SUMMARY;

  await userEvent.press(retryButton);

  expect(await screen.findByText('Latest approved grades of 40 homes')).toBeOnTheScreen();
});
