import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ReferenceData } from '@/api';
import { ScrollBody } from '@/components/layout/ScreenBody';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { EmptyView, ErrorView } from '@/components/ui/StateViews';
import { getReadOnlyReason, type LocalSurvey } from '@/domain/localSurvey';
import { useLocalReferenceData, useLocalSurvey } from '@/hooks/surveyor/deviceQueries';

export interface LoadedSurvey {
  survey: LocalSurvey;
  referenceData: ReferenceData;
  isReadOnly: boolean;
}

interface SurveyLoaderProps {
  surveyId: string;
  /** The header's title while there is no survey to show. */
  title: string;
  children: (loadedSurvey: LoadedSurvey) => ReactElement;
}

/** Renders a whole screen for the loading, failed and missing states, and otherwise `children`. */
export function SurveyLoader({ surveyId, title, children }: SurveyLoaderProps): ReactElement {
  const navigation = useNavigation();
  const surveyQuery = useLocalSurvey(surveyId);
  const referenceQuery = useLocalReferenceData();
  const survey = surveyQuery.data;
  if (survey && referenceQuery.data) {
    return children({
      survey,
      referenceData: referenceQuery.data,
      isReadOnly: getReadOnlyReason(survey) !== null,
    });
  }

  function renderState(): ReactElement {
    const failedQuery = [surveyQuery, referenceQuery].find((query) => query.isError);
    if (failedQuery) {
      return <ErrorView error={failedQuery.error} onRetry={failedQuery.refetch} />;
    }
    if (survey !== null) {
      return <CardsSkeleton />;
    }
    return (
      <EmptyView
        icon="clipboard-remove-outline"
        title="This survey is not on this phone"
        message="It may have been reassigned or cancelled."
        action={{
          label: 'Back to My surveys',
          onPress: () =>
            navigation.dispatch(StackActions.popTo('SurveyorTabs', { screen: 'MySurveys' })),
        }}
      />
    );
  }

  return (
    <ScreenFrame title={title} onBack={navigation.goBack}>
      <ScrollBody>{renderState()}</ScrollBody>
    </ScreenFrame>
  );
}
