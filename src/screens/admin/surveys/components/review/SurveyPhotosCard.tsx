import type { ReactElement } from 'react';

import { RemotePhotoStrip } from '@/components/photos/RemotePhotoStrip';
import { Card } from '@/components/ui/Card';
import { formatCount } from '@/domain/formatting';
import { isSurveyLevel } from '@/domain/recordParents';

import { useReview } from '../../hooks/useReview';

export function SurveyPhotosCard(): ReactElement | null {
  const { survey } = useReview();
  const photos = survey.photos.filter((photo) => isSurveyLevel(survey, photo));
  if (photos.length === 0) {
    return null;
  }
  return (
    <Card title="General photos" trailing={formatCount(photos.length, 'photo')}>
      <RemotePhotoStrip photos={photos} subject="General" size="regular" />
    </Card>
  );
}
