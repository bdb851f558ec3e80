import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { NETWORK_ERROR } from '@test/fakes/stubApi';
import { renderAdminScreen } from '@test/screens/renderAdminScreen';

import { renewalRoutes } from './routes';

const TOTAL = { renewalCount: 3, costPence: 1_680_000, estimatedCount: 0, estimatedCostPence: 0 };
const SERIES = {
  total: TOTAL,
  years: Array.from({ length: 30 }, (_, index) => ({ ...TOTAL, year: 2027 + index })),
};
const ELEMENT = { ...SERIES, section: 'Inside', planningLifeYears: 20 };
const FORECAST = {
  ...SERIES,
  coverage: { propertyCount: 5, gradedCount: 3, notSurveyedCount: 2 },
  elements: [
    { ...ELEMENT, element: 'kitchen', label: 'Kitchen', unitCostPence: 560_000 },
    { ...ELEMENT, element: 'bathroom', label: 'Bathroom', unitCostPence: null },
  ],
};

function renderRenewals(saveReply = ({ body }) => body) {
  return renderAdminScreen({
    routes: renewalRoutes,
    responses: { 'GET /portfolio/renewals': FORECAST, 'PUT /renewal-costs': saveReply },
  });
}

async function saveBathroomCost(text) {
  await userEvent.press(await screen.findByRole('button', { name: 'Enter costs' }));
  fireEvent.changeText(screen.getByLabelText('Bathroom'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Save costs' }));
}

it('opens the homes behind a cell in a later year', async () => {
  const { navigation } = await renderRenewals();

  await userEvent.press(await screen.findByRole('button', { name: 'Later years' }));
  await userEvent.press(screen.getByRole('link', { name: 'Kitchen, 2033: 3 homes · £16,800' }));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PropertyList',
    params: { element: 'kitchen', renewalYear: '2033' },
  });
});

it('names the elements that have no cost', async () => {
  await renderRenewals();

  expect(await screen.findByText('Totals in pounds leave out: Bathroom.')).toBeOnTheScreen();
});

it('saves a cost in pence beside the existing ones', async () => {
  const { api } = await renderRenewals();

  await saveBathroomCost('3,400.50');

  await screen.findByText('Unit costs saved');
  expect(api.getRequests('PUT /renewal-costs')[0].body).toEqual({
    unitCostsPence: { kitchen: 560_000, bathroom: 340_050 },
  });
});

it.each([
  ['abc', 'Enter an amount, such as 1250 or 1250.50.'],
  ['1000000.01', 'Enter £1,000,000 or less.'],
])('refuses the cost %s', async (text, message) => {
  await renderRenewals();

  await saveBathroomCost(text);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('keeps the typed cost when saving fails', async () => {
  await renderRenewals(NETWORK_ERROR);

  await saveBathroomCost('3400');

  await screen.findByText("Can't reach the server");
  expect(screen.getByLabelText('Bathroom')).toHaveDisplayValue('3400');
});
