import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import type { DampFindingRecord } from '@/api';
import { pressButton } from '@test/screens/pressButton';
import {
  enterText,
  pressTile,
  renderCaptureScreen,
  selectOption,
} from '@test/screens/renderCaptureScreen';

function renderRoom(fields: Partial<DampFindingRecord> = {}) {
  return renderCaptureScreen('RoomList', {
    survey: { type: 'damp_mould' },
    arrange: ({ server, surveyId }) => ({
      dampFindingId: server.addRecord(surveyId, 'damp_finding', fields).id,
    }),
  });
}

it('saves a severe room without its photo, and asks for one', async () => {
  const { expectStored } = await renderCaptureScreen('RoomList', {
    survey: { type: 'damp_mould' },
  });

  await pressButton('Add room');
  await pressButton('Bedroom 1');
  await pressTile('Severe');
  await pressButton('Save room');

  expect(await screen.findByText('Severe damp must have a photo.')).toBeVisible();
  await expectStored({ dampFindings: [{ room: 'Bedroom 1', severity: 'severe' }] });
});

it('saves each field as it is edited', async () => {
  const { expectStored } = await renderRoom();

  await enterText('Affected area', '2,5');
  await enterText('Humidity', '78');
  await enterText('Room name', 'Box room');
  await selectOption('Suspected cause', 'leak');

  await expectStored({
    dampFindings: [{ room: 'Box room', areaM2: '2.5', humidityPct: 78, cause: 'leak' }],
  });
});

it('refuses a humidity of 101 and saves the other edits', async () => {
  const { expectStored } = await renderRoom({ humidityPct: 70 });

  await enterText('Humidity', '101');
  await pressTile('Moderate');

  await expectStored({ dampFindings: [{ humidityPct: 70, severity: 'moderate' }] });
  expect(screen.getByText('Enter a whole number from 0 to 100.')).toBeVisible();
});

it('drops the cause when there is no damp', async () => {
  const { expectStored } = await renderRoom({ cause: 'leak' });

  await pressTile('None');

  await expectStored({ dampFindings: [{ severity: 'none', cause: 'unknown' }] });
  expect(screen.queryByText('Suspected cause')).toBeNull();
});

it('names the room in its delete dialog', async () => {
  await renderRoom();

  await pressButton('Delete room');

  expect(screen.getByRole('heading', { name: 'Delete Bedroom 2?' })).toBeVisible();
});

it('deletes a room after confirmation', async () => {
  await renderRoom();

  await pressButton('Delete room');
  await pressButton('Delete');

  expect(await screen.findByText('No rooms yet')).toBeVisible();
});

it("does not let a surveyor delete another surveyor's room", async () => {
  await renderRoom({ surveyorId: randomUUID() });

  expect(screen.getByRole('button', { name: 'Delete room' })).toBeDisabled();
});
