import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <Row gap="xs" style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      <Stack flex={1} gap="none" style={Boolean(trailing) && styles.textWithTrailing}>
        <Text role="heading" aria-level={1} variant="title" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text tone="neutral" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: space.lg, paddingVertical: space.sm },
  textWithTrailing: { paddingRight: space.sm },
  headerWithBack: { paddingLeft: space.xs },
});
