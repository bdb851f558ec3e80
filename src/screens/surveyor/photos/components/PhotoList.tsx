import { type ReactElement, useState } from 'react';

import { ListBody } from '@/components/layout/ScreenBody';
import { SurveyFrame } from '@/components/sync/SurveyFrame';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/StateViews';
import { groupBy } from '@/domain/groupBy';
import { getRecordLabel } from '@/domain/recordLabels';

import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import type { PhotoTarget } from '../capturedImage';
import { PhotoCapture } from './PhotoCapture';
import { PhotoGrid } from './PhotoGrid';

// Three fit across a screen that is 360 wide.
const THUMBNAIL_SIZE = 92;

const SURVEY_TARGET: PhotoTarget = { parentType: 'survey', parentId: null, subject: 'Survey' };

export function PhotoList(): ReactElement {
  const { survey, referenceData, isReadOnly } = useLoadedSurvey();
  const [isCapturing, setIsCapturing] = useState(false);
  const groups = groupBy(survey.photos, (photo) => getRecordLabel(survey, photo, referenceData));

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
      <ListBody
        data={[...groups]}
        keyExtractor={([label]) => label}
        ListEmptyComponent={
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
        renderItem={({ item: [label, photos] }) => (
          <Card title={`${label}s`} trailing={String(photos.length)}>
            <PhotoGrid photos={photos} label={label} thumbnailSize={THUMBNAIL_SIZE} />
          </Card>
        )}
      />
      {isCapturing && <PhotoCapture target={SURVEY_TARGET} onClose={() => setIsCapturing(false)} />}
    </SurveyFrame>
  );
}
