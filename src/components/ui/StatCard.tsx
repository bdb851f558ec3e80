import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/hooks/useBreakpoints';
import { space } from '@/theme/tokens';

import { cardSurface } from './Card';
import { IconTile, type IconTileProps } from './IconTile';
import { Pressable } from './Pressable';
import { Row } from './Stack';
import { Text } from './Text';

const MAX_LARGE_VALUE_LENGTH = 6;

interface StatCardProps extends IconTileProps {
  label: string;
  value: string;
  caption?: string;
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
  const isCompact = useBreakpoints().isPhone || value.length > MAX_LARGE_VALUE_LENGTH;
  const content = (
    <>
      <Row align="flex-start" justify="space-between" gap="xs">
        <View style={styles.figure}>
          <Text tone="neutral">{label}</Text>
          <Text variant={isCompact ? 'title' : 'figure'}>{value}</Text>
        </View>
        <IconTile icon={icon} tone={tone} />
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
});
