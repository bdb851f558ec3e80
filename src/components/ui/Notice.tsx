import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, space, type Tone, tones } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Link } from './Link';
import { Row } from './Stack';
import { Text } from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
  approved: 'check-decagram',
  neutral: 'information-outline',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  /** A bold lead-in on the same line as `children`. */
  title?: string;
  action?: { label: string; onPress: () => void };
  numberOfLines?: number;
  /** A screen reader announces the notice when it appears. The default is true for an error. */
  isAlert?: boolean;
  /** Text, or inline Text elements. */
  children?: ReactNode;
}

export function Notice({
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  title,
  action,
  numberOfLines,
  isAlert = tone === 'error',
  children,
}: NoticeProps): ReactElement {
  const textParts = [title, children].filter((part) => typeof part === 'string');
  useAnnouncement(isAlert && textParts.join(' '));

  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size={20} color={tones[tone].main} />
      <Row flex={1} wrap justify="space-between">
        <Text numberOfLines={numberOfLines} style={styles.message}>
          {title !== undefined && <Text weight="bold">{title} </Text>}
          <Text>{children}</Text>
        </Text>
        {action && <Link role="button" {...action} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radii.control },
  message: { flexShrink: 1 },
});
