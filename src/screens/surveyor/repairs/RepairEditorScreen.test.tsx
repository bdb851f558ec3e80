import { act, fireEvent, screen } from '@testing-library/react-native';

import { dropRequest } from '@test/device/testNetwork';
import { pressButton } from '@test/screens/pressButton';
import { enterText, pressTile, renderCaptureScreen } from '@test/screens/renderCaptureScreen';

async function renderNewRepair() {
  const rendered = await renderCaptureScreen('RepairList', {
    survey: { type: 'repairs' },
    arrange: ({ server }) => void server.activateRateSet([{ ratePence: 1250 }]),
  });
  await chooseRateItem();
  return rendered;
}

async function chooseRateItem() {
  await pressButton('Add repair');
  await enterText('Search rates', 'plaster patch');
  await pressButton(/D41010/);
}

async function renderSavedRepair() {
  const rendered = await renderNewRepair();
  await enterText('Quantity', '3.4');
  await pressButton('Save repair');
  await screen.findByText('1 repair, excluding VAT');
  return rendered;
}

it('check 4: prices 3.4 m² at £12.50 as £42.50, and updates the survey total', async () => {
  await renderNewRepair();

  await enterText('Quantity', '3.4');
  expect(screen.getByText('£42.50')).toBeVisible();
  await pressButton('Save repair');

  await screen.findByText('1 repair, excluding VAT');
  expect(screen.getAllByText('£42.50')).toHaveLength(2);
});

it('check 5: keeps a saved line at its copied rate after a new rate set is activated', async () => {
  const { server, setOnline } = await renderSavedRepair();

  server.activateRateSet([{ ratePence: 2000 }]);
  setOnline(true);
  await screen.findByText('Synced');

  await pressButton(/£42\.50/);
  const increaseButton = await screen.findByRole('button', { name: 'Increase by 1' });
  await act(async () => fireEvent.press(increaseButton));
  expect(await screen.findByText('4.4 m² × £12.50')).toBeVisible();
});

it('refuses an invalid quantity and keeps the saved one', async () => {
  const { expectStored } = await renderSavedRepair();
  await pressButton(/£42\.50/);

  await enterText('Quantity', '1.234');
  await pressButton('Save repair');

  expect(await screen.findByText(/Enter a quantity from 0.01 to 10,000/)).toBeVisible();
  await expectStored({ repairLines: [{ quantity: '3.4' }] });
});

it('empties the focused quantity for typing, and keeps its value until a digit is typed', async () => {
  await renderNewRepair();

  fireEvent(screen.getByDisplayValue('1'), 'focus');

  expect(screen.getByPlaceholderText('1')).toHaveDisplayValue('');
  expect(screen.getByText('1 m² × £12.50')).toBeVisible();
});

it('lists recently used items before anything is typed', async () => {
  await renderSavedRepair();

  await pressButton('Add repair');

  expect(await screen.findByText('Recently used')).toBeVisible();
  expect(screen.getByRole('button', { name: /D41010/ })).toBeVisible();
});

it('deletes a line', async () => {
  await renderSavedRepair();

  await pressButton(/£42\.50/);
  await pressButton('Delete repair');
  await pressButton('Delete');

  expect(await screen.findByText('No repairs recorded')).toBeVisible();
});

it('goes back from an untouched form to the same search results', async () => {
  await renderNewRepair();

  await pressButton('Back');

  expect(await screen.findByText('1 match in Test rates')).toBeVisible();
});

it('tells the surveyor to phone about an emergency', async () => {
  await renderNewRepair();

  await pressTile('Emergency');

  expect(screen.getByText(/Phone the office now/)).toBeVisible();
});

it('opens the hazard editor from an emergency repair', async () => {
  const { expectRoute } = await renderNewRepair();
  await pressTile('Emergency');

  await pressButton('Also record a hazard');
  await expectRoute('HazardEditor');
});

it('links a repair to its element and takes the location from it', async () => {
  const { expectStored } = await renderCaptureScreen('ElementList', {
    arrange: ({ server }) => void server.activateRateSet(),
  });

  await chooseRateItem();
  await pressButton('Save repair');

  expect(await screen.findByRole('button', { name: /1 m² × £12\.50/ })).toBeVisible();
  await expectStored({ repairLines: [{ parentType: 'element', location: 'Roof covering' }] });
});

it('says when no rate set is active', async () => {
  await renderCaptureScreen('RepairEditor');

  expect(await screen.findByText('No rate set active — contact your administrator.')).toBeVisible();
});

it('offers to download rates that failed to arrive', async () => {
  const { server, network, setOnline } = await renderCaptureScreen('RepairEditor');
  server.activateRateSet();
  network.faults.set('/rate-sets', dropRequest);
  setOnline(true);
  await screen.findByText("Can't reach the server");

  network.faults.clear();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Download rates' })));

  expect(await screen.findByLabelText('Search rates')).toBeVisible();
});
