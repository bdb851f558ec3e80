import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FooterTotal } from '@/components/layout/FooterTotal';
import { DiscardSurveyButton } from '@/components/sync/DiscardSurveyButton';
import type { LoadedSurvey } from '@/components/sync/SurveyLoader';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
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
        <Row align="stretch">
          {!survey.isVisible && (
            <DiscardSurveyButton
              survey={survey}
              onDiscarded={navigation.goBack}
              style={styles.button}
            />
          )}
          <Button
            label="View findings"
            variant="outlined"
            onPress={openFindings}
            style={styles.button}
          />
        </Row>
      ) : (
        <Row align="stretch">
          <Button
            label="Complete"
            variant="outlined"
            onPress={openCompletion}
            style={styles.button}
          />
          {survey.status === 'assigned' ? (
            <Button
              label="Start"
              isBusy={start.isPending}
              onPress={() => start.mutate(survey.id)}
              style={styles.button}
            />
          ) : (
            <Button label="Continue" onPress={openFindings} style={styles.button} />
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
