import { Image, type ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { PhotoRecord } from '@/api';
import { contentColumn } from '@/components/layout/ScreenBody';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { LiveText } from '@/components/ui/LiveText';
import { Overlay } from '@/components/ui/Overlay';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/domain/formatting';
import { palette, space } from '@/theme/tokens';

type ViewedPhoto = Pick<PhotoRecord, 'caption' | 'takenAt' | 'lat' | 'lng' | 'captureSource'>;

interface PhotoViewerProps {
  photos: ViewedPhoto[];
  index: number;
  /** The source of `photos[index]`, or null when its file has not been received. */
  source: ImageSource | null;
  onIndexChange: (index: number) => void;
  onClose: () => void;
  /** Controls for the dark top bar. Render their dialogs here too: iOS needs modals nested. */
  actions?: ReactNode;
}

function PhotoDetails({ caption, takenAt, lat, lng, captureSource }: ViewedPhoto): ReactElement {
  return (
    <Stack flex={1} gap="xs">
      {caption !== '' && (
        <Text variant="label" tone="inverse" numberOfLines={6}>
          {caption}
        </Text>
      )}
      <Text tone="inverse">{formatDate(takenAt, 'dateTime')}</Text>
      <Text tone="inverse" selectable>
        {lat === null || lng === null
          ? 'No location recorded'
          : `GPS ${lat.toFixed(5)}, ${lng.toFixed(5)}`}
      </Text>
      {captureSource === 'library' && (
        <Badge label="From the photo library" icon="image-multiple" />
      )}
    </Stack>
  );
}

export function PhotoViewer({
  photos,
  index,
  source,
  onIndexChange,
  onClose,
  actions,
}: PhotoViewerProps): ReactElement | null {
  const [failedSource, setFailedSource] = useState<ImageSource | null>(null);
  const photo = photos[index];
  if (photo === undefined) {
    return null;
  }

  return (
    <Overlay label="Photo viewer" onClose={onClose}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.viewer}>
        <Row gap="xs" style={styles.topBar}>
          <IconButton
            icon="close"
            label="Close photo"
            color={palette.inverseText}
            onPress={onClose}
          />
          <LiveText variant="label" tone="inverse" style={styles.counter}>
            {`Photo ${index + 1} of ${photos.length}`}
          </LiveText>
          {actions}
        </Row>
        <View style={styles.imageArea}>
          {source && source !== failedSource ? (
            <Image
              source={source}
              contentFit="contain"
              recyclingKey={source.uri}
              accessibilityLabel={photo.caption || 'Survey photo'}
              onError={() => setFailedSource(source)}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Text variant="bodyLarge" tone="inverse" align="center">
              {source
                ? 'This photo could not be loaded. Check your connection.'
                : 'This photo has not been received yet.'}
            </Text>
          )}
        </View>
        <Row style={styles.bottomBar}>
          <PhotoDetails {...photo} />
          {photos.length > 1 && (
            <>
              <IconButton
                icon="chevron-left"
                label="Previous photo"
                color={palette.inverseText}
                disabled={index === 0}
                onPress={() => onIndexChange(index - 1)}
              />
              <IconButton
                icon="chevron-right"
                label="Next photo"
                color={palette.inverseText}
                disabled={index === photos.length - 1}
                onPress={() => onIndexChange(index + 1)}
              />
            </>
          )}
        </Row>
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: palette.photoBackground },
  topBar: { padding: space.sm },
  counter: { flex: 1 },
  imageArea: { flex: 1, justifyContent: 'center', padding: space.xl },
  bottomBar: { ...contentColumn, paddingVertical: space.lg },
});
