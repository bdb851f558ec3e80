import type { ReactElement } from 'react';

import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { useDevicePhotoSource } from '@/components/photos/useDevicePhotoSource';
import { ICON_TILE_SIZE, IconTile, type IconTileProps } from '@/components/ui/IconTile';
import type { PendingItem } from '@/services/sync/pendingItems';

/** A photo's thumbnail, or the icon for any other item. */
export function ItemPreview({
  item,
  ...tileProps
}: IconTileProps & { item: PendingItem }): ReactElement {
  const source = useDevicePhotoSource({ localUri: item.localUri, remoteKey: null }, 'thumbnail');
  return source ? (
    <PhotoThumbnail source={source} label={item.label} size={ICON_TILE_SIZE} />
  ) : (
    <IconTile {...tileProps} />
  );
}
