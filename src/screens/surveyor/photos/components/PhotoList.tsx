import { type ReactElement, useState } from 'react';

import { SurveyFrame } from '@/components/sync/SurveyFrame';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/StateViews';

import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import type { PhotoTarget } from '../capturedImage';
import { PhotoCapture } from './PhotoCapture';
import { PhotoGrid } from './PhotoGrid';

const SURVEY_TARGET: PhotoTarget = { parentType: 'survey', parentId: null, subject: 'Survey' };

export function PhotoList(): ReactElement {
  const { survey, isReadOnly } = useLoadedSurvey();
  const [isCapturing, setIsCapturing] = useState(false);

  return (
    <SurveyFrame
      survey={survey}
      title="Photos"
      footer={
        <Button
          label="Add photo"
          icon="camera-plus"
          disabled={isReadOnly}
          onPress={() => setIsCapturing(true)}
        />
      }
    >
      <PhotoGrid
        emptyView={
          <EmptyView
            icon="image-multiple-outline"
            title="No photos"
            message={
              isReadOnly
                ? undefined
                : 'Add general views of the property here. Photos on your findings appear here too.'
            }
          />
        }
      />
      {isCapturing && <PhotoCapture target={SURVEY_TARGET} onClose={() => setIsCapturing(false)} />}
    </SurveyFrame>
  );
}
