import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, tones } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

export const ICON_TILE_SIZE = 40;

export interface IconTileProps {
  icon: IconName;
  tone: Tone;
}

export function IconTile({ icon, tone }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={22} color={tones[tone].main} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
