import { Image, type ImageSource } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { palette, radii, tones } from '@/theme/tokens';

export const THUMBNAIL_SIZES = { small: 36, regular: 72, large: 144 } as const;

interface PhotoThumbnailProps {
  /** Null shows the not-yet-received state. */
  source: ImageSource | null;
  /** The accessible name. */
  label: string;
  size?: number;
  onPress?: () => void;
}

export function PhotoThumbnail({
  source,
  label,
  size = THUMBNAIL_SIZES.regular,
  onPress,
}: PhotoThumbnailProps): ReactElement {
  const [failedSource, setFailedSource] = useState<ImageSource | null>(null);
  const frameProps = {
    'aria-label': source ? label : `${label}, not yet received`,
    style: [styles.frame, !source && styles.awaitingUpload, { width: size, height: size }],
  };
  const content =
    source && source !== failedSource ? (
      <Image
        source={source}
        accessibilityLabel=""
        recyclingKey={source.uri}
        onError={() => setFailedSource(source)}
        style={styles.image}
      />
    ) : (
      <Icon
        name={source ? 'image-off-outline' : 'cloud-clock-outline'}
        size={20}
        color={palette.secondaryText}
      />
    );

  return onPress ? (
    <Pressable {...frameProps} onPress={onPress}>
      {content}
    </Pressable>
  ) : (
    <View {...frameProps} accessible role="img">
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: tones.neutral.tint,
    outlineOffset: 1,
  },
  awaitingUpload: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.outline },
  image: { width: '100%', height: '100%', borderRadius: radii.control },
});
