import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { SurveyReview } from '@/api';
import { getSurveyReviewOptions } from '@/api/@tanstack/react-query.gen';
import { AdminPage } from '@/components/layout/AdminPage';
import { StatusBadge } from '@/components/ui/DomainBadges';
import { QueryView } from '@/components/ui/QueryView';
import { formatInteger, joinDetails, splitAddress } from '@/domain/formatting';
import { SURVEY_TYPE_LABELS } from '@/domain/labels';
import { useApiClient } from '@/hooks/useActiveSession';
import { useReferenceData } from '@/hooks/useReferenceData';
import { NotFoundGuard } from '@/screens/admin/components/NotFoundGuard';
import { SidePanelSkeleton } from '@/screens/admin/components/SidePanelSkeleton';
import { useBackLink } from '@/screens/admin/hooks/useBackLink';
import type { AdminStackParams } from '@/screens/routes';

import { ReviewActions } from './components/decisions/ReviewActions';
import { ReviewContent } from './components/review/ReviewContent';

function buildSubtitle({ survey: { type, property }, queue }: SurveyReview): string {
  return joinDetails(
    SURVEY_TYPE_LABELS[type],
    property.postcode,
    property.reference,
    queue.position !== null &&
      `${formatInteger(queue.position)} of ${formatInteger(queue.totalCount)} to review`,
  );
}

export function SurveyReviewScreen({
  navigation,
  route,
}: NativeStackScreenProps<AdminStackParams, 'SurveyReview'>): ReactElement {
  const client = useApiClient();
  const backLink = useBackLink('SurveyList');
  const { surveyId } = route.params;
  const reviewQuery = useQuery(getSurveyReviewOptions({ client, path: { id: surveyId } }));
  const referenceDataQuery = useReferenceData();
  const review = reviewQuery.data;
  const survey = review?.survey;

  return (
    <AdminPage
      key={surveyId}
      title={survey ? splitAddress(survey.property.address).addressLine : 'Survey'}
      subtitle={review && buildSubtitle(review)}
      badge={
        survey && <StatusBadge status={survey.status} isCancelled={survey.cancelledAt !== null} />
      }
      backLink={backLink}
      actions={
        review && (
          <ReviewActions
            review={review}
            onOpenSurvey={(id) => navigation.replace('SurveyReview', { surveyId: id })}
          />
        )
      }
    >
      <NotFoundGuard error={reviewQuery.error} onOpenList={backLink.onPress}>
        <QueryView query={reviewQuery} skeleton={<SidePanelSkeleton />}>
          {(loadedReview) => (
            <QueryView query={referenceDataQuery} skeleton={<SidePanelSkeleton />}>
              {(referenceData) => <ReviewContent review={{ ...loadedReview, referenceData }} />}
            </QueryView>
          )}
        </QueryView>
      </NotFoundGuard>
    </AdminPage>
  );
}
