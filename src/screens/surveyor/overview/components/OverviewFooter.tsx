import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FooterTotal } from '@/components/layout/FooterTotal';
import { DiscardSurveyButton } from '@/components/sync/DiscardSurveyButton';
import type { LoadedSurvey } from '@/components/sync/SurveyLoader';
import { Button } from '@/components/ui/Button';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { formatCount, joinDetails } from '@/domain/formatting';
import { useDeviceMutation } from '@/hooks/surveyor/useDeviceMutation';
import { useSnackbar } from '@/hooks/useSnackbar';
import { startSurvey } from '@/services/survey-records/surveyStatus';

import { buildMainTarget, buildTarget } from '../captureTargets';

export function OverviewFooter({
  survey,
  isReadOnly,
}: Omit<LoadedSurvey, 'referenceData'>): ReactElement {
  const navigation = useNavigation();
  const { showError } = useSnackbar();
  const openFindings = (): void => navigation.dispatch(buildMainTarget(survey));
  const openCompletion = (): void =>
    navigation.dispatch(buildTarget('CompleteSurvey', { surveyId: survey.id }));
  const start = useDeviceMutation(startSurvey, { onSuccess: openFindings, onError: showError });
  const { repairLines, hazards } = survey;

  return (
    <>
      <FooterTotal
        label={joinDetails(
          formatCount(repairLines.length, 'repair'),
          hazards.length > 0 && formatCount(hazards.length, 'hazard'),
        )}
        totalPence={survey.repairTotalPence}
      />
      {isReadOnly ? (
        <EqualColumns>
          {!survey.isVisible && (
            <DiscardSurveyButton survey={survey} onDiscarded={navigation.goBack} />
          )}
          <Button label="View findings" variant="outlined" onPress={openFindings} />
        </EqualColumns>
      ) : (
        <EqualColumns>
          <Button label="Complete" variant="outlined" onPress={openCompletion} />
          {survey.status === 'assigned' ? (
            <Button
              label="Start"
              isBusy={start.isPending}
              onPress={() => start.mutate(survey.id)}
            />
          ) : (
            <Button label="Continue" onPress={openFindings} />
          )}
        </EqualColumns>
      )}
    </>
  );
}
