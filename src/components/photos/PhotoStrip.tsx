import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { DISABLED_OPACITY, palette, radii, tones } from '@/theme/tokens';

import { THUMBNAIL_SIZES } from './PhotoThumbnail';

interface PhotoStripProps {
  /** PhotoThumbnails. */
  children: ReactNode;
  /** Appends the "Add photo" tile. */
  onAdd?: () => void;
  isAddDisabled?: boolean;
}

export function PhotoStrip({
  children,
  onAdd,
  isAddDisabled = false,
}: PhotoStripProps): ReactElement {
  return (
    <Row wrap>
      {children}
      {onAdd && (
        <Pressable
          aria-label="Add photo"
          disabled={isAddDisabled}
          onPress={onAdd}
          style={[styles.addTile, isAddDisabled && styles.disabled]}
        >
          <Icon name="camera-plus" color={tones.primary.main} />
          <Text variant="caption" weight="medium" tone="primary">
            Add
          </Text>
        </Pressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  addTile: {
    minWidth: THUMBNAIL_SIZES.regular,
    minHeight: THUMBNAIL_SIZES.regular,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.primary.main,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
