import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useSurveyorServices } from '@/hooks/surveyor/useSurveyorServices';

export function CameraDeniedNotice(): ReactElement {
  const { capture } = useSurveyorServices();
  return (
    <Notice
      tone="warning"
      icon="camera-off"
      title="Camera access is off."
      action={{ label: 'Open Settings', onPress: capture.openSystemSettings }}
    >
      Allow it in Settings. Your work still saves without a photo.
    </Notice>
  );
}
