import { captureScreen, launchApp, openSurvey } from './steps';
import { enterText, pressButton } from '../../support/controls';
import { setDeviceSwitch } from '../../support/devToolbar';
import { test } from '../fixtures';

test('camera', async ({ demoSurveyorPage: page }) => {
  await launchApp(page);
  await openSurvey(page, 'To do', '16 Alder Close');
  await pressButton(page, 'Photos 0');
  await captureScreen(page, 'photos-empty', 'No photos');
  await setDeviceSwitch(page, 'Deny camera', true);
  await pressButton(page, 'Add photo');
  await captureScreen(page, 'camera-denied', 'Camera access is off.');
  await pressButton(page, 'Close camera');

  await setDeviceSwitch(page, 'Deny camera', false);
  await setDeviceSwitch(page, 'Deny location', true);
  await setDeviceSwitch(page, 'Low storage', true);
  await pressButton(page, 'Add photo');
  await captureScreen(page, 'camera-low-storage', 'Storage is low.');
  await pressButton(page, 'Take photo');
  await enterText(page, 'Caption', 'Front elevation');
  await captureScreen(page, 'camera-review', 'Saves without location');
  await pressButton(page, 'Close camera');
  await captureScreen(page, 'camera-discard', 'This photo has not been saved.');
});

test('grid and viewer', async ({ demoSurveyorPage: page }) => {
  await launchApp(page);
  await openSurvey(page, 'In progress', '22 Quarry Road');
  await pressButton(page, /^Photos/);
  await captureScreen(page, 'photos', 'Add photo');
  await page
    .getByRole('button', { name: / photo$/ })
    .first()
    .click();
  await captureScreen(page, 'photo-viewer', 'Photo 1 of');
  await pressButton(page, 'Edit caption');
  await captureScreen(page, 'photo-caption', 'Save caption');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete photo');
  await captureScreen(page, 'photo-delete', 'You cannot undo this.');
});
