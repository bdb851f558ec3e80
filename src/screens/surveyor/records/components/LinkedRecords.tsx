import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { filterByParent, isSurveyLevel } from '@/domain/recordParents';
import { space } from '@/theme/tokens';

import { HazardRow } from '../../hazards/components/HazardRow';
import { RepairRow } from '../../repairs/components/RepairRow';
import { useLoadedSurvey } from '../hooks/useLoadedSurvey';
import { useSurveyorNavigation } from '../hooks/useSurveyorNavigation';

interface LinkedRecordsProps {
  parentType: 'element' | 'damp';
  parentId: string;
  /** Preselected on a new hazard. */
  hazardCategory?: string;
  extraAction?: ButtonProps;
}

/** An element's or room's repairs and hazards, with the buttons that add them. */
export function LinkedRecords({
  hazardCategory,
  extraAction,
  ...parent
}: LinkedRecordsProps): ReactElement {
  const { survey, isReadOnly } = useLoadedSurvey();
  const navigation = useSurveyorNavigation();
  const repairLines = filterByParent(survey.repairLines, parent.parentId);
  const hazards = filterByParent(survey.hazards, parent.parentId);
  const hasRecords = repairLines.length + hazards.length > 0 && !isSurveyLevel(survey, parent);
  const params = { surveyId: survey.id, ...parent };
  const buttonProps = { variant: 'outlined', disabled: isReadOnly, style: styles.button } as const;

  return (
    <>
      {hasRecords && (
        <Card isFlush>
          {repairLines.map((line) => (
            <RepairRow key={line.id} line={line} />
          ))}
          {hazards.map((hazard) => (
            <HazardRow key={hazard.id} hazard={hazard} />
          ))}
        </Card>
      )}
      <Row wrap>
        <Button
          {...buttonProps}
          label="Repair"
          accessibilityLabel="Add repair"
          icon="wrench-outline"
          onPress={() => navigation.navigate('RepairEditor', params)}
        />
        <Button
          {...buttonProps}
          label="Hazard"
          accessibilityLabel="Add hazard"
          icon="alert-outline"
          onPress={() =>
            navigation.navigate('HazardEditor', { ...params, category: hazardCategory })
          }
        />
        {extraAction && <Button {...buttonProps} {...extraAction} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.sm },
});
