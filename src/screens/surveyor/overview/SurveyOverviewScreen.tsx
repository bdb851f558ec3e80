import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ScrollBody } from '@/components/layout/ScreenBody';
import { SurveyFrame } from '@/components/sync/SurveyFrame';
import { type LoadedSurvey, SurveyLoader } from '@/components/sync/SurveyLoader';
import { formatDate } from '@/domain/formatting';
import { SURVEY_TYPE_LABELS } from '@/domain/labels';
import type { SurveyorStackParams } from '@/screens/routes';

import { Checklist } from './components/Checklist';
import { FormDraftNotices } from './components/FormDraftNotices';
import { NoAccessVisits } from './components/NoAccessVisits';
import { OverviewFooter } from './components/OverviewFooter';
import { PropertyCard } from './components/PropertyCard';
import { RecordShortcuts } from './components/RecordShortcuts';
import { RepairTotals } from './components/RepairTotals';
import { ReturnComment } from './components/ReturnComment';

function SurveyOverview({ survey, referenceData, isReadOnly }: LoadedSurvey): ReactElement {
  return (
    <SurveyFrame
      survey={survey}
      title={SURVEY_TYPE_LABELS[survey.type]}
      subtitle={survey.dueDate ? `Due ${formatDate(survey.dueDate, 'weekday')}` : 'No due date'}
      footer={<OverviewFooter survey={survey} isReadOnly={isReadOnly} />}
    >
      <ScrollBody>
        <FormDraftNotices survey={survey} />
        <ReturnComment survey={survey} />
        <PropertyCard survey={survey} />
        <RecordShortcuts survey={survey} isReadOnly={isReadOnly} />
        <Checklist survey={survey} referenceData={referenceData} />
        <RepairTotals survey={survey} />
        <NoAccessVisits survey={survey} />
      </ScrollBody>
    </SurveyFrame>
  );
}

export function SurveyOverviewScreen({
  route,
}: NativeStackScreenProps<SurveyorStackParams, 'SurveyOverview'>): ReactElement {
  return (
    <SurveyLoader surveyId={route.params.surveyId} title="Survey">
      {(loadedSurvey) => <SurveyOverview {...loadedSurvey} />}
    </SurveyLoader>
  );
}
