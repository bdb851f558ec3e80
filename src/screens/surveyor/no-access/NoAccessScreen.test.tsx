import { pressButton } from '@test/screens/pressButton';
import { attachPhoto, pressTile, renderCaptureScreen } from '@test/screens/renderCaptureScreen';

it('records a visit and its photo without starting the survey', async () => {
  const { expectStored } = await renderCaptureScreen('NoAccess');

  await pressTile('Nobody home');
  await attachPhoto();
  await pressButton('Save visit');

  await expectStored({
    status: 'assigned',
    noAccessVisits: [{ reason: 'nobody_home' }],
    photos: [{ parentType: 'no_access' }],
  });
});

it('edits a visit without counting another attempt', async () => {
  const { expectStored } = await renderCaptureScreen('NoAccess', {
    arrange: ({ server, surveyId }) => ({
      noAccessVisitId: server.addRecord(surveyId, 'no_access_visit').id,
    }),
  });

  await pressTile('Refused');
  await pressButton('Save visit');

  await expectStored({ noAccessCount: 1, noAccessVisits: [{ reason: 'refused' }] });
});
