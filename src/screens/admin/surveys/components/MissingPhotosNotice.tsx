import type { ReactElement } from 'react';

import type { SurveyDetail } from '@/api';
import { Notice } from '@/components/ui/Notice';
import { formatCount } from '@/domain/formatting';

import { countMissingPhotos } from '../surveyStates';

export function MissingPhotosNotice({ survey }: { survey: SurveyDetail }): ReactElement | null {
  const missingCount = countMissingPhotos(survey);
  if (missingCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-upload"
      title={`${formatCount(missingCount, 'photo has', 'photos have')} not arrived.`}
    >
      You can approve once the surveyor’s phone has finished uploading. If a photo is lost, return
      the survey so that it can be retaken.
    </Notice>
  );
}
