import { act, screen, waitFor } from '@testing-library/react-native';

import { RECORDED_AT } from '@test/builders/surveys';
import { pressButton } from '@test/screens/pressButton';
import {
  attachPhoto,
  enterText,
  pressTile,
  renderCaptureScreen,
} from '@test/screens/renderCaptureScreen';
import { pressTab } from '@test/screens/surveyorActions';

function renderElement(elementKey: string) {
  return renderCaptureScreen('ElementList', { arrange: () => ({ elementKey }) });
}

async function recordThreeGradesAndTwoPhotos() {
  await pressTile('1 Good');
  await attachPhoto();
  await pressButton('Next element');
  await pressTile('2 Fair');
  await pressButton('Next element');
  await pressTile('4 Very poor');
  await attachPhoto();
}

it('check 2: saves grades and photos offline, and lists them as pending', async () => {
  const { expectStored } = await renderCaptureScreen('ElementList');

  await recordThreeGradesAndTwoPhotos();

  await expectStored({
    elementFindings: [{ grade: 1 }, { grade: 2 }, { grade: 4 }],
    photos: [{}, {}],
  });
  expect(screen.getByText('Pending')).toBeVisible();
  await pressButton('Back');
  await pressTab(/^Sync/);
  expect(await screen.findByText('Kitchen photo')).toBeOnTheScreen();
  expect(screen.getByText('Chimney')).toBeOnTheScreen();
});

it('check 3: syncs on reconnect, with the original recordedAt times', async () => {
  const { server, surveyId, setOnline, readSurvey } = await renderCaptureScreen('ElementList');
  await recordThreeGradesAndTwoPhotos();
  const { elementFindings, photos } = await readSurvey();

  setOnline(true);

  expect(await screen.findByText('Synced')).toBeVisible();
  expect(server.getSurvey(surveyId)).toMatchObject({
    elementFindings: elementFindings.map(({ grade, recordedAt }) => ({ grade, recordedAt })),
    photos: photos.map(({ recordedAt }) => ({ recordedAt, remoteKey: expect.any(String) })),
  });
});

it('check 11: disables every control of an approved survey, and says why', async () => {
  await renderCaptureScreen('ElementList', {
    survey: { status: 'approved' },
    arrange({ server, surveyId }) {
      server.addRecord(surveyId, 'element_finding', { element: 'chimney' });
      return { elementKey: 'chimney' };
    },
  });

  const controls = [
    ...screen.getAllByRole('radio'),
    ...['Remaining life', 'Renewal year', 'Notes'].map((label) => screen.getByLabelText(label)),
    ...['Add photo', 'Add repair', 'Add hazard', 'Not present', 'Clear finding'].map((name) =>
      screen.getByRole('button', { name }),
    ),
  ];
  controls.forEach((control) => expect(control).toBeDisabled());
  expect(screen.queryByText(/Use suggested life/)).toBeNull();
  expect(screen.getByText(/approved, so it is read-only/)).toBeVisible();
});

it('shows the last approved grade', async () => {
  const previousGrades = [{ element: 'kitchen', grade: 2, completedAt: RECORDED_AT }];
  await renderCaptureScreen('ElementList', { survey: { previousGrades } });

  expect(screen.getByText('Last survey: 2 Fair, November 2026')).toBeVisible();
});

it('stores a grade without its suggested life', async () => {
  const { expectStored } = await renderCaptureScreen('ElementList');

  await pressTile('3 Poor');

  await expectStored({ elementFindings: [{ grade: 3, remainingLifeYears: null }] });
});

it('stores the suggested life when it is pressed', async () => {
  const { expectStored } = await renderCaptureScreen('ElementList');
  await pressTile('3 Poor');

  await pressButton('Use suggested life: 5 years');

  await expectStored({
    elementFindings: [{ remainingLifeYears: 5, renewalYear: expect.any(Number) }],
  });
});

it('restores the grade when Not present is undone', async () => {
  const { expectStored } = await renderElement('chimney');
  await pressTile('2 Fair');
  await pressButton('Not present');
  await expectStored({ elementFindings: [{ grade: null, notPresent: true }] });

  await pressButton('Undo Not present');

  await expectStored({ elementFindings: [{ grade: 2, notPresent: false }] });
});

it('does not offer Not present on an element that must be graded', async () => {
  await renderElement('kitchen');

  expect(screen.getByRole('button', { name: 'Add hazard' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Not present' })).toBeNull();
});

it('offers a fire hazard for a missing smoke alarm', async () => {
  await renderElement('smoke_alarms');

  await pressButton('Not present');
  await pressButton('Record a fire hazard');

  expect(await screen.findByText('Fire and explosions', { hidden: true })).toBeOnTheScreen();
});

it('attaches a photo to an element that has no grade yet', async () => {
  const { readSurvey } = await renderElement('kitchen');

  await attachPhoto();

  const { elementFindings, photos } = await readSurvey();
  expect(elementFindings).toMatchObject([{ id: photos[0]!.parentId, grade: null }]);
});

it('clears a finding together with its unsaved edits', async () => {
  const { expectStored, dependencies } = await renderElement('kitchen');
  await pressTile('2 Fair');
  await enterText('Notes', 'Worktop split');

  await pressButton('Clear finding');
  await pressButton('Clear');

  await waitFor(() => expect(screen.getByLabelText('Notes')).toHaveDisplayValue(''));
  await act(async () => dependencies.setLifecycleState('background'));
  await expectStored({ elementFindings: [] });
});
