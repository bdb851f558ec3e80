import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { pressButton } from '@test/screens/pressButton';
import {
  attachPhoto,
  enterText,
  pressTile,
  renderCaptureScreen,
  selectOption,
} from '@test/screens/renderCaptureScreen';

async function fillHazardExceptUrgency() {
  await selectOption('Category', 'electrical_hazards');
  await pressTile('High');
  await enterText('Description', 'Exposed cable');
}

it('check 9: saves a hazard without a photo when the camera is denied, and explains', async () => {
  const { expectStored, expectRoute } = await renderCaptureScreen('HazardEditor', {
    arrange: ({ capture }) => void capture.camera.getPermission.mockResolvedValue('denied'),
  });
  expect(await screen.findByText(/Camera access is off/)).toBeVisible();

  await fillHazardExceptUrgency();
  await pressTile('Significant');
  await pressButton('Save hazard');

  await expectRoute('MySurveys');
  await expectStored({ hazards: [{ category: 'electrical_hazards' }], photos: [] });
});

it('requires an urgency', async () => {
  const { expectStored } = await renderCaptureScreen('HazardEditor');

  await fillHazardExceptUrgency();
  await pressButton('Save hazard');

  expect(await screen.findByText('Choose one.')).toBeVisible();
  await expectStored({ hazards: [] });
});

it("announces a field's error to a screen reader", async () => {
  await renderCaptureScreen('HazardEditor');
  await fillHazardExceptUrgency();

  await pressButton('Save hazard');
  await screen.findByText('Choose one.');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Urgency: Choose one.',
    { queue: true },
  );
});

it('scrolls to the required choices when Save is refused', async () => {
  await renderCaptureScreen('HazardEditor');
  jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await pressButton('Save hazard');
  await screen.findAllByText('Choose one.');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0 });
});

it('shows a failed local save and keeps the input', async () => {
  const { setDatabaseWritable } = await renderCaptureScreen('HazardEditor');
  await fillHazardExceptUrgency();
  await pressTile('Monitor');
  await setDatabaseWritable(false);

  await pressButton('Save hazard');

  expect(await screen.findByText(/Could not save on this phone/)).toBeVisible();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Exposed cable');
});

it('asks before a system back action discards typed input', async () => {
  const { navigation } = await renderCaptureScreen('HazardEditor');
  await enterText('Description', 'Exposed cable');

  act(() => navigation.goBack());
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Exposed cable');
});

it('leaves an untouched form without confirmation', async () => {
  const { expectRoute } = await renderCaptureScreen('HazardEditor');

  await pressButton('Back');

  await expectRoute('MySurveys');
});

it('deletes the photos of a new hazard that is discarded', async () => {
  const { expectStored } = await renderCaptureScreen('HazardEditor');
  await attachPhoto();

  await pressButton('Back');
  await pressButton('Discard');

  await expectStored({ hazards: [], photos: [] });
});

it("keeps a hazard's room when it is edited from the list", async () => {
  const { expectStored } = await renderCaptureScreen('HazardList', {
    survey: { type: 'damp_mould' },
    arrange({ server, surveyId }) {
      const parentId = server.addRecord(surveyId, 'damp_finding').id;
      server.addRecord(surveyId, 'hazard', { parentType: 'damp', parentId });
    },
  });

  await pressButton(/Electrical hazards/);
  await pressTile('Emergency');
  await pressButton('Save hazard');

  await expectStored({ hazards: [{ urgency: 'emergency', parentType: 'damp' }] });
});
