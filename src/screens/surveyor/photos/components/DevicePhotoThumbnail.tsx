import type { ReactElement } from 'react';

import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { useDevicePhotoSource } from '@/components/photos/useDevicePhotoSource';
import type { LocalPhoto } from '@/domain/localSurvey';

interface DevicePhotoThumbnailProps {
  photo: LocalPhoto;
  label: string;
  size?: number;
  onPress: () => void;
}

export function DevicePhotoThumbnail({
  photo,
  ...thumbnailProps
}: DevicePhotoThumbnailProps): ReactElement {
  return <PhotoThumbnail {...thumbnailProps} source={useDevicePhotoSource(photo, 'thumbnail')} />;
}
