import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Tone, tones } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { TextSlot } from './TextSlot';

export interface SectionHeadingProps {
  title: string;
  icon?: IconName;
  iconTone?: Tone;
  /** A string renders as secondary text. */
  trailing?: ReactNode;
}

export function SectionHeading({
  title,
  icon,
  iconTone = 'primary',
  trailing,
}: SectionHeadingProps): ReactElement {
  return (
    <Row wrap justify="space-between">
      <Row style={styles.title}>
        {icon && <Icon name={icon} size={20} color={tones[iconTone].main} />}
        <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </Text>
      </Row>
      <TextSlot tone="neutral">{trailing}</TextSlot>
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
