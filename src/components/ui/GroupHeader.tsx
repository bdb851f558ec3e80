import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, space, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { TextSlot } from './TextSlot';

interface GroupHeaderProps {
  title: string;
  trailing?: ReactNode;
  isExpanded?: boolean;
  /** Makes the header an accordion toggle. */
  onPress?: () => void;
}

export function GroupHeader({
  title,
  trailing,
  isExpanded,
  onPress,
}: GroupHeaderProps): ReactElement {
  const content = (
    <>
      <Text variant="label" style={styles.title}>
        {title}
      </Text>
      <TextSlot>{trailing}</TextSlot>
    </>
  );
  if (onPress === undefined) {
    return <View style={styles.header}>{content}</View>;
  }
  return (
    <Pressable aria-expanded={isExpanded} onPress={onPress} style={styles.header}>
      {content}
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} color={palette.secondaryText} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: palette.groupHeader,
  },
  title: { flex: 1 },
});
