import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { LocalSurveySummary } from '@/domain/localSurvey';
import { useDeviceMutation } from '@/hooks/surveyor/useDeviceMutation';
import { useSnackbar } from '@/hooks/useSnackbar';
import { dismissConflictNotice } from '@/services/survey-records/surveyStatus';

interface ConflictNoticeProps {
  survey: LocalSurveySummary;
  title?: string;
}

export function ConflictNotice({ survey, title }: ConflictNoticeProps): ReactElement | null {
  const { showError } = useSnackbar();
  const dismissal = useDeviceMutation(dismissConflictNotice, { onError: showError });
  if (survey.conflictNotice === null) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={title}
      action={{ label: 'Dismiss', onPress: () => dismissal.mutate(survey.id) }}
    >
      {survey.conflictNotice}
    </Notice>
  );
}
