import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useControlSize } from '@/hooks/useControlSize';
import { palette, space, type Tone, tones } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { TextSlot } from './TextSlot';

export interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Set on an accordion row. */
  isExpanded?: boolean;
  hasChevron?: boolean;
  accessibilityLabel?: string;
}

/** A row for a flush Card or a CardSegment. */
export function ListRow({
  title,
  subtitle,
  icon,
  iconTone = 'neutral',
  leading,
  trailing,
  onPress,
  isExpanded,
  hasChevron = true,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const { textVariant } = useControlSize();
  const { hasLargeText } = useBreakpoints();
  const trailingContent = <TextSlot tone="neutral">{trailing}</TextSlot>;
  const content = (
    <>
      {icon && <Icon name={icon} color={tones[iconTone].main} />}
      {leading}
      <View style={styles.text}>
        <TextSlot variant={textVariant} weight="medium">
          {title}
        </TextSlot>
        {subtitle !== '' && <TextSlot tone="neutral">{subtitle}</TextSlot>}
        {hasLargeText && <View style={styles.stackedTrailing}>{trailingContent}</View>}
      </View>
      {!hasLargeText && trailingContent}
    </>
  );
  if (onPress === undefined) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {hasChevron && (
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} color={palette.secondaryText} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  text: { flex: 1, paddingVertical: 1 },
  stackedTrailing: { alignItems: 'flex-end' },
});
