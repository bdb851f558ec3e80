import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@test/screens/pressButton';
import {
  attachPhoto,
  enterText,
  renderCaptureScreen,
  takePhoto,
} from '@test/screens/renderCaptureScreen';

async function renderOpenPhoto(status: 'in_progress' | 'completed' = 'in_progress') {
  const rendered = await renderCaptureScreen('PhotoList', {
    survey: { status },
    arrange: ({ server, surveyId }) => void server.addRecord(surveyId, 'photo'),
  });
  await pressButton(/^Survey photo/);
  return rendered;
}

async function renderDeniedCamera() {
  const rendered = await renderCaptureScreen('PhotoList');
  rendered.capture.camera.getPermission.mockResolvedValue('denied');
  rendered.capture.camera.requestPermission.mockResolvedValue('denied');
  await pressButton('Add photo');
  await screen.findByText(/Camera access is off/);
  return rendered;
}

it('saves a photo with its caption and position', async () => {
  const { expectStored } = await renderCaptureScreen('PhotoList');

  await takePhoto();
  await enterText('Caption', 'Front elevation');
  await pressButton('Save photo');

  await expectStored({ photos: [{ caption: 'Front elevation', lat: 53.8, lng: -1.5 }] });
});

it('saves a photo without coordinates when location is denied', async () => {
  const { capture, expectStored } = await renderCaptureScreen('PhotoList');
  capture.getCoordinates.mockResolvedValue(null);

  await takePhoto();
  expect(await screen.findByText('Saves without location')).toBeVisible();
  await pressButton('Save photo');

  await expectStored({ photos: [{ lat: null, lng: null }] });
});

it('does not wait for a position that never arrives', async () => {
  const { capture, expectStored } = await renderCaptureScreen('PhotoList');
  capture.getCoordinates.mockReturnValue(new Promise(() => {}));

  await attachPhoto();

  await expectStored({ photos: [{ lat: null }] });
});

it('saves one photo for a double tap', async () => {
  const { readSurvey } = await renderCaptureScreen('PhotoList');
  await takePhoto();

  fireEvent.press(screen.getByRole('button', { name: 'Save photo' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save photo' }));

  await screen.findAllByRole('button', { name: /^Survey photo/ });
  expect((await readSurvey()).photos).toHaveLength(1);
});

it('keeps the caption through a retake', async () => {
  await renderCaptureScreen('PhotoList');
  await takePhoto();
  await enterText('Caption', 'Front elevation');

  await pressButton('Retake');
  await pressButton('Take photo');

  expect(await screen.findByLabelText('Caption')).toHaveDisplayValue('Front elevation');
});

it("keeps a library photo's own time, and gives it no position", async () => {
  const { capture, expectStored } = await renderCaptureScreen('PhotoList');
  const takenAt = '2026-05-01T10:00:00.000Z';
  capture.pickLibraryImage.mockResolvedValue({
    uri: 'file:///library.jpg',
    width: 800,
    height: 600,
    takenAt: new Date(takenAt),
  });

  await pressButton('Add photo');
  await pressButton('Choose from library');
  await pressButton('Save photo');

  await expectStored({ photos: [{ takenAt, captureSource: 'library' }] });
  expect(capture.getCoordinates).not.toHaveBeenCalled();
});

it('opens Settings when the camera is denied', async () => {
  const { capture } = await renderDeniedCamera();

  await pressButton('Open Settings');

  expect(capture.openSystemSettings).toHaveBeenCalled();
});

it('enables the camera on return from Settings', async () => {
  const { capture, dependencies } = await renderDeniedCamera();

  capture.camera.getPermission.mockResolvedValue('granted');
  act(() => dependencies.setLifecycleState('foreground'));

  expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeVisible();
});

it('warns before a capture when under 200 MB is free', async () => {
  const { capture } = await renderCaptureScreen('PhotoList');
  capture.getFreeByteCount.mockReturnValue(199_999_999);

  await pressButton('Add photo');

  expect(await screen.findByText(/less than 200 MB free/)).toBeVisible();
});

it('keeps the screen awake until the camera closes', async () => {
  const { capture } = await renderCaptureScreen('PhotoList');

  await takePhoto();
  expect(capture.acquireWakeLock).toHaveBeenCalledTimes(1);
  expect(capture.releaseWakeLock).not.toHaveBeenCalled();
  await pressButton('Close camera');
  await pressButton('Discard');

  expect(capture.releaseWakeLock).toHaveBeenCalledTimes(1);
});

it('edits a caption from the viewer', async () => {
  const { expectStored } = await renderOpenPhoto();

  await pressButton('Edit caption');
  await enterText('Caption', 'Rear garden');
  await pressButton('Save caption');

  await expectStored({ photos: [{ caption: 'Rear garden' }] });
});

it('deletes a photo from the viewer', async () => {
  await renderOpenPhoto();

  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(await screen.findByText('No photos')).toBeVisible();
});

it("shows a completed survey's photo, but does not let it change", async () => {
  await renderOpenPhoto('completed');

  expect(screen.getByRole('button', { name: 'Edit caption' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete photo' })).toBeDisabled();
});
