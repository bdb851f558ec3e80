import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { SurveyReview } from '@/api';
import { getSurveyReviewOptions } from '@/api/@tanstack/react-query.gen';
import { AdminPage } from '@/components/layout/AdminPage';
import { StatusBadge } from '@/components/ui/DomainBadges';
import { QueryView } from '@/components/ui/QueryView';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { formatInteger, joinDetails, splitAddress } from '@/domain/formatting';
import { SURVEY_TYPE_LABELS } from '@/domain/labels';
import { useApiClient } from '@/hooks/useActiveSession';
import { useReferenceData } from '@/hooks/useReferenceData';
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
      backLink={{
        label: 'Back to Surveys',
        onPress: () => navigation.popTo('SurveyList', undefined, { merge: true }),
      }}
      actions={
        review && (
          <ReviewActions
            review={review}
            onOpenSurvey={(id) => navigation.replace('SurveyReview', { surveyId: id })}
          />
        )
      }
    >
      <QueryView query={reviewQuery} skeleton={<RowsSkeleton />}>
        {(loadedReview) => (
          <QueryView query={referenceDataQuery} skeleton={<RowsSkeleton />}>
            {(referenceData) => <ReviewContent review={{ ...loadedReview, referenceData }} />}
          </QueryView>
        )}
      </QueryView>
    </AdminPage>
  );
}
