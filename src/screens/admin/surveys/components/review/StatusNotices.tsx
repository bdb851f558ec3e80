import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { formatDate } from '@/domain/formatting';

import { useReview } from '../../hooks/useReview';
import { isActiveSurveyor, isAwaitingReview, isSurveyOpen } from '../../surveyStates';
import { MissingPhotosNotice } from '../MissingPhotosNotice';

export function StatusNotices(): ReactElement {
  const { survey, surveyor } = useReview();
  return (
    <>
      {survey.property.deleted && (
        <Notice tone="neutral" icon="delete" title="This property is deleted.">
          Its surveys count in no figures until it is restored.
        </Notice>
      )}
      {survey.cancelledAt !== null && (
        <Notice
          tone="warning"
          icon="cancel"
          title={`Cancelled on ${formatDate(survey.cancelledAt)}.`}
        >
          Reinstate this survey to bring it back to lists, figures and the surveyor’s phone.
        </Notice>
      )}
      {survey.approvedAt !== null && (
        <Notice tone="approved" title={`Approved on ${formatDate(survey.approvedAt)}.`}>
          This survey can no longer be changed.
        </Notice>
      )}
      {survey.returnComment !== null && (
        <Notice icon="keyboard-return" title="Returned with the comment:">
          {survey.returnComment}
        </Notice>
      )}
      {isSurveyOpen(survey) && !isActiveSurveyor(surveyor) && (
        <Notice tone="warning" title={`${surveyor.displayName} is no longer an active surveyor.`}>
          Reassign this survey so that it gets done.
        </Notice>
      )}
      {isAwaitingReview(survey) && <MissingPhotosNotice survey={survey} />}
    </>
  );
}
