import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenFrame } from '@/components/layout/ScreenFrame';

import { SyncQueue } from './components/SyncQueue';

export function SyncStatusScreen(): ReactElement {
  // SyncQueue reads every pending op after each write, so it is mounted only while visible.
  const isFocused = useIsFocused();
  return <ScreenFrame title="Sync status">{isFocused && <SyncQueue />}</ScreenFrame>;
}
