import { type ReactElement, useState } from 'react';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { useDevicePhotoSource } from '@/components/photos/useDevicePhotoSource';
import type { LocalPhoto } from '@/domain/localSurvey';

import { PhotoActions } from './PhotoActions';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';

interface DeviceThumbnailProps {
  photo: LocalPhoto;
  label: string;
  size?: number;
  onPress: () => void;
}

function DeviceThumbnail({ photo, ...thumbnailProps }: DeviceThumbnailProps): ReactElement {
  return <PhotoThumbnail {...thumbnailProps} source={useDevicePhotoSource(photo, 'thumbnail')} />;
}

interface PhotoGridProps {
  photos: LocalPhoto[];
  /** Starts each thumbnail's accessible name: "Kitchen photo". */
  label: string;
  thumbnailSize?: number;
  onAdd?: () => void;
}

/** Thumbnails that open in the viewer, where a photo can be captioned or deleted. */
export function PhotoGrid({ photos, label, thumbnailSize, onAdd }: PhotoGridProps): ReactElement {
  const { isReadOnly } = useLoadedSurvey();
  const [openPhotoId, setOpenPhotoId] = useState<string>();
  const openPhoto = photos.find(({ id }) => id === openPhotoId);
  const source = useDevicePhotoSource(openPhoto, 'full');

  return (
    <PhotoStrip onAdd={onAdd} isAddDisabled={isReadOnly}>
      {photos.map((photo, index) => (
        <DeviceThumbnail
          key={photo.id}
          photo={photo}
          label={`${label} ${index + 1}`}
          size={thumbnailSize}
          onPress={() => setOpenPhotoId(photo.id)}
        />
      ))}
      {openPhoto && (
        <PhotoViewer
          photos={photos}
          index={photos.indexOf(openPhoto)}
          source={source}
          onIndexChange={(index) => setOpenPhotoId(photos[index]?.id)}
          onClose={() => setOpenPhotoId(undefined)}
          actions={
            <PhotoActions photo={openPhoto} label={`${label} ${photos.indexOf(openPhoto) + 1}`} />
          }
        />
      )}
    </PhotoStrip>
  );
}
