import { memo, useState } from 'react';

import { Field, type FieldProps } from '@/components/forms/Field';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { filterByParent } from '@/domain/recordParents';

import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import type { PhotoTarget } from '../capturedImage';
import { CameraDeniedNotice } from './CameraDeniedNotice';
import { DevicePhotoThumbnail } from './DevicePhotoThumbnail';
import { DevicePhotoViewer } from './DevicePhotoViewer';
import { PhotoCapture } from './PhotoCapture';
import { useCameraPermission } from '../hooks/useCameraPermission';

interface PhotoFieldProps extends PhotoTarget, Pick<FieldProps, 'isLabelHidden' | 'error'> {
  parentId: string;
  /** Set when the screen shows CameraDeniedNotice itself. */
  isDeniedNoticeHidden?: boolean;
}

/** One record's photos, with the tile that adds another. */
export const PhotoField = memo(function PhotoField({
  isLabelHidden,
  error,
  isDeniedNoticeHidden = false,
  ...target
}: PhotoFieldProps) {
  const { survey, isReadOnly } = useLoadedSurvey();
  const { status } = useCameraPermission();
  const [isCapturing, setIsCapturing] = useState(false);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const photos = filterByParent(survey.photos, target.parentId);

  return (
    <>
      <Field label="Photos" isLabelHidden={isLabelHidden} error={error}>
        <PhotoStrip onAdd={() => setIsCapturing(true)} isAddDisabled={isReadOnly}>
          {photos.map((photo, index) => (
            <DevicePhotoThumbnail
              key={photo.id}
              photo={photo}
              label={`${target.subject} photo ${index + 1}`}
              onPress={() => setOpenPhotoId(photo.id)}
            />
          ))}
        </PhotoStrip>
      </Field>
      <DevicePhotoViewer photos={photos} openPhotoId={openPhotoId} onChange={setOpenPhotoId} />
      {status === 'denied' && !isReadOnly && !isCapturing && !isDeniedNoticeHidden && (
        <CameraDeniedNotice />
      )}
      {isCapturing && <PhotoCapture target={target} onClose={() => setIsCapturing(false)} />}
    </>
  );
});
