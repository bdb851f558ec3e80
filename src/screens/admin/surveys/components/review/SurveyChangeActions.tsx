import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { SurveyDetail } from '@/api';
import { Link } from '@/components/ui/Link';
import { Row } from '@/components/ui/Stack';
import { splitAddress } from '@/domain/formatting';
import { palette, space } from '@/theme/tokens';

import type { SurveyChangeProps } from '../../hooks/useSurveyChange';
import { isSurveyOpen } from '../../surveyStates';
import { CancelSurveysDialog } from '../changes/CancelSurveysDialog';
import { ReassignSurveysDialog } from '../changes/ReassignSurveysDialog';
import { RescheduleSurveysDialog } from '../changes/RescheduleSurveysDialog';

export function SurveyChangeActions({ survey }: { survey: SurveyDetail }): ReactElement {
  const [openDialog, setOpenDialog] = useState<'reassign' | 'reschedule' | 'cancel' | null>(null);
  const dialogProps: SurveyChangeProps = {
    selection: { ids: [survey.id] },
    subject: `the survey of ${splitAddress(survey.property.address).addressLine}`,
    onClose: () => setOpenDialog(null),
  };

  return (
    <Row wrap gap="xl" style={styles.actions}>
      {isSurveyOpen(survey) && (
        <>
          <Link role="button" label="Reassign" onPress={() => setOpenDialog('reassign')} />
          <Link role="button" label="Reschedule" onPress={() => setOpenDialog('reschedule')} />
        </>
      )}
      <Link
        role="button"
        label="Cancel survey"
        tone="error"
        onPress={() => setOpenDialog('cancel')}
      />
      {openDialog === 'reassign' && (
        <ReassignSurveysDialog {...dialogProps} excludedSurveyorId={survey.surveyorId} />
      )}
      {openDialog === 'reschedule' && (
        <RescheduleSurveysDialog {...dialogProps} initialDueDate={survey.dueDate} />
      )}
      {openDialog === 'cancel' && <CancelSurveysDialog {...dialogProps} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: palette.divider },
});
