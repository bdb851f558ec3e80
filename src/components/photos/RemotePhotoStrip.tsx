import { type ReactElement, useState } from 'react';

import type { PhotoRecord } from '@/api';

import { PhotoStrip } from './PhotoStrip';
import { PhotoThumbnail, THUMBNAIL_SIZES } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';
import { useRemotePhotoSource } from './useRemotePhotoSource';

interface RemoteThumbnailProps {
  remoteKey: string | null;
  label: string;
  size: number;
  onPress: () => void;
}

function RemoteThumbnail({ remoteKey, ...thumbnailProps }: RemoteThumbnailProps): ReactElement {
  return (
    <PhotoThumbnail {...thumbnailProps} source={useRemotePhotoSource(remoteKey, 'thumbnail')} />
  );
}

interface RemotePhotoStripProps {
  photos: PhotoRecord[];
  /** What the photos show, for accessible names: "Roof covering photo 1". */
  subject: string;
  size?: keyof typeof THUMBNAIL_SIZES;
}

/** Thumbnails from the server that open in the viewer. */
export function RemotePhotoStrip({
  photos,
  subject,
  size = 'small',
}: RemotePhotoStripProps): ReactElement | null {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const source = useRemotePhotoSource(
    openIndex === null ? null : photos[openIndex]?.remoteKey,
    'full',
  );
  if (photos.length === 0) {
    return null;
  }
  return (
    <PhotoStrip>
      {photos.map(({ id, remoteKey }, index) => (
        <RemoteThumbnail
          key={id}
          remoteKey={remoteKey}
          label={`${subject} photo ${index + 1}`}
          size={THUMBNAIL_SIZES[size]}
          onPress={() => setOpenIndex(index)}
        />
      ))}
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          index={openIndex}
          source={source}
          onIndexChange={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </PhotoStrip>
  );
}
