import {
  attachRoofPhoto,
  captureScreen,
  failDatabase,
  launchApp,
  openSurvey,
  scrollToText,
} from './steps';
import { enterText, openNextElement, pressButton, pressTile } from '../../support/controls';
import { setDeviceSwitch } from '../../support/devToolbar';
import { test } from '../fixtures';

test('elements', async ({ demoSurveyorPage: page }) => {
  await launchApp(page);
  await openSurvey(page, 'To do', '14 Alder Close');
  await pressButton(page, 'Start');
  await captureScreen(page, 'elements-ungraded', 'Remaining life');
  await pressTile(page, '2 Fair');
  await openNextElement(page);
  await pressTile(page, '1 Good');
  await pressButton(page, 'Use suggested life');
  await openNextElement(page);
  await pressButton(page, /^Not present$/);
  await captureScreen(page, 'elements-not-present', 'Marked as not present');
  await pressTile(page, '3 Poor');
  await enterText(page, 'Remaining life', '4');
  await enterText(page, 'Notes', 'Pointing eroded, flashing lifted.');
  await attachRoofPhoto(page);
  await captureScreen(page, 'elements', 'Saved · 3 of');

  await enterText(page, 'Remaining life', '61');
  await captureScreen(page, 'elements-invalid', 'Not saved');
  await pressButton(page, /^Back$/);
  await captureScreen(page, 'elements-discard', 'Discard your changes?');
  await pressButton(page, 'Keep editing');
  await failDatabase(page);
  await enterText(page, 'Remaining life', '6');
  await captureScreen(page, 'elements-save-failed', 'Could not save');
  await pressButton(page, 'Clear finding');
  await captureScreen(page, 'elements-clear', 'You cannot undo this.');
});

test('rooms', async ({ demoSurveyorPage: page }) => {
  await launchApp(page);
  await openSurvey(page, 'To do', 'Flat 12, Rowan Court');
  await pressButton(page, 'Start');
  await captureScreen(page, 'rooms-empty', 'No rooms yet');
  await pressButton(page, 'Add room');
  await pressButton(page, 'Save room');
  await captureScreen(page, 'rooms-add-invalid', 'Choose one.');
  await pressButton(page, 'Bedroom 1');
  await pressTile(page, 'Severe');
  await pressButton(page, 'Save room');
  await enterText(page, 'Affected area', '2.5');
  await enterText(page, 'Humidity', '78');
  await captureScreen(page, 'rooms-form', 'Saved · 1 room');
  await scrollToText(page, 'Notes');
  await captureScreen(page, 'rooms-form-end', 'Delete room');
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Complete');
  await captureScreen(page, 'complete-blocked-photo', 'Bedroom 1 needs a photo');
  await pressButton(page, /^Back$/);
  await pressButton(page, /^Back$/);
  await openSurvey(page, 'In progress', 'Flat 8, Rowan Court');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'rooms', 'Add room');
});

test('hazards', async ({ demoSurveyorPage: page }) => {
  await launchApp(page);
  await openSurvey(page, 'To do', 'Flat 114');
  await pressButton(page, 'Hazards 0');
  await captureScreen(page, 'hazards-empty', 'No hazards recorded');
  await setDeviceSwitch(page, 'Deny camera', true);
  await pressButton(page, 'Add hazard');
  await pressButton(page, 'Save hazard');
  await captureScreen(page, 'hazard-invalid', 'Choose one.');
  await page.getByRole('combobox', { name: 'Category' }).selectOption('Electrical hazards');
  await pressTile(page, 'High');
  await pressTile(page, 'Emergency');
  await enterText(
    page,
    'Description',
    'Live cable exposed behind the cooker, within reach of a child.',
  );
  await captureScreen(page, 'hazard-emergency', 'Phone the office now.');
  await page.goto('/my-surveys');
  await openSurvey(page, 'To do', 'Flat 114');
  await captureScreen(page, 'overview-unsaved-form', 'A hazard is not saved yet.');
  await pressButton(page, 'Complete');
  await captureScreen(page, 'complete-unsaved-form', 'to fix first');
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Finish hazard');
  await captureScreen(page, 'hazard-restored', 'Phone the office now.');
  await pressButton(page, 'Save hazard');
  await pressButton(page, 'Hazards 1');
  await captureScreen(page, 'hazards', 'Hazard saved');
  await pressButton(page, 'Electrical hazards');
  await pressButton(page, 'Delete hazard');
  await captureScreen(page, 'hazard-delete', 'You cannot undo this.');
});
