import type { ReactElement } from 'react';

import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { useDevicePhotoSource } from '@/components/photos/useDevicePhotoSource';
import type { LocalPhoto } from '@/domain/localSurvey';

import { PhotoActions } from './PhotoActions';

interface DevicePhotoViewerProps {
  photos: LocalPhoto[];
  /** The viewer is closed while this is null, and once that photo is deleted. */
  openPhotoId: string | null;
  onChange: (photoId: string | null) => void;
}

export function DevicePhotoViewer({
  photos,
  openPhotoId,
  onChange,
}: DevicePhotoViewerProps): ReactElement | undefined {
  const photo = photos.find(({ id }) => id === openPhotoId);
  const source = useDevicePhotoSource(photo, 'full');
  return (
    photo && (
      <PhotoViewer
        photos={photos}
        index={photos.indexOf(photo)}
        source={source}
        onIndexChange={(index) => onChange(photos[index]?.id ?? null)}
        onClose={() => onChange(null)}
        actions={<PhotoActions photo={photo} />}
      />
    )
  );
}
