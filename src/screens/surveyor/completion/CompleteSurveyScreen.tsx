import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ScrollBody } from '@/components/layout/ScreenBody';
import { SurveyFrame } from '@/components/sync/SurveyFrame';
import { type LoadedSurvey, SurveyLoader } from '@/components/sync/SurveyLoader';
import { Notice } from '@/components/ui/Notice';
import { listCompletionIssues } from '@/domain/completion';
import type { SurveyorStackParams } from '@/screens/routes';
import { FormDraftNotices } from '@/screens/surveyor/overview/components/FormDraftNotices';
import { RepairTotals } from '@/screens/surveyor/overview/components/RepairTotals';
import { ReturnComment } from '@/screens/surveyor/overview/components/ReturnComment';

import { BlockingIssues, FixIssueButton } from './components/BlockingIssues';
import { CompleteButton } from './components/CompleteButton';
import { FindingsSummary } from './components/FindingsSummary';

function CompletionReview({ survey, referenceData, isReadOnly }: LoadedSurvey): ReactElement {
  const issues = isReadOnly ? [] : listCompletionIssues(survey);
  const [firstIssue] = issues;
  const mainAction = firstIssue ? (
    <FixIssueButton surveyId={survey.id} issue={firstIssue} />
  ) : (
    <CompleteButton survey={survey} />
  );

  return (
    <SurveyFrame
      survey={survey}
      title="Complete survey"
      trailing={null}
      footer={!isReadOnly && mainAction}
    >
      <ScrollBody tabIndex={0}>
        <FormDraftNotices survey={survey} />
        {firstIssue && (
          <BlockingIssues surveyId={survey.id} issues={issues} referenceData={referenceData} />
        )}
        {!firstIssue && !isReadOnly && survey.formDrafts.length === 0 && (
          <Notice tone="success" title="Ready to complete.">
            Check the summary before you leave.
          </Notice>
        )}
        <ReturnComment survey={survey} />
        <FindingsSummary survey={survey} referenceData={referenceData} />
        <RepairTotals survey={survey} />
      </ScrollBody>
    </SurveyFrame>
  );
}

export function CompleteSurveyScreen({
  route,
}: NativeStackScreenProps<SurveyorStackParams, 'CompleteSurvey'>): ReactElement {
  return (
    <SurveyLoader surveyId={route.params.surveyId} title="Complete survey">
      {(loadedSurvey) => <CompletionReview {...loadedSurvey} />}
    </SurveyLoader>
  );
}
