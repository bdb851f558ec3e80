import type { ReactElement } from 'react';

import type { SurveySummary } from '@/api';
import { Notice } from '@/components/ui/Notice';
import { getOpenReturnComment } from '@/domain/surveyTabs';

export function ReturnComment({ survey }: { survey: SurveySummary }): ReactElement | null {
  const comment = getOpenReturnComment(survey);
  if (comment === null) {
    return null;
  }
  return (
    <Notice
      tone="error"
      icon="message-alert-outline"
      isAlert={false}
      title="From your administrator:"
    >
      {comment}
    </Notice>
  );
}
