import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/Icon';

import { ToolbarChip } from './ToolbarChip';
import type { DeviceSettings, DeviceSettingsStore } from '../fakes/deviceSettings';

const SWITCHES: { key: keyof DeviceSettings; label: string; icon: IconName }[] = [
  { key: 'isAirplaneMode', label: 'Airplane mode', icon: 'airplane' },
  { key: 'isCameraDenied', label: 'Deny camera', icon: 'camera-off' },
  { key: 'isLocationDenied', label: 'Deny location', icon: 'map-marker-off' },
  { key: 'isStorageLow', label: 'Low storage', icon: 'micro-sd' },
];

interface DeviceSwitchesProps {
  settingsStore: DeviceSettingsStore;
  hasLabels: boolean;
}

export function DeviceSwitches({ settingsStore, hasLabels }: DeviceSwitchesProps): ReactElement[] {
  const settings = useStore(settingsStore);

  return SWITCHES.map(({ key, label, icon }) => (
    <ToolbarChip
      key={key}
      role="switch"
      aria-label={label}
      aria-checked={settings[key]}
      icon={icon}
      label={hasLabels ? label : undefined}
      isActive={settings[key]}
      onPress={() => settingsStore.setState({ [key]: !settings[key] })}
    />
  ));
}
