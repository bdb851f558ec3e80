import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, ListBody } from '@/components/layout/ScreenBody';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/domain/formatting';
import { getRecordLabel } from '@/domain/recordLabels';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { space } from '@/theme/tokens';

import { DevicePhotoThumbnail } from './DevicePhotoThumbnail';
import { DevicePhotoViewer } from './DevicePhotoViewer';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';

/** Every photo of the survey, the latest first. */
export function PhotoGrid({ emptyView }: { emptyView: ReactElement }): ReactElement {
  const { survey, referenceData } = useLoadedSurvey();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const columnCount = useBreakpoints().isPhone ? 2 : 4;
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const photos = [...survey.photos].reverse();
  const safeWidth = width - insets.left - insets.right;
  const rowWidth = Math.min(safeWidth, Number(contentColumn.maxWidth)) - 2 * space.lg;
  const size = (rowWidth - (columnCount - 1) * space.md) / columnCount;

  return (
    <>
      <ListBody
        // FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        numColumns={columnCount}
        columnWrapperStyle={styles.row}
        data={photos}
        ListEmptyComponent={emptyView}
        renderItem={({ item: photo }) => {
          const label = getRecordLabel(survey, photo, referenceData);
          return (
            <Stack gap="none" style={{ width: size }}>
              <DevicePhotoThumbnail
                photo={photo}
                label={label}
                size={size}
                onPress={() => setOpenPhotoId(photo.id)}
              />
              <Text weight="medium" numberOfLines={2} style={styles.label}>
                {label}
              </Text>
              <Text variant="caption" tone="neutral" numberOfLines={2}>
                {photo.caption || formatDate(photo.takenAt, 'dateTime')}
              </Text>
            </Stack>
          );
        }}
      />
      <DevicePhotoViewer photos={photos} openPhotoId={openPhotoId} onChange={setOpenPhotoId} />
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: space.md }, label: { marginTop: space.xs } });
