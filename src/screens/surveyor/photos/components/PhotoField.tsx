import { memo, useState } from 'react';

import { Field, type FieldProps } from '@/components/forms/Field';
import { filterByParent } from '@/domain/recordParents';

import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import type { PhotoTarget } from '../capturedImage';
import { CameraDeniedNotice } from './CameraDeniedNotice';
import { PhotoCapture } from './PhotoCapture';
import { PhotoGrid } from './PhotoGrid';
import { useCameraPermission } from '../hooks/useCameraPermission';

interface PhotoFieldProps extends PhotoTarget, Pick<FieldProps, 'isLabelHidden' | 'error'> {
  parentId: string;
}

/** One record's photos, with the tile that adds another. */
export const PhotoField = memo(function PhotoField({
  isLabelHidden,
  error,
  ...target
}: PhotoFieldProps) {
  const { survey, isReadOnly } = useLoadedSurvey();
  const { status } = useCameraPermission();
  const [isCapturing, setIsCapturing] = useState(false);

  return (
    <>
      <Field label="Photos" isLabelHidden={isLabelHidden} error={error}>
        <PhotoGrid
          photos={filterByParent(survey.photos, target.parentId)}
          label={`${target.subject} photo`}
          onAdd={() => setIsCapturing(true)}
        />
      </Field>
      {status === 'denied' && !isReadOnly && !isCapturing && <CameraDeniedNotice />}
      {isCapturing && <PhotoCapture target={target} onClose={() => setIsCapturing(false)} />}
    </>
  );
});
