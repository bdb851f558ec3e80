import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/screens/pressButton';
import {
  attachPhoto,
  enterText,
  pressTile,
  renderCaptureScreen,
  selectOption,
} from '@test/screens/renderCaptureScreen';
import { renderSurveyOverview } from '@test/screens/surveyorActions';

async function restartApp(rendered: Awaited<ReturnType<typeof renderCaptureScreen>>, tab?: RegExp) {
  await rendered.expectStored({ formDrafts: [{}] });
  screen.unmount();
  await renderSurveyOverview(rendered, tab);
}

it('restores a hazard with its room after a restart', async () => {
  const rendered = await renderCaptureScreen('HazardEditor', {
    survey: { type: 'damp_mould' },
    arrange: ({ server, surveyId }) => ({
      parentType: 'damp',
      parentId: server.addRecord(surveyId, 'damp_finding').id,
    }),
  });
  await selectOption('Category', 'electrical_hazards');
  await pressTile('High');
  await enterText('Description', 'Exposed cable');

  await restartApp(rendered);
  await pressButton('Finish hazard');
  await pressTile('Monitor');
  await pressButton('Save hazard');

  await rendered.expectStored({ hazards: [{ description: 'Exposed cable', parentType: 'damp' }] });
});

it('restores the rate and quantity of a repair after a restart', async () => {
  const rendered = await renderCaptureScreen('RepairEditor', {
    arrange: ({ server }) => void server.activateRateSet([{ ratePence: 1250 }]),
  });
  await enterText('Search rates', 'plaster patch');
  await pressButton(/D41010/);
  await enterText('Quantity', '3.4');

  await restartApp(rendered);
  await pressButton('Finish repair');

  expect(await screen.findByText('£42.50')).toBeVisible();
});

it('keeps the photo of a restored form attached to it', async () => {
  const rendered = await renderCaptureScreen('NoAccess');
  await pressTile('Nobody home');
  await attachPhoto();

  await restartApp(rendered);
  await pressButton('Finish no-access visit');
  await pressButton('Save visit');

  const [photo] = (await rendered.readSurvey()).photos;
  await rendered.expectStored({ noAccessVisits: [{ id: photo.parentId }] });
});

it('deletes the draft on Save', async () => {
  const { expectStored } = await renderCaptureScreen('NoAccess');
  await pressTile('Nobody home');

  await pressButton('Save visit');

  await expectStored({ noAccessVisits: [{}], formDrafts: [] });
});

it('deletes the draft on Discard', async () => {
  const { expectStored } = await renderCaptureScreen('NoAccess');
  await pressTile('Nobody home');
  await expectStored({ formDrafts: [{}] });

  await pressButton('Back');
  await pressButton('Discard');

  await expectStored({ formDrafts: [] });
});

it('names an unsaved form before completion', async () => {
  const rendered = await renderCaptureScreen('HazardEditor');
  await enterText('Description', 'Exposed cable');
  await restartApp(rendered);

  await pressButton('Complete');
  await screen.findByRole('heading', { name: 'Complete survey' });

  expect(await screen.findByRole('button', { name: 'Finish hazard' })).toBeVisible();
});
