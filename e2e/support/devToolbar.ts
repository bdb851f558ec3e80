import type { Page } from '@playwright/test';

type DeviceSwitch = 'Airplane mode' | 'Deny camera' | 'Deny location' | 'Low storage';

export function setDeviceSwitch(surveyorPage: Page, name: DeviceSwitch, isOn: boolean) {
  return surveyorPage.getByRole('switch', { name }).setChecked(isOn);
}
