import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, space, type Tone, tones } from '@/theme/tokens';

import { cardSurface } from './Card';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Row } from './Stack';
import { Text } from './Text';

const ICON_BOX_SIZE = 40;

interface StatCardProps {
  label: string;
  value: string;
  caption?: string;
  icon: IconName;
  tone: Tone;
  onPress?: () => void;
}

/** Grows to share a wrapping Row with its siblings. */
export function StatCard({
  label,
  value,
  caption,
  icon,
  tone,
  onPress,
}: StatCardProps): ReactElement {
  const content = (
    <>
      <Row align="flex-start" justify="space-between" gap="xs">
        <View style={styles.figure}>
          <Text tone="neutral">{label}</Text>
          <Text variant="figure">{value}</Text>
        </View>
        <View style={[styles.iconBox, { backgroundColor: tones[tone].tint }]}>
          <Icon name={icon} size={22} color={tones[tone].main} />
        </View>
      </Row>
      {caption !== undefined && (
        <Text variant="caption" tone="neutral">
          {caption}
        </Text>
      )}
    </>
  );
  return onPress ? (
    <Pressable role="link" onPress={onPress} style={styles.card}>
      {content}
    </Pressable>
  ) : (
    <View style={styles.card}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardSurface,
    flexGrow: 1,
    flexBasis: 156,
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  figure: { flexShrink: 1 },
  iconBox: {
    width: ICON_BOX_SIZE,
    height: ICON_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
